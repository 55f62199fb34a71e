import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { deleteUnreferencedPhotos, importPhoto } from '../store/photos/photoThunks';
import { useConfirmation } from './useConfirmation';
import { useServices } from './useServices';

const PERMISSION_ALERTS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take photos, open Settings, choose Pintuck and turn on Camera.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose photos, open Settings, choose Pintuck and allow access to Photos.',
  },
};

/**
 * Picks and stores photos. On unmount, it deletes the picked photos that no record refers to, so a
 * cancelled form leaves no files behind.
 *
 * @param {'photo' | 'receipt'} purpose
 */
export function usePhotoPicker(purpose) {
  const dispatch = useDispatch();
  const { alerts, crashReporter, imagePicker, system } = useServices();
  const { confirmAction } = useConfirmation();
  const [importedIds] = useState(() => new Set());

  useEffect(() => {
    return () => {
      dispatch(deleteUnreferencedPhotos([...importedIds]));
    };
  }, [dispatch, importedIds]);

  async function showPermissionAlert(source) {
    const alert = {
      ...PERMISSION_ALERTS[source],
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    };
    if (await confirmAction(alert)) {
      await system.openSettings();
    }
  }

  /** Resolves to the ids of the stored photos, including those stored before a failure. */
  async function pickPhotos(source, maxCount) {
    const photoIds = [];
    try {
      const { isDenied, images } = await imagePicker.pickImages({ source, maxCount });
      if (isDenied) {
        await showPermissionAlert(source);
      }
      for (const image of images.slice(0, maxCount)) {
        const photoId = await dispatch(importPhoto(image, purpose));
        importedIds.add(photoId);
        photoIds.push(photoId);
      }
    } catch (error) {
      crashReporter.recordError(error);
      alerts.showAlert({
        title: 'A photo could not be added',
        message: 'Check that this device has free storage, or try another photo.',
      });
    }
    return photoIds;
  }

  return pickPhotos;
}
