import { radii } from '../../theme/layout';
import { PhotoImage } from './PhotoImage';

export function Thumbnail({ photoId, size = 64, placeholderIcon }) {
  return (
    <PhotoImage
      photoId={photoId}
      placeholderIcon={placeholderIcon}
      placeholderIconSize={Math.round(size * 0.42)}
      style={{ width: size, height: size, borderRadius: radii.field }}
    />
  );
}
