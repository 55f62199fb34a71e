import { formatFirstSyncProgress, formatLastSync, formatWaitingCounts } from './syncMessages';

test.each([
  ['2026-06-15T10:40', 'en-GB', /^Last synced today at 10:40$/],
  ['2026-06-14T23:59', 'en-GB', /^Last synced yesterday at 23:59$/],
  ['2026-03-04T15:05', 'en-US', /^Last synced on 4 Mar at 3:05\sPM$/],
  ['2025-12-31T15:05', 'en-GB', /^Last synced on 31 Dec 2025 at 15:05$/],
])('formats a sync at %s in %s', (localTime, languageTag, expectedText) => {
  const lastSyncAt = new Date(localTime).toISOString();

  expect(formatLastSync(lastSyncAt, '2026-06-15', languageTag)).toMatch(expectedText);
});

test.each([
  [0, 0, null],
  [1, 0, '1 change waiting'],
  [0, 2, '2 photos waiting'],
  [2, 1, '2 changes and 1 photo waiting'],
])('formats %i edits and %i photos as %s', (editCount, photoCount, expectedText) => {
  expect(formatWaitingCounts(editCount, photoCount)).toBe(expectedText);
});

test.each([
  [{ recordCount: 0 }, 'Connecting…'],
  [{ recordCount: 500 }, '500 items so far'],
  [{ photoCount: 24, totalPhotoCount: 80 }, '24 of 80 photos'],
])('formats the progress %j as %s', (progress, expectedText) => {
  expect(formatFirstSyncProgress(progress)).toBe(expectedText);
});
