import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { useSyncController } from '../../hooks/useSyncController';
import { selectPhoto } from '../../store/photos/photoSelectors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Icon } from '../icons/Icon';

/**
 * Shows the thumbnail of `photoId`, or with `isFullSize` the full image. Shows `placeholderIcon`
 * when there is no `photoId` or its file is missing. `style` must give the size.
 */
export function PhotoImage({
  photoId,
  isFullSize = false,
  contentFit = 'cover',
  placeholderIcon = 'image-outline',
  placeholderIconSize = 26,
  style,
}) {
  const styles = useStyles();
  const { photoFiles } = useServices();
  const syncController = useSyncController();
  const photo = useSelector((state) => selectPhoto(state, photoId));
  const [unreadablePhoto, setUnreadablePhoto] = useState(null);
  const path = (isFullSize && photo?.localPath) || photo?.thumbnailPath;
  const needsDownload = isFullSize && Boolean(photoId) && !photo?.localPath;

  useEffect(() => {
    if (needsDownload) {
      syncController.requestPhoto(photoId);
    }
  }, [syncController, needsDownload, photoId]);

  function handleLoadError() {
    setUnreadablePhoto(photo);
    syncController.requestPhoto(photoId);
  }

  if (!path || photo === unreadablePhoto) {
    return (
      <View testID="photo-placeholder" style={[styles.container, style]}>
        <Icon name={placeholderIcon} size={placeholderIconSize} />
      </View>
    );
  }
  return (
    <View style={[styles.container, style]}>
      <Image
        testID="photo"
        source={{ uri: photoFiles.getUri(path) }}
        recyclingKey={photoId}
        contentFit={contentFit}
        cachePolicy="memory"
        onError={handleLoadError}
        style={styles.image}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryContainer,
  },
  image: { width: '100%', height: '100%' },
}));
