import { calculateBackoffDelay } from './backoff';

/**
 * Runs the asynchronous `runTask`, one run at a time. Requests made during a run share one further
 * run. A run that rejects is passed to `onError`, then retried with backoff, and not before the
 * error's `retryAfterMs`.
 */
export function createScheduler(runTask, onError) {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  let timer;
  let failureCount = 0;
  let isSuspended = false;
  let isStopped = false;

  async function executeRun() {
    queuedRun = null;
    if (isStopped || isSuspended) {
      return;
    }
    clearTimeout(timer);
    try {
      await runTask();
      failureCount = 0;
    } catch (error) {
      failureCount += 1;
      const delayMs = calculateBackoffDelay(failureCount);
      if (error.retryAfterMs) {
        suspendRuns(Math.max(delayMs, error.retryAfterMs));
      } else {
        scheduleRun(delayMs);
      }
      onError(error);
    }
  }

  /** Resolves when a run that started after this call has ended, or was skipped as suspended. */
  function requestRun() {
    queuedRun ??= lastRun.then(executeRun);
    lastRun = queuedRun;
    return queuedRun;
  }

  /** Like `requestRun`, but ends a suspension. */
  function forceRun() {
    isSuspended = false;
    return requestRun();
  }

  /** Replaces the scheduled run, so that repeated calls debounce. */
  function scheduleRun(delayMs) {
    if (!isStopped && !isSuspended) {
      clearTimeout(timer);
      timer = setTimeout(forceRun, delayMs);
    }
  }

  /** Ignores requests for `durationMs`, then runs once. */
  function suspendRuns(durationMs) {
    scheduleRun(durationMs);
    isSuspended = true;
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { requestRun, forceRun, scheduleRun, suspendRuns, stop };
}
