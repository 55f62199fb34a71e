import { readSignedClaims } from '../../fakes/backend/verifyToken';
import { createFakeBackend } from '../../fakes/createFakeBackend';
import { createFakeCloudStore } from '../../fakes/createFakeCloudStore';
import { createSyncEnvironment, OWNER_KEY } from '../syncDevices';
import { createModel } from './createModel';
import { backUpServer, CLOCK_SKEWS_MS, WEIGHTED_STEPS } from './steps';

const DEVICE_COUNT = 3;
const KEY_RACE_PROBABILITY = 0.25;

// Longer than the longest backoff.
const SETTLING_DURATION_MS = 360_000;

/** Returns a backend that tells `model` the order in which versions arrive. */
function createObservedBackend(model) {
  const backend = createFakeBackend();

  function handleRequest(operation, token, ...parameters) {
    const response = backend.handleRequest(operation, token, ...parameters);
    if (operation === 'pushRecords' && response.status === 200) {
      const [records] = parameters;
      records.forEach(({ data }) => model.recordArrival(readSignedClaims(token).sub, data.name));
    }
    return response;
  }
  return { ...backend, handleRequest };
}

/** In a key race, each device creates a key of its own before iCloud delivers the others. */
async function createDevices(backend, random) {
  const hasKeyRace = random.getBoolean(KEY_RACE_PROBABILITY);
  const keys = hasKeyRace ? [] : [OWNER_KEY];
  const { account, addDevice } = createSyncEnvironment({ backend, keys });
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    const cloudStore = createFakeCloudStore(account, { isReplicating: !hasKeyRace });
    devices.push(await addDevice({ cloudStore, skewMs: random.pickElement(CLOCK_SKEWS_MS) }));
  }
  return devices;
}

/** Removes every fault and waits. The devices must converge without being asked to sync. */
async function settleDevices(devices) {
  for (const device of devices) {
    device.api.clearFaults();
    device.cloudStore.startReplication();
    if (!(await device.network.isOnline())) {
      device.network.setOnline(true);
    }
  }
  await jest.advanceTimersByTimeAsync(SETTLING_DURATION_MS);
}

/** Runs `stepCount` steps that `random` picks, on Jest's fake timers. Returns `{ devices, model }`. */
export async function runSimulation(random, stepCount) {
  const model = createModel();
  const backend = createObservedBackend(model);
  const devices = await createDevices(backend, random);
  const simulation = { random, model, backend, devices };
  backUpServer(simulation);

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const runStep = random.pickElement(WEIGHTED_STEPS);
    await runStep(simulation, random.pickElement(devices));
  }
  await settleDevices(devices);
  return { devices, model };
}
