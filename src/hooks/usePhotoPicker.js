import { useContext } from 'react';
import { useDispatch } from 'react-redux';

import { DraftPhotoIdsContext } from '../components/photos/DraftPhotosProvider';
import { importPhoto } from '../store/photos/photoThunks';
import { usePermissionAlert } from './usePermissionAlert';
import { useServices } from './useServices';

/**
 * Returns `pickPhotos(source, maxCount)`, which resolves to the ids of the stored photos, including
 * those stored before a failure.
 *
 * @param {'photo' | 'receipt'} purpose
 */
export function usePhotoPicker(purpose) {
  const dispatch = useDispatch();
  const { alerts, crashReporter, imagePicker } = useServices();
  const showPermissionAlert = usePermissionAlert();
  const draftPhotoIds = useContext(DraftPhotoIdsContext);

  return async function pickPhotos(source, maxCount) {
    const photoIds = [];
    try {
      const { isDenied, images } = await imagePicker.pickImages({ source, maxCount });
      if (isDenied) {
        await showPermissionAlert(source);
      }
      for (const image of images.slice(0, maxCount)) {
        const photoId = await dispatch(importPhoto(image, purpose));
        draftPhotoIds.add(photoId);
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
  };
}
