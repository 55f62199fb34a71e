import { getCurrentTimestamp } from '../../store/records/saveRecords';
import { selectPendingEditCount, selectSyncState } from '../../store/sync/syncSelectors';
import { resetSync, switchOwner } from '../../store/sync/syncThunks';
import { deriveOwnerKey, parseOwnerKeys, SEED_BYTE_COUNT, serializeOwnerKey } from './ownerKeys';

/** Returns the key among `keys` that owns the local stash, or `undefined`. */
export function findOwnerKey(state, keys) {
  return keys.find((key) => key.ownerId === selectSyncState(state).ownerId);
}

async function createKey({ store, services }) {
  const seed = services.crypto.generateRandomBytes(SEED_BYTE_COUNT);
  const key = deriveOwnerKey(seed, store.dispatch(getCurrentTimestamp()));
  await services.cloudStore.writeItem(key.ownerId, serializeOwnerKey(key));
  return key;
}

/** Gives the local stash to the oldest of `storedKeys`, or to a new key if there is none. */
async function joinAccount(context, storedKeys) {
  const keys = storedKeys.length > 0 ? storedKeys : [await createKey(context)];
  context.store.dispatch(resetSync({ ownerId: keys[0].ownerId }));
  return { accountState: 'ready', keys };
}

/**
 * Reads the iCloud store and returns `{ accountState, keys }`. `keys`, oldest first, is empty
 * unless the local stash may sync with this account.
 *
 * @param {'copy' | 'switch' | null} accountChoice The owner's answer to a paused sync.
 */
export async function resolveAccount(context, accountChoice) {
  const { store, services } = context;
  if (!(await services.cloudStore.isAvailable())) {
    return { accountState: 'signedOut', keys: [] };
  }
  const keys = parseOwnerKeys(await services.cloudStore.readItems());
  const state = store.getState();

  if (findOwnerKey(state, keys)) {
    return { accountState: 'ready', keys };
  }
  if (selectSyncState(state).ownerId === null) {
    // Waiting for an edit gives iCloud time to deliver an existing key to a new phone.
    const canJoin = keys.length > 0 || selectPendingEditCount(state) > 0;
    return canJoin ? joinAccount(context, keys) : { accountState: 'noKey', keys: [] };
  }
  if (accountChoice === 'copy') {
    return joinAccount(context, keys);
  }
  if (accountChoice === 'switch' && keys.length > 0) {
    await store.dispatch(switchOwner(keys[0].ownerId));
    return { accountState: 'ready', keys };
  }
  return { accountState: keys.length > 0 ? 'otherAccount' : 'keyMissing', keys: [] };
}
