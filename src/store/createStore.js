import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { deviceSlice, refreshDeviceState } from './device/deviceSlice';
import { photosSlice } from './photos/photosSlice';
import { recordsReducer } from './records/recordsReducer';
import { preferencesSlice } from './settings/preferencesSlice';
import { snackbarSlice } from './snackbar/snackbarSlice';
import { syncSlice } from './sync/syncSlice';
import { syncStatusSlice } from './sync/syncStatusSlice';

export const rootReducer = combineSlices(
  { records: recordsReducer },
  deviceSlice,
  photosSlice,
  preferencesSlice,
  snackbarSlice,
  syncSlice,
  syncStatusSlice,
);

/** Creates an in-memory store whose thunks receive `services`. `openStore` adds persistence. */
export function createStore(services, { reducer = rootReducer, middleware = [] } = {}) {
  const store = configureStore({
    reducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(middleware),
  });
  store.dispatch(refreshDeviceState());
  return store;
}
