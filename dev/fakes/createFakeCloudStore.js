import { serializeOwnerKey } from '../../src/sync/identity/ownerKeys';
import { createListenerSet } from './createListenerSet';

/** An iCloud account that holds `ownerKeys`. Give it to the cloud store of each of its devices. */
export function createFakeCloudAccount(ownerKeys = []) {
  const items = Object.fromEntries(ownerKeys.map((key) => [key.ownerId, serializeOwnerKey(key)]));
  return { items, ...createListenerSet() };
}

/** Copies the items that `target` lacks, and returns whether there were any. */
function copyNewItems(source, target) {
  const newEntries = Object.entries(source).filter(([name]) => !(name in target));
  Object.assign(target, Object.fromEntries(newEntries));
  return newEntries.length > 0;
}

/**
 * One device's copy of the iCloud key-value store.
 *
 * @param {object | null} [initialAccount] `null` is signed out.
 * @param {boolean} [options.isReplicating] If false, no item is exchanged until `startReplication`.
 */
export function createFakeCloudStore(initialAccount = createFakeCloudAccount(), options = {}) {
  const { subscribe, notifyListeners } = createListenerSet();
  let isReplicating = options.isReplicating ?? true;
  let account;
  let localItems;
  let unsubscribeFromAccount;

  function replicateItems() {
    if (!account || !isReplicating) {
      return;
    }
    if (copyNewItems(account.items, localItems)) {
      notifyListeners();
    }
    if (copyNewItems(localItems, account.items)) {
      account.notifyListeners();
    }
  }

  function setAccount(nextAccount) {
    unsubscribeFromAccount?.();
    account = nextAccount;
    localItems = {};
    unsubscribeFromAccount = account?.subscribe(replicateItems);
    replicateItems();
    notifyListeners();
  }

  setAccount(initialAccount);
  return {
    isAvailable: async () => account !== null,
    readItems: async () => ({ ...localItems }),
    async writeItem(name, value) {
      localItems[name] = value;
      replicateItems();
    },
    subscribe,
    setAccount,
    startReplication() {
      isReplicating = true;
      replicateItems();
    },
  };
}
