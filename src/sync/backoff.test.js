import { calculateBackoffDelay } from './backoff';

afterEach(() => jest.restoreAllMocks());

test.each([
  [1, 0, 2000],
  [2, 0, 4000],
  [3, 0, 8000],
  [3, 0.5, 6000],
  [9, 0, 300_000],
  [5000, 0, 300_000],
])('after %i failures with random value %d waits %i ms', (failureCount, random, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(random);

  expect(calculateBackoffDelay(failureCount)).toBe(expectedMs);
});
