import { calculateBackoffDelay } from '../backoff';

/** Keeps a separate backoff for each photo whose download failed. */
export function createRetrySchedule(clock) {
  const retriesById = new Map();
  const getDueTime = (photoId) => retriesById.get(photoId)?.dueTime ?? 0;

  return {
    recordFailure(photoId) {
      const failureCount = (retriesById.get(photoId)?.failureCount ?? 0) + 1;
      const dueTime = clock.getTime() + calculateBackoffDelay(failureCount);
      retriesById.set(photoId, { failureCount, dueTime });
    },

    hasFailed: (photoId) => retriesById.has(photoId),

    filterDueIds(photoIds) {
      const time = clock.getTime();
      return photoIds.filter((photoId) => getDueTime(photoId) <= time);
    },

    /** Returns the milliseconds until the first of `photoIds` is due: Infinity if there is none. */
    getNextDelay(photoIds) {
      const dueTime = photoIds.reduce((time, id) => Math.min(time, getDueTime(id)), Infinity);
      return Math.max(dueTime - clock.getTime(), 0);
    },
  };
}
