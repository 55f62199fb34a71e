// Local noon, so that the calendar date is 2026-06-15 in every time zone.
const DEFAULT_START_TIME = '2026-06-15T12:00:00';

/** Each read advances the time by 1 ms, so that successive writes are ordered as on a device. */
export function createFakeClock(startTime = DEFAULT_START_TIME) {
  let timeMs = new Date(startTime).getTime();
  return {
    getTime: () => timeMs++,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
