import { getPhotoPaths, MAX_IMAGE_DIMENSIONS } from '../../domain/photos';
import { selectPhotoTable, selectReferencedPhotoIds } from './photoSelectors';
import { photosRemoved, photosUpserted } from './photosSlice';

/**
 * Thunk that stores a picked `image` as a JPEG with a thumbnail, and returns the photo id.
 *
 * @param {'photo' | 'receipt'} purpose Decides the stored resolution.
 */
export function importPhoto(image, purpose) {
  return async (dispatch, getState, { crypto, imageResizer, photoFiles }) => {
    const id = crypto.generateUuid();
    const paths = getPhotoPaths(id);
    const imageUri = await imageResizer.resizeToJpeg(image.uri, MAX_IMAGE_DIMENSIONS[purpose]);
    const thumbnailUri = await imageResizer.resizeToJpeg(imageUri, MAX_IMAGE_DIMENSIONS.thumbnail);
    await photoFiles.importFile(imageUri, paths.localPath);
    await photoFiles.importFile(thumbnailUri, paths.thumbnailPath);
    dispatch(photosUpserted([{ id, ...paths, syncState: 'local' }]));
    return id;
  };
}

/** Deletes the files of those `photoIds` that no record refers to. */
export function deleteUnreferencedPhotos(photoIds) {
  return async (dispatch, getState, { photoFiles, crashReporter }) => {
    const referencedIds = selectReferencedPhotoIds(getState());
    const unreferencedIds = photoIds.filter((photoId) => !referencedIds.has(photoId));
    if (unreferencedIds.length === 0) {
      return;
    }
    const paths = unreferencedIds.flatMap((photoId) => Object.values(getPhotoPaths(photoId)));
    try {
      await Promise.all(paths.map((path) => photoFiles.deleteFile(path)));
      dispatch(photosRemoved(unreferencedIds));
    } catch (error) {
      // The photos stay in the store, so the next launch retries the deletion.
      crashReporter.recordError(error);
    }
  };
}

/** Run only at launch: later, an open form may hold photos that no record refers to yet. */
export function deleteAllUnreferencedPhotos() {
  return (dispatch, getState) =>
    dispatch(deleteUnreferencedPhotos(Object.keys(selectPhotoTable(getState()))));
}
