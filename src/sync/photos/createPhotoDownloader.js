import { selectPhoto } from '../../store/photos/photoSelectors';
import { photosUpserted } from '../../store/photos/photosSlice';
import {
  selectPhotoIdsWithOnlyThumbnail,
  selectPhotoIdsWithoutThumbnail,
} from '../../store/sync/photoSyncSelectors';
import { selectLastSyncAt } from '../../store/sync/syncSelectors';
import { firstSyncEnded } from '../../store/sync/syncStatusSlice';
import { createScheduler } from '../createScheduler';
import { createRetrySchedule } from './createRetrySchedule';
import { downloadPhotoFiles, listMissingSizes, verifyPhotoFiles } from './photoFiles';
import { PHOTO_BATCH_INTERVAL_MS, PHOTO_BATCH_SIZE, transferPhotos } from './transferPhotos';

/** Downloads missing thumbnails, then full images. `getSession` returns `null` while sync is off. */
export function createPhotoDownloader(context, getSession) {
  const { store, services } = context;
  const scheduler = createScheduler(downloadNextBatch, context.reportError);
  const retrySchedule = createRetrySchedule(services.clock);
  const requestedIds = new Set();

  const getMissingSizes = (photoId) => listMissingSizes(selectPhoto(store.getState(), photoId));

  function listIncompleteIds() {
    const state = store.getState();
    return [...selectPhotoIdsWithoutThumbnail(state), ...selectPhotoIdsWithOnlyThumbnail(state)];
  }

  /** Returns the error that ended the downloads early, or `null`. */
  async function downloadPhotos(session, photoIds, getSizes) {
    const { photos, failedIds, blockingError } = await transferPhotos(context, photoIds, (id) =>
      downloadPhotoFiles(context, session, id, getSizes(id)),
    );
    if (session.isActive()) {
      store.dispatch(photosUpserted(photos.map((photo) => ({ ...photo, syncState: 'uploaded' }))));
    }
    // An outage is not the photo's fault: the scheduler's own backoff covers it.
    if (!blockingError) {
      failedIds.forEach(retrySchedule.recordFailure);
    }
    return blockingError;
  }

  function isFirstSyncComplete() {
    const state = store.getState();
    const hasTriedAll = selectPhotoIdsWithoutThumbnail(state).every(retrySchedule.hasFailed);
    return hasTriedAll && selectLastSyncAt(state) !== null;
  }

  function scheduleNextBatch(isBatchFull) {
    const delayMs = retrySchedule.getNextDelay(listIncompleteIds());
    if (isBatchFull) {
      scheduler.suspendRuns(PHOTO_BATCH_INTERVAL_MS);
    } else if (delayMs === 0) {
      scheduler.requestRun();
    } else if (Number.isFinite(delayMs)) {
      scheduler.scheduleRun(Math.max(delayMs, PHOTO_BATCH_INTERVAL_MS));
    }
  }

  async function downloadNextBatch() {
    const session = getSession();
    if (!session) {
      return;
    }
    const photoIds = retrySchedule.filterDueIds(listIncompleteIds()).slice(0, PHOTO_BATCH_SIZE);
    const error = await downloadPhotos(session, photoIds, (id) => getMissingSizes(id).slice(0, 1));
    if (error || isFirstSyncComplete()) {
      store.dispatch(firstSyncEnded());
    }
    if (error) {
      throw error;
    }
    scheduleNextBatch(photoIds.length === PHOTO_BATCH_SIZE);
  }

  /** Downloads the missing files of an opened photo at once, beside the running batch. */
  async function requestPhoto(photoId) {
    verifyPhotoFiles(context, [photoId]);
    const session = getSession();
    if (!session || requestedIds.has(photoId) || getMissingSizes(photoId).length === 0) {
      return;
    }
    requestedIds.add(photoId);
    await downloadPhotos(session, [photoId], getMissingSizes);
    requestedIds.delete(photoId);
  }

  return { startDownloads: scheduler.requestRun, requestPhoto, stop: scheduler.stop };
}
