export const PROGRESS_INTERVAL_MS = 100;

/**
 * @typedef {object} TaskOptions
 * @property {(ratio: number) => void} [onProgress] Receives a ratio from 0 to 1.
 * @property {AbortSignal} [signal]
 */

/**
 * Returns `reportProgress(ratio)`, which a long task awaits between steps. It throws once `signal`
 * is aborted. File reads on iOS resolve as microtasks, so it also yields to the event loop every
 * `PROGRESS_INTERVAL_MS`; otherwise no render or touch would be handled until the task ends.
 *
 * @param {TaskOptions} options
 */
export function createProgressReporter(clock, { onProgress, signal } = {}) {
  let lastReportTime = -Infinity;

  return async function reportProgress(ratio) {
    if (clock.getTime() - lastReportTime >= PROGRESS_INTERVAL_MS || ratio === 1) {
      onProgress?.(ratio);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastReportTime = clock.getTime();
    }
    if (signal?.aborted) {
      throw new Error('The task was aborted through its signal');
    }
  };
}
