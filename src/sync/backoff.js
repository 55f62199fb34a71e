const INITIAL_DELAY_MS = 2000;
const MAX_BACKOFF_DELAY_MS = 300_000;

/** Returns the delay after `failureCount` consecutive failures. Jitter shortens it by up to half. */
export function calculateBackoffDelay(failureCount) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_DELAY_MS);
  return Math.round(delayMs * (1 - Math.random() / 2));
}
