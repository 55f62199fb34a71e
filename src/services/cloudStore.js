import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';

/** The iCloud key-value store of the signed-in account. */
export const cloudStore = {
  isAvailable: () => CloudStorage.isCloudAvailable(),

  /** Synchronizing forces no round trip, so another device's items can still be absent. */
  async readItems() {
    await CloudKVStorage.sync();
    return CloudKVStorage.getAllItems();
  },

  async writeItem(name, value) {
    await CloudKVStorage.setItem(name, value);
    // iOS holds the value in memory until the store is synchronized.
    if (!(await CloudKVStorage.sync())) {
      throw new Error('NSUbiquitousKeyValueStore.synchronize returned false');
    }
  },

  /** Calls `listener` when the items or the account change. Returns the unsubscribe function. */
  subscribe(listener) {
    const cloudStorage = CloudStorage.getDefaultInstance();
    CloudKVStorage.subscribeToExternalChanges(listener);
    cloudStorage.subscribeToCloudAvailability(listener);
    return () => {
      CloudKVStorage.unsubscribeFromExternalChanges(listener);
      cloudStorage.unsubscribeFromCloudAvailability(listener);
    };
  },
};
