import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createProgressReporter, PROGRESS_INTERVAL_MS } from './createProgressReporter';

test('reports at most once per interval, and always on completion', async () => {
  const clock = createFakeClock();
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(clock, { onProgress });

  await reportProgress(0);
  await reportProgress(0.25);
  clock.advanceTime(PROGRESS_INTERVAL_MS);
  await reportProgress(0.5);
  await reportProgress(1);

  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('lets a pending timer run when it reports', async () => {
  const handleTimeout = jest.fn();
  setTimeout(handleTimeout, 0);

  await createProgressReporter(createFakeClock())(0);

  expect(handleTimeout).toHaveBeenCalled();
});

test('throws once its signal is aborted', async () => {
  const controller = new AbortController();
  const reportProgress = createProgressReporter(createFakeClock(), { signal: controller.signal });

  controller.abort();

  await expect(reportProgress(0)).rejects.toThrow('aborted');
});
