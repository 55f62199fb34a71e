import { selectSyncStatus } from '../store/sync/syncStatusSlice';

const EDIT_DEBOUNCE_MS = 750;

function subscribeToEdits(store, listener) {
  let previousSaveCount = selectSyncStatus(store.getState()).saveCount;
  return store.subscribe(() => {
    const { saveCount } = selectSyncStatus(store.getState());
    if (saveCount !== previousSaveCount) {
      previousSaveCount = saveCount;
      listener();
    }
  });
}

/** Runs `engine` on edits, connection changes and iCloud changes. Returns the unsubscribe function. */
export function subscribeToTriggers({ store, services }, engine) {
  const { scheduler } = engine;
  const unsubscribeFunctions = [
    subscribeToEdits(store, () => scheduler.scheduleRun(EDIT_DEBOUNCE_MS)),
    services.cloudStore.subscribe(() => scheduler.requestRun()),
    services.network.subscribe(() => {
      // A socket on the previous connection can stay silent without ever closing.
      engine.disconnectSocket();
      scheduler.requestRun();
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
