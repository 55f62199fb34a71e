// The Date header is truncated to whole seconds, and servers cache it for up to one more.
const DATE_HEADER_TOLERANCE_MS = 2000;

/**
 * Returns server time minus device time. The server wrote `serverTime` between the device times
 * `sentAt` and `receivedAt`. `currentOffset` is kept while it agrees with that, so that latency or
 * a suspended app neither distorts it nor rewrites the stored state.
 */
export function estimateClockOffset(currentOffset, { serverTime, sentAt, receivedAt }) {
  if (serverTime === null) {
    return currentOffset;
  }
  const minOffset = serverTime - receivedAt;
  const maxOffset = serverTime - sentAt;
  const nearestOffset = Math.min(Math.max(currentOffset, minOffset), maxOffset);
  const isConsistent = Math.abs(nearestOffset - currentOffset) <= DATE_HEADER_TOLERANCE_MS;
  return isConsistent ? currentOffset : nearestOffset;
}
