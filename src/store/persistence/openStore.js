import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { createStore, rootReducer } from '../createStore';
import { deviceStateChanged, selectHasStorageError } from '../device/deviceSlice';
import { recordsSaved } from '../records/recordActions';
import { preferencesChanged } from '../settings/preferencesSlice';
import { createStateWriter } from './stateWriter';
import { PERSISTED_SLICES, readStoredState, STORAGE_KEY, STORE_VERSION } from './storedState';

// Applies to changes made by sync, which the server can deliver again. Edits are flushed at once.
const WRITE_THROTTLE_MS = 250;

function runAfterNextFrame(callback) {
  requestAnimationFrame(() => setTimeout(callback, 0));
}

function createPersistConfig(storedState, writer) {
  return {
    key: STORAGE_KEY,
    keyPrefix: '',
    version: STORE_VERSION,
    whitelist: PERSISTED_SLICES,
    stateReconciler: autoMergeLevel2,
    getStoredState: async () => storedState,
    timeout: 0,
    storage: writer,
    serialize: false,
    throttle: WRITE_THROTTLE_MS,
  };
}

/**
 * Reads the stored state and returns `{ store, flushStore }`. The read finishes before
 * redux-persist starts, because redux-persist answers a slow or failed read by storing an empty
 * state. If the read rejects, so does this function, and nothing has been written.
 */
export async function openStore(services) {
  const storedState = await readStoredState(services.storage);

  const writer = createStateWriter(services.storage, reportWriteResult);
  const listener = createListenerMiddleware();
  const store = createStore(services, {
    reducer: persistReducer(createPersistConfig(storedState, writer), rootReducer),
    middleware: [listener.middleware],
  });
  const persistor = await new Promise((resolve) => {
    const pendingPersistor = persistStore(store, null, () => resolve(pendingPersistor));
  });

  function reportWriteResult(error) {
    const hasStorageError = error !== null;
    if (hasStorageError !== selectHasStorageError(store.getState())) {
      store.dispatch(deviceStateChanged({ hasStorageError }));
    }
  }

  async function flushStore() {
    await persistor.flush();
    await writer.flushWrites();
  }

  listener.startListening({
    matcher: isAnyOf(recordsSaved, preferencesChanged),
    effect: () => runAfterNextFrame(flushStore),
  });
  return { store, flushStore };
}
