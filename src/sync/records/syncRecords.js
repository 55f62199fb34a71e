import { selectSyncState } from '../../store/sync/syncSelectors';
import { resetSync } from '../../store/sync/syncThunks';
import { createSession } from '../createSession';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';

async function pushThenPull(context, key) {
  const session = createSession(context, key);
  try {
    await pushRecords(context.store, session);
  } finally {
    // A push whose response was lost may have been stored, and other devices' edits are still due.
    await pullRecords(context.store, session);
  }
}

/** Exchanges records with the server as the owner of `key`. */
export async function syncRecords(context, key) {
  try {
    await pushThenPull(context, key);
  } catch (error) {
    if (error.kind !== 'unknownCursor') {
      throw error;
    }
    // The server was restored from a backup, so it may lack anything that it acknowledged.
    const { ownerId, mergedOwnerIds } = selectSyncState(context.store.getState());
    context.store.dispatch(resetSync({ ownerId, mergedOwnerIds }));
    await pushThenPull(context, key);
  }
}
