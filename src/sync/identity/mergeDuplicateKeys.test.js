import { createFakeCloudStore } from '../../../dev/fakes/createFakeCloudStore';
import {
  createSyncEnvironment,
  OWNER_KEY,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';

/** `newPhone` saw an empty store, so it synced `newFabric` under a second key. */
async function createKeyRace() {
  const { backend, account, addDevice } = createSyncEnvironment();
  const oldPhone = await addDevice();
  const cloudStore = createFakeCloudStore(account, { isReplicating: false });
  const newPhone = await addDevice({ cloudStore });
  const oldFabric = oldPhone.addFabric();
  const newFabric = newPhone.addFabric({ photoIds: [await newPhone.importPhoto()] });
  await waitForPropagation();
  return { backend, account, oldPhone, newPhone, oldFabric, newFabric };
}

async function deliverKeys(newPhone) {
  newPhone.cloudStore.startReplication();
  await waitForPropagation();
}

setUpFakeTimers();

test('settles both devices on the oldest key, and overwrites neither key', async () => {
  const { account, oldPhone, newPhone } = await createKeyRace();

  await deliverKeys(newPhone);

  expect(oldPhone.getState().sync.ownerId).toBe(OWNER_KEY.ownerId);
  expect(newPhone.getState().sync.ownerId).toBe(OWNER_KEY.ownerId);
  expect(Object.keys(account.items)).toHaveLength(2);
});

test('gives both devices the records of both keys', async () => {
  const { oldPhone, newPhone, oldFabric, newFabric } = await createKeyRace();

  await deliverKeys(newPhone);

  expect(oldPhone.getFabric(newFabric.id)).toEqual(newFabric);
  expect(newPhone.getFabric(oldFabric.id)).toEqual(oldFabric);
});

test('moves the second key’s records and photos even if its device never syncs again', async () => {
  const { backend, newPhone, newFabric } = await createKeyRace();
  newPhone.controller.stop();

  await deliverKeys(newPhone);

  expect(backend.listRecords(OWNER_KEY.ownerId).map(({ id }) => id)).toContain(newFabric.id);
  expect(backend.listPhotoIds(OWNER_KEY.ownerId)).toEqual(newFabric.photoIds);
});

test('does not pull a merged key again after a restart', async () => {
  const { oldPhone, newPhone } = await createKeyRace();
  await deliverKeys(newPhone);
  await oldPhone.flushStore();
  oldPhone.api.requests.length = 0;

  const restartedPhone = await oldPhone.restart();

  expect(restartedPhone.listRequests('pullRecords')).toEqual([[oldPhone.getState().sync.cursor]]);
});

test('keeps syncing edits while the merge fails', async () => {
  const { backend, oldPhone, newPhone } = await createKeyRace();
  oldPhone.api.addFault({ operation: 'downloadPhoto', status: 500 });
  await deliverKeys(newPhone);

  const fabric = oldPhone.addFabric();
  await waitForPropagation();

  expect(backend.listRecords(OWNER_KEY.ownerId).map(({ id }) => id)).toContain(fabric.id);
});
