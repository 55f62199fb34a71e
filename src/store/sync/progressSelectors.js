import { selectReferencedPhotoIds } from '../photos/photoSelectors';
import {
  selectFailedPhotoIds,
  selectLocalPhotoIds,
  selectPhotoIdsWithoutThumbnail,
} from './photoSyncSelectors';
import { selectLastSyncAt, selectPendingEditCount, selectRejectedEntries } from './syncSelectors';
import { selectSyncStatus } from './syncStatusSlice';

/** Counts the edits and photos that only this device holds. */
export function selectUnsyncedChangeCount(state) {
  return (
    selectPendingEditCount(state) +
    selectRejectedEntries(state).length +
    selectLocalPhotoIds(state).length +
    selectFailedPhotoIds(state).length
  );
}

/**
 * Returns `{ recordCount }` while a first sync pulls records, `{ photoCount, totalPhotoCount }`
 * while it downloads thumbnails, and otherwise `null`. Compare results with `shallowEqual`.
 */
export function selectFirstSyncProgress(state) {
  const { firstSyncRecordCount, errorKind } = selectSyncStatus(state);
  if (firstSyncRecordCount === null || errorKind !== null) {
    return null;
  }
  if (selectLastSyncAt(state) === null) {
    return { recordCount: firstSyncRecordCount };
  }
  const totalPhotoCount = selectReferencedPhotoIds(state).size;
  const photoCount = totalPhotoCount - selectPhotoIdsWithoutThumbnail(state).length;
  return photoCount < totalPhotoCount ? { photoCount, totalPhotoCount } : null;
}
