import {
  createFakeCloudAccount,
  createFakeCloudStore,
} from '../../../dev/fakes/createFakeCloudStore';
import { deriveTestKey } from '../../../dev/fakes/testIdentity';
import {
  createSyncedDevices,
  createSyncEnvironment,
  OWNER_KEY,
  setUpFakeTimers,
  waitForPropagation,
} from '../../../dev/testing/syncDevices';
import { selectAccountState } from '../../store/sync/syncStatusSlice';

const OTHER_KEY = deriveTestKey('other owner');

function listFabricNames(device) {
  return Object.values(device.getState().records.fabric)
    .map(({ name }) => name)
    .sort();
}

/** `phone` holds a synced "Linen" with a photo. `otherDevice`, of `otherAccount`, holds "Denim". */
async function createTwoAccounts() {
  const environment = await createSyncedDevices();
  const otherAccount = createFakeCloudAccount([OTHER_KEY]);
  const otherDevice = await environment.addDevice({
    cloudStore: createFakeCloudStore(otherAccount),
  });
  const photoId = await environment.phone.importPhoto();
  environment.phone.addFabric({ name: 'Linen', photoIds: [photoId] });
  otherDevice.addFabric({ name: 'Denim' });
  await waitForPropagation();
  return { ...environment, otherAccount, otherDevice, photoId };
}

setUpFakeTimers();

describe('an account without a key', () => {
  test('gets no key and sends no request before the owner’s first edit', async () => {
    const { account, addDevice } = createSyncEnvironment({ keys: [] });

    const phone = await addDevice();
    await waitForPropagation();

    expect(account.items).toEqual({});
    expect(phone.api.requests).toEqual([]);
  });

  test('delivers the first saved fabric to a second device without a restart', async () => {
    const { phone, tablet } = await createSyncedDevices({ keys: [] });

    const fabric = phone.addFabric();
    await waitForPropagation();

    expect(tablet.getFabric(fabric.id)).toEqual(fabric);
  });

  test('takes no owner id when the key cannot be written', async () => {
    const { phone } = await createSyncedDevices({ keys: [] });
    jest.spyOn(phone.cloudStore, 'writeItem').mockRejectedValue(new Error('Write failed'));

    phone.addFabric();
    await phone.controller.syncNow();

    expect(phone.getState().sync.ownerId).toBeNull();
    expect(phone.getState().syncStatus.errorKind).toBe('unexpected');
  });
});

describe('signed out', () => {
  test('writes no key and sends no request', async () => {
    const cloudStore = createFakeCloudStore(null);
    const phone = await createSyncEnvironment().addDevice({ cloudStore });

    phone.addFabric();
    await waitForPropagation();

    expect(await cloudStore.readItems()).toEqual({});
    expect(phone.api.requests).toEqual([]);
  });

  test('syncs the edits made meanwhile after signing in again', async () => {
    const { account, phone, tablet } = await createSyncedDevices();
    phone.cloudStore.setAccount(null);
    phone.addFabric({ name: 'Linen' });
    await waitForPropagation();

    phone.cloudStore.setAccount(account);
    await waitForPropagation();

    expect(listFabricNames(tablet)).toEqual(['Linen']);
  });
});

describe('an account that lacks the owner’s key', () => {
  test.each([
    ['keyMissing', []],
    ['otherAccount', [OTHER_KEY]],
  ])('pauses as %s, and neither writes a key nor sends a request', async (expectedState, keys) => {
    const { phone } = await createSyncedDevices();
    const newAccount = createFakeCloudAccount(keys);

    phone.cloudStore.setAccount(newAccount);
    phone.addFabric();
    await waitForPropagation();

    expect(selectAccountState(phone.getState())).toBe(expectedState);
    expect(Object.keys(newAccount.items)).toHaveLength(keys.length);
    expect(phone.api.requests).toEqual([]);
  });

  test('resumes by itself when the key arrives', async () => {
    const { account, phone, tablet } = await createSyncedDevices();
    const restoredAccount = createFakeCloudAccount();
    phone.cloudStore.setAccount(restoredAccount);
    phone.addFabric({ name: 'Linen' });
    await waitForPropagation();

    Object.assign(restoredAccount.items, account.items);
    restoredAccount.notifyListeners();
    await waitForPropagation();

    expect(listFabricNames(tablet)).toEqual(['Linen']);
  });

  test('receives nothing when it is signed in during a sync run', async () => {
    const { backend, phone, otherAccount, otherDevice } = await createTwoAccounts();
    phone.api.addFault({ requestDelayMs: 2000 });
    phone.addFabric({ name: 'Wool', photoIds: [await phone.importPhoto()] });
    await waitForPropagation();

    phone.cloudStore.setAccount(otherAccount);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listFabricNames(otherDevice)).toEqual(['Denim']);
    expect(backend.listPhotoIds(OTHER_KEY.ownerId)).toEqual([]);
  });
});

describe('copying the stash', () => {
  test('adds its records and photos to the present account', async () => {
    const { backend, phone, otherAccount, otherDevice, photoId } = await createTwoAccounts();
    phone.cloudStore.setAccount(otherAccount);

    await phone.controller.copyStashToAccount();
    await waitForPropagation();

    expect(listFabricNames(otherDevice)).toEqual(['Denim', 'Linen']);
    expect(backend.listPhotoIds(OTHER_KEY.ownerId)).toEqual([photoId]);
  });

  test('gives an empty account a new key, not the previous owner’s', async () => {
    const { phone } = await createSyncedDevices();
    const emptyAccount = createFakeCloudAccount();
    phone.cloudStore.setAccount(emptyAccount);

    await phone.controller.copyStashToAccount();

    const { ownerId } = phone.getState().sync;
    expect(Object.keys(emptyAccount.items)).toEqual([ownerId]);
    expect(ownerId).not.toBe(OWNER_KEY.ownerId);
  });
});

describe('switching to the account’s stash', () => {
  test('replaces the local records and deletes their photo files', async () => {
    const { phone, otherAccount, otherDevice } = await createTwoAccounts();
    phone.cloudStore.setAccount(otherAccount);
    phone.addFabric({ name: 'Pending wool' });

    await phone.controller.switchToAccountStash();
    await waitForPropagation();

    expect(listFabricNames(phone)).toEqual(['Denim']);
    expect(listFabricNames(otherDevice)).toEqual(['Denim']);
    expect(phone.photoFiles.files.size).toBe(0);
  });

  test('drops a photo response that was requested for the previous owner', async () => {
    const { phone, tablet, otherAccount } = await createTwoAccounts();
    phone.api.addFault({ operation: 'downloadPhoto', responseDelayMs: 5000 });
    tablet.addFabric({ photoIds: [await tablet.importPhoto()] });
    await waitForPropagation();
    phone.cloudStore.setAccount(otherAccount);

    await phone.controller.switchToAccountStash();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.photoFiles.files.size).toBe(0);
  });

  test('does nothing when the account holds no key', async () => {
    const { phone } = await createTwoAccounts();
    phone.cloudStore.setAccount(createFakeCloudAccount());

    await phone.controller.switchToAccountStash();

    expect(listFabricNames(phone)).toEqual(['Linen']);
  });
});
