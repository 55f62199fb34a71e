import { parseRetryAfter, parseServerTime } from './responseHeaders';

const DATE = 'Mon, 15 Jun 2026 12:00:00 GMT';

test.each([
  [DATE, Date.UTC(2026, 5, 15, 12)],
  ['invalid', null],
  [undefined, null],
])('parses the Date header %s as %s', (date, expectedTime) => {
  expect(parseServerTime({ date })).toBe(expectedTime);
});

test.each([
  ['30', 30_000],
  ['Mon, 15 Jun 2026 12:02:00 GMT', 120_000],
  ['Mon, 15 Jun 2026 11:00:00 GMT', null],
  ['invalid', null],
  [undefined, null],
])('parses the Retry-After header %s as %s ms', (value, expectedDelayMs) => {
  expect(parseRetryAfter({ date: DATE, 'retry-after': value })).toBe(expectedDelayMs);
});
