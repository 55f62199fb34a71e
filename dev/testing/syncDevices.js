import { EPOCH_TIMESTAMP } from '../../src/domain/records';
import { createSettingRecord } from '../../src/domain/settings';
import { runLaunchTasks } from '../../src/store/launchThunks';
import { openStore } from '../../src/store/persistence/openStore';
import { importPhoto } from '../../src/store/photos/photoThunks';
import { selectRecord } from '../../src/store/records/recordSelectors';
import { saveRecord, saveRecords } from '../../src/store/records/saveRecords';
import { createSyncController } from '../../src/sync/createSyncController';
import { createFakeBackend } from '../fakes/createFakeBackend';
import { createFakeCloudAccount, createFakeCloudStore } from '../fakes/createFakeCloudStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFakeStorage } from '../fakes/createFakeStorage';
import { createFakeSyncServices } from '../fakes/createFakeSyncServices';
import { deriveTestKey } from '../fakes/testIdentity';
import { buildFabric } from './recordBuilders';

export const OWNER_KEY = deriveTestKey('owner');
export const START_TIME = new Date('2026-06-15T12:00:00');

// Covers an edit's debounce, its push, and the pulls that the push triggers on other devices.
const PROPAGATION_MS = 1500;

/** Runs each test of the file on Jest's fake timers, which the devices and the backend both read. */
export function setUpFakeTimers() {
  beforeEach(() => jest.useFakeTimers({ now: START_TIME }));
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}

export function waitForPropagation() {
  return jest.advanceTimersByTimeAsync(PROPAGATION_MS);
}

/** Opens the real persisted store on `services`, as a launch does, and starts sync. */
async function launchDevice(services) {
  const { store, flushStore } = await openStore(services);
  await store.dispatch(runLaunchTasks());
  const controller = createSyncController({ store, services });
  controller.start();
  await jest.advanceTimersByTimeAsync(0);

  const device = {
    ...services,
    ...store,
    controller,
    flushStore,
    getFabric: (id) => selectRecord(store.getState(), 'fabric', id),
    addFabric: (fields) => store.dispatch(saveRecord('fabric', buildFabric(fields))),
    editFabric: (id, fields) => store.dispatch(saveRecord('fabric', { id, ...fields })),
    importPhoto: () => store.dispatch(importPhoto({ uri: 'file:///picked.jpg' }, 'photo')),
    async addFabricWithPhotos(photoCount) {
      const photoIds = await Promise.all(Array.from({ length: photoCount }, device.importPhoto));
      return device.addFabric({ photoIds }).photoIds;
    },
    listPendingIds: () => Object.keys(store.getState().sync.pendingIds),
    listRequests: (operation) =>
      services.api.requests
        .filter((request) => request.operation === operation)
        .map((request) => request.parameters),

    /** Terminates the app without flushing its store, and returns the relaunched device. */
    restart() {
      controller.stop();
      const storage = createFakeStorage(Object.fromEntries(services.storage.items));
      return launchDevice({ ...services, storage });
    },
  };
  return device;
}

/** Returns a backend, an iCloud account that holds `keys`, and `addDevice`. Needs fake timers. */
export function createSyncEnvironment({ keys = [OWNER_KEY], backend = createFakeBackend() } = {}) {
  const account = createFakeCloudAccount(keys);

  /** The device's clock runs `clock.skewMs` ahead of the backend's. */
  function addDevice({ cloudStore = createFakeCloudStore(account), skewMs = 0, fault } = {}) {
    const clock = { skewMs, getTime: () => Date.now() + clock.skewMs };
    const services = createFakeServices({
      ...createFakeSyncServices({ backend, cloudStore }),
      clock,
      crashReporter: { recordError: jest.fn() },
    });
    if (fault) {
      services.api.addFault(fault);
    }
    return launchDevice(services);
  }

  return { backend, account, addDevice };
}

/** Returns an environment with the devices `phone` and `tablet`, both idle after their first sync. */
export async function createSyncedDevices(options) {
  const environment = createSyncEnvironment(options);
  const phone = await environment.addDevice();
  const tablet = await environment.addDevice();
  // Otherwise a test's first fabric would be saved together with this setting.
  const record = createSettingRecord('currency', 'EUR');
  phone.dispatch(saveRecords([{ type: 'setting', record, updatedAt: EPOCH_TIMESTAMP }]));
  await waitForPropagation();
  for (const device of [phone, tablet]) {
    device.api.requests.length = 0;
  }
  return { ...environment, phone, tablet };
}
