import { createDefaultDirectoryEntries } from '../directories/directoryThunks';
import { selectPhotoTable, selectReferencedPhotoIds } from '../photos/photoSelectors';
import { photosUpserted } from '../photos/photosSlice';
import { deleteUnreferencedPhotos } from '../photos/photoThunks';
import { recordsCleared } from '../records/recordActions';
import { snackbarDismissed } from '../snackbar/snackbarSlice';
import { syncReset } from './syncActions';

function mapRecordIdsToTypes(tables) {
  return Object.fromEntries(
    Object.entries(tables).flatMap(([type, table]) => Object.keys(table).map((id) => [id, type])),
  );
}

/** Assumes that the server holds nothing of `ownerId`: every record and photo is sent again. */
export function resetSync({ ownerId, mergedOwnerIds = [] }) {
  return (dispatch, getState) => {
    const state = getState();
    const localPhotos = Object.values(selectPhotoTable(state))
      .filter((photo) => photo.localPath && photo.syncState !== 'local')
      .map(({ id }) => ({ id, syncState: 'local' }));
    dispatch(photosUpserted(localPhotos));
    dispatch(
      syncReset({ ownerId, mergedOwnerIds, pendingIds: mapRecordIdsToTypes(state.records) }),
    );
  };
}

/** Removes the current stash from this device, so that the next pull fetches that of `ownerId`. */
export function switchOwner(ownerId) {
  return async (dispatch, getState) => {
    const photoIds = [...selectReferencedPhotoIds(getState())];
    // The snackbar's Undo would write fields of the previous owner.
    dispatch(snackbarDismissed());
    // `pendingIds` is emptied first, because each pending id must have a record.
    dispatch(syncReset({ ownerId, mergedOwnerIds: [], pendingIds: {} }));
    dispatch(recordsCleared());
    dispatch(createDefaultDirectoryEntries());
    await dispatch(deleteUnreferencedPhotos(photoIds));
  };
}
