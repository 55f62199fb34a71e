import { getCurrentTimestamp } from '../store/records/saveRecords';
import { syncSucceeded } from '../store/sync/syncActions';
import { selectLastSyncAt, selectPendingEditCount } from '../store/sync/syncSelectors';
import { firstSyncProgressed, syncFailed, syncStarted } from '../store/sync/syncStatusSlice';
import { mergeDuplicateKeys } from './identity/mergeDuplicateKeys';
import { findOwnerKey } from './identity/resolveAccount';
import { syncRecords } from './records/syncRecords';

/** The account has a key though this device has made no edit, so a stash is about to arrive. */
function isNewDevice(state) {
  return selectLastSyncAt(state) === null && selectPendingEditCount(state) === 0;
}

/** Syncs the records of the account that holds `keys`, one of which owns the local stash. */
export async function syncAccount(context, keys) {
  const { store } = context;
  store.dispatch(syncStarted());
  if (isNewDevice(store.getState())) {
    store.dispatch(firstSyncProgressed(0));
  }
  try {
    await mergeDuplicateKeys(context, keys);
  } finally {
    // After a failed merge, edits still sync under the present owner.
    await syncRecords(context, findOwnerKey(store.getState(), keys));
  }
  store.dispatch(syncSucceeded(store.dispatch(getCurrentTimestamp())));
}

/** Stores why a run failed, for Settings and the banner. */
export async function recordSyncFailure({ store, services, isStopped }, error) {
  const isOffline = error.kind === 'unreachable' && !(await services.network.isOnline());
  if (!isStopped()) {
    store.dispatch(syncFailed(isOffline ? 'offline' : (error.kind ?? 'unexpected')));
  }
}
