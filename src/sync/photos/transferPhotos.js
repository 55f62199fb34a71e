import { StaleSessionError } from '../syncErrors';

/** Each batch is one dispatch, and so one rewrite of the stored state. */
export const PHOTO_BATCH_SIZE = 24;

/** Keeps a long transfer at 720 requests a minute, under the server's limit of 1,200. */
export const PHOTO_BATCH_INTERVAL_MS = 2000;

const MAX_CONCURRENT_TRANSFER_COUNT = 3;
const BLOCKING_ERROR_KINDS = ['unreachable', 'unauthorized', 'throttled', 'overQuota'];

function isBlockingError(error) {
  return (
    error instanceof StaleSessionError ||
    BLOCKING_ERROR_KINDS.includes(error.kind) ||
    Boolean(error.retryAfterMs)
  );
}

/**
 * Calls `transferPhoto(photoId)` for each of `photoIds`, a few at a time. Returns its results as
 * `photos`, and the `failedIds`. A `blockingError`, which the remaining photos would meet too,
 * ends the batch early.
 */
export async function transferPhotos({ reportError }, photoIds, transferPhoto) {
  const queuedIds = [...photoIds];
  const result = { photos: [], failedIds: [], blockingError: null };

  async function runWorker() {
    while (queuedIds.length > 0 && !result.blockingError) {
      const photoId = queuedIds.shift();
      try {
        result.photos.push(await transferPhoto(photoId));
      } catch (error) {
        result.failedIds.push(photoId);
        if (isBlockingError(error)) {
          result.blockingError = error;
        }
        reportError(error);
      }
    }
  }

  await Promise.all(Array.from({ length: MAX_CONCURRENT_TRANSFER_COUNT }, runWorker));
  return result;
}
