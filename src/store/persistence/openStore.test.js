import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { buildFabric } from '../../../dev/testing/recordBuilders';
import { selectHasStorageError } from '../device/deviceSlice';
import { selectRecord } from '../records/recordSelectors';
import { saveRecord } from '../records/saveRecords';
import { openStore } from './openStore';
import { WRITE_RETRY_DELAY_MS } from './stateWriter';
import { NewerStoreVersionError, STORAGE_KEY, STORE_VERSION } from './storedState';

const FRAME_DURATION_MS = 20;
const fabric = buildFabric();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function createServicesWithStoredFabric() {
  const services = createFakeServices();
  const { store, flushStore } = await openStore(services);
  store.dispatch(saveRecord('fabric', fabric));
  await flushStore();
  return services;
}

async function readFabricAfterRestart(services) {
  const { store } = await openStore(services);
  return selectRecord(store.getState(), 'fabric', fabric.id);
}

test('restores the pending ids after a restart', async () => {
  const { store } = await openStore(await createServicesWithStoredFabric());

  expect(store.getState().sync.pendingIds).toHaveProperty(fabric.id);
});

test('does not write during the frame that answers a save', async () => {
  const services = createFakeServices();
  const { store } = await openStore(services);

  store.dispatch(saveRecord('fabric', fabric));
  await Promise.resolve();

  expect(services.storage.items.size).toBe(0);
});

test('writes a save just after the next frame', async () => {
  const services = createFakeServices();
  const { store } = await openStore(services);

  store.dispatch(saveRecord('fabric', fabric));
  await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);

  expect(await readFabricAfterRestart(services)).toMatchObject({ name: fabric.name });
});

test('waits for a read that takes 6 seconds', async () => {
  const services = await createServicesWithStoredFabric();
  services.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(services.storage.items.get(key)), 6000));

  const fabricPromise = readFabricAfterRestart(services);
  await jest.advanceTimersByTimeAsync(6000);

  expect(await fabricPromise).toMatchObject({ name: fabric.name });
});

test('opens the stash after a read that failed once', async () => {
  const services = await createServicesWithStoredFabric();
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await expect(openStore(services)).rejects.toThrow('I/O error');
  await jest.runAllTimersAsync();

  expect(await readFabricAfterRestart(services)).toMatchObject({ name: fabric.name });
});

test.each([
  ['{"records":', SyntaxError],
  ['', SyntaxError],
  ['null', '_persist.version'],
  [`{"_persist":{"version":${STORE_VERSION}}}`, '"records"'],
  [`{"_persist":{"version":${STORE_VERSION + 1}}}`, NewerStoreVersionError],
])('refuses the stored text %j and leaves it unchanged', async (json, expectedError) => {
  const storage = createFakeStorage({ [STORAGE_KEY]: json });

  await expect(openStore(createFakeServices({ storage }))).rejects.toThrow(expectedError);
  await jest.runAllTimersAsync();

  expect(storage.items.get(STORAGE_KEY)).toBe(json);
});

describe('after a failed write', () => {
  async function saveWithFailingWrite() {
    const services = createFakeServices();
    const { store } = await openStore(services);
    const setItemSpy = jest
      .spyOn(services.storage, 'setItem')
      .mockRejectedValue(new Error('No space left'));
    store.dispatch(saveRecord('fabric', fabric));
    await jest.advanceTimersByTimeAsync(FRAME_DURATION_MS);
    setItemSpy.mockRestore();
    return { store, services };
  }

  test('reports the failure', async () => {
    const { store } = await saveWithFailingWrite();

    expect(selectHasStorageError(store.getState())).toBe(true);
  });

  test('retries without another edit', async () => {
    const { services } = await saveWithFailingWrite();

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(await readFabricAfterRestart(services)).toMatchObject({ name: fabric.name });
  });

  test('clears the failure when the retry succeeds', async () => {
    const { store } = await saveWithFailingWrite();

    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);

    expect(selectHasStorageError(store.getState())).toBe(false);
  });
});
