import { createRandom } from '../../sample/createRandom';
import { setUpFakeTimers } from '../syncDevices';
import { runSimulation } from './runSimulation';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const STEP_COUNT = 100;

// The generator's first values are nearly equal for small seeds, so the seeds are spread apart.
const SEED_MULTIPLIER = 7_368_787;

setUpFakeTimers();
afterEach(() => jest.restoreAllMocks());

test.each(SEEDS)('three devices end with the model’s fabrics for seed %i', async (seed) => {
  const random = createRandom(seed * SEED_MULTIPLIER);
  jest.spyOn(Math, 'random').mockImplementation(createRandom(seed).getFloat);

  const { devices, model } = await runSimulation(random, STEP_COUNT);

  const expectedFabrics = model.getExpectedFabrics(devices[0].getState().sync.ownerId);
  for (const device of devices) {
    expect(device.getState().records.fabric).toEqual(expectedFabrics);
    expect(device.listPendingIds()).toEqual([]);
    expect(device.crashReporter.recordError).not.toHaveBeenCalled();
  }
});
