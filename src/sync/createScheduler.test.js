import { setUpFakeTimers } from '../../dev/testing/syncDevices';
import { createScheduler } from './createScheduler';

const RUN_DURATION_MS = 100;

function createSlowTask() {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, RUN_DURATION_MS)));
}

function createThrottledTask() {
  const error = Object.assign(new Error('Throttled'), { retryAfterMs: 30_000 });
  return jest.fn().mockRejectedValueOnce(error);
}

setUpFakeTimers();

test('starts no run while another is in progress', async () => {
  const runTask = createSlowTask();
  const scheduler = createScheduler(runTask, jest.fn());
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(1);

  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(RUN_DURATION_MS / 2);

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('answers all the requests made during a run with one further run', async () => {
  const runTask = createSlowTask();
  const scheduler = createScheduler(runTask, jest.fn());

  for (let index = 0; index < 5; index += 1) {
    scheduler.requestRun();
    await jest.advanceTimersByTimeAsync(1);
  }
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('retries a failed run until it succeeds', async () => {
  const error = new Error('Failed');
  const runTask = jest.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  const onError = jest.fn();

  await createScheduler(runTask, onError).requestRun();
  await jest.runAllTimersAsync();

  expect(runTask).toHaveBeenCalledTimes(3);
  expect(onError.mock.calls).toEqual([[error], [error]]);
});

test.each([
  [29_999, 1],
  [30_000, 2],
])('%i ms into a retryAfterMs of 30,000 has run %i times', async (elapsedMs, expectedCount) => {
  const runTask = createThrottledTask();
  const scheduler = createScheduler(runTask, jest.fn());
  await scheduler.requestRun();

  scheduler.requestRun();
  scheduler.scheduleRun(10);
  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(runTask).toHaveBeenCalledTimes(expectedCount);
});

test('lets forceRun run before retryAfterMs has elapsed', async () => {
  const runTask = createThrottledTask();
  const scheduler = createScheduler(runTask, jest.fn());
  await scheduler.requestRun();

  await scheduler.forceRun();

  expect(runTask).toHaveBeenCalledTimes(2);
});

test('leaves no timer when a run fails after stop', async () => {
  const scheduler = createScheduler(async () => {
    scheduler.stop();
    throw new Error('Failed');
  }, jest.fn());

  await scheduler.requestRun();

  expect(jest.getTimerCount()).toBe(0);
});
