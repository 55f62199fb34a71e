import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import { Badge } from '../display/Badge';
import { PopupMenu } from '../overlays/PopupMenu';
import { PHOTO_TILE_SIZE } from './AddPhotoTile';
import { Thumbnail } from './Thumbnail';

/** A photo in a form, with a menu. Omit `onMakeCover` when it cannot become the cover. */
export function EditablePhotoTile({ photoId, label, isCover, onMakeCover, onRemove }) {
  const navigation = useNavigation();
  const items = [
    {
      label: 'View',
      icon: 'magnify-plus-outline',
      onSelect: () => navigation.navigate('PhotoViewer', { photoIds: [photoId], initialIndex: 0 }),
    },
    onMakeCover && { label: 'Use as cover', icon: 'star-outline', onSelect: onMakeCover },
    { label: 'Remove', icon: 'trash-can-outline', isDestructive: true, onSelect: onRemove },
  ].filter(Boolean);

  return (
    <PopupMenu label={isCover ? `${label}, cover` : label} items={items}>
      <Thumbnail photoId={photoId} size={PHOTO_TILE_SIZE} />
      {isCover && <Badge label="Cover" style={styles.coverBadge} />}
    </PopupMenu>
  );
}

const styles = StyleSheet.create({
  coverBadge: { position: 'absolute', bottom: spacing.xs },
});
