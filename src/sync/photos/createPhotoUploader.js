import { selectPhoto } from '../../store/photos/photoSelectors';
import { photosUpserted } from '../../store/photos/photosSlice';
import { selectFailedPhotoIds, selectLocalPhotoIds } from '../../store/sync/photoSyncSelectors';
import { photoQuotaChecked } from '../../store/sync/syncStatusSlice';
import { createScheduler } from '../createScheduler';
import { verifyPhotoFiles } from './photoFiles';
import { PHOTO_BATCH_INTERVAL_MS, PHOTO_BATCH_SIZE, transferPhotos } from './transferPhotos';

/** Uploads the photos that records refer to. `getSession` returns `null` while sync is off. */
export function createPhotoUploader(context, getSession) {
  const { store, services } = context;
  const scheduler = createScheduler(uploadNextBatch, context.reportError);
  const idsFailedSinceLastSync = new Set();

  /** New photos come first, so that one that always fails delays no other. */
  function listQueuedIds() {
    const state = store.getState();
    const retryIds = selectFailedPhotoIds(state).filter((id) => !idsFailedSinceLastSync.has(id));
    return [...selectLocalPhotoIds(state), ...retryIds];
  }

  async function uploadPhoto(session, photoId) {
    const { localPath } = selectPhoto(store.getState(), photoId);
    await session.uploadPhoto(photoId, await services.photoFiles.readBytes(localPath));
    return { id: photoId, syncState: 'uploaded' };
  }

  async function uploadNextBatch() {
    const session = getSession();
    const queuedIds = listQueuedIds();
    if (!session || queuedIds.length === 0) {
      return;
    }
    const { photos, failedIds, blockingError } = await transferPhotos(
      context,
      queuedIds.slice(0, PHOTO_BATCH_SIZE),
      (photoId) => uploadPhoto(session, photoId),
    );
    session.assertActive();
    const failedPhotos = failedIds.map((id) => ({ id, syncState: 'failed' }));
    store.dispatch(photosUpserted([...photos, ...failedPhotos]));
    store.dispatch(photoQuotaChecked(blockingError?.kind === 'overQuota'));
    verifyPhotoFiles(context, failedIds);

    if (blockingError) {
      throw blockingError;
    }
    failedIds.forEach((id) => idsFailedSinceLastSync.add(id));
    if (queuedIds.length > PHOTO_BATCH_SIZE) {
      scheduler.suspendRuns(PHOTO_BATCH_INTERVAL_MS);
    }
  }

  function startUploads() {
    idsFailedSinceLastSync.clear();
    scheduler.requestRun();
  }

  return { startUploads, stop: scheduler.stop };
}
