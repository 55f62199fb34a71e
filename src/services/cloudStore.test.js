import { TurboModuleRegistry } from 'react-native';

import { createListenerSet } from '../../dev/fakes/createListenerSet';

/** A TurboModule event property: a function that subscribes and returns `{ remove }`. */
function createNativeEvent(payload) {
  const { subscribe, notifyListeners } = createListenerSet();
  const addListener = (listener) => ({ remove: subscribe(() => listener(payload)) });
  return Object.assign(addListener, { emit: notifyListeners });
}

// The library's own JavaScript runs on these two native modules.
const keyValueModule = {
  kvGetAllItems: jest.fn(),
  kvSetItem: jest.fn(),
  kvSync: jest.fn(),
  onKVStoreChangedExternally: createNativeEvent({ reason: 'account_change', changedKeys: [] }),
};
const cloudKitModule = {
  isCloudAvailable: jest.fn(),
  onCloudAvailabilityChanged: createNativeEvent({ available: false }),
};
const nativeModules = { CloudStorageKVStore: keyValueModule, CloudStorageCloudKit: cloudKitModule };
jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => nativeModules[name]);

const { cloudStore } = jest.requireActual('./cloudStore');

beforeEach(() => {
  jest.clearAllMocks();
  keyValueModule.kvGetAllItems.mockResolvedValue([]);
  keyValueModule.kvSync.mockResolvedValue(true);
});

test.each([true, false])('reports the native availability %s', async (isAvailable) => {
  cloudKitModule.isCloudAvailable.mockResolvedValue(isAvailable);

  expect(await cloudStore.isAvailable()).toBe(isAvailable);
});

test('reads the items that synchronizing delivers', async () => {
  keyValueModule.kvSync.mockImplementation(async () => {
    keyValueModule.kvGetAllItems.mockResolvedValue([{ key: 'name', value: 'value' }]);
    return true;
  });

  expect(await cloudStore.readItems()).toEqual({ name: 'value' });
});

test('writes an item whose name is as long as a thumbprint', async () => {
  const name = 'x'.repeat(43);

  await cloudStore.writeItem(name, 'value');

  expect(keyValueModule.kvSetItem).toHaveBeenCalledWith(name, 'value');
});

test('rejects a write that iOS does not synchronize', async () => {
  keyValueModule.kvSync.mockResolvedValue(false);

  await expect(cloudStore.writeItem('name', 'value')).rejects.toThrow('returned false');
});

describe.each([
  ['an external change', keyValueModule.onKVStoreChangedExternally],
  ['an availability change', cloudKitModule.onCloudAvailabilityChanged],
])('%s', (description, nativeEvent) => {
  test('reaches a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = cloudStore.subscribe(listener);

    nativeEvent.emit();
    unsubscribe();
    nativeEvent.emit();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
