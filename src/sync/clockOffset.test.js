import { estimateClockOffset } from './clockOffset';

const TIME = 1_800_000_000_000;
const HOUR_MS = 3_600_000;

test.each([
  ['corrects a slow clock', TIME + HOUR_MS, 100, HOUR_MS - 100],
  ['corrects a fast clock', TIME - HOUR_MS, 100, -HOUR_MS],
  ['ignores the Date header’s truncation', TIME - 999, 100, 0],
  ['ignores a suspension between request and response', TIME, HOUR_MS, 0],
  ['ignores a response without a Date header', null, 100, 0],
])('%s', (description, serverTime, durationMs, expectedOffset) => {
  const times = { serverTime, sentAt: TIME, receivedAt: TIME + durationMs };

  expect(estimateClockOffset(0, times)).toBe(expectedOffset);
});
