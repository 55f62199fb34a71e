import { listPhotoEntries } from '../../domain/backup/photoEntries';
import { listPhotoIds } from '../../domain/photos';
import { selectPhoto, selectReferencedPhotoIds } from '../photos/photoSelectors';
import { photosUpserted } from '../photos/photosSlice';
import { deleteUnreferencedPhotos } from '../photos/photoThunks';

/** Thunk that lists the PhotoEntries of `backup` that this device lacks and needs after `writes`. */
export function listMissingPhotoEntries(backup, writes) {
  return (dispatch, getState, { photoFiles }) => {
    const state = getState();
    const entryNames = new Set(backup.photoEntryNames);
    const referencedIds = new Set([
      ...selectReferencedPhotoIds(state),
      ...writes.flatMap(({ record }) => listPhotoIds(record)),
    ]);
    const isOnDevice = ({ photoId, pathField, path }) =>
      Boolean(selectPhoto(state, photoId)?.[pathField]) && photoFiles.hasFile(path);

    return listPhotoEntries(Object.values(backup.records).flat()).filter(
      (entry) =>
        entryNames.has(entry.entryName) && referencedIds.has(entry.photoId) && !isOnDevice(entry),
    );
  };
}

/** Each photo is marked `local`, because the server may never have had it or may have lost it. */
function registerPhotoFiles(photoEntries) {
  return photosUpserted(
    photoEntries.map(({ photoId, pathField, path }) => ({
      id: photoId,
      [pathField]: path,
      syncState: 'local',
    })),
  );
}

/**
 * Thunk that copies `photoEntries` from `backup` to the photo directory, one at a time. On a
 * failure, it deletes the copied files that no stored record refers to.
 */
export function restorePhotos(backup, photoEntries, reportProgress) {
  return async (dispatch, getState, { photoFiles }) => {
    const copiedEntries = [];
    try {
      for (const entry of photoEntries) {
        await photoFiles.writeBytes(entry.path, await backup.readEntry(entry.entryName));
        copiedEntries.push(entry);
        await reportProgress(copiedEntries.length / photoEntries.length);
      }
    } catch (error) {
      dispatch(registerPhotoFiles(copiedEntries));
      await dispatch(deleteUnreferencedPhotos(copiedEntries.map(({ photoId }) => photoId)));
      throw error;
    }
    dispatch(registerPhotoFiles(copiedEntries));
  };
}
