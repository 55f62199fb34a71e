import { useEffect } from 'react';
import { AppState } from 'react-native';

import { refreshDeviceState } from '../store/device/deviceSlice';

/** Runs sync while mounted, syncs on entering the foreground, and flushes the store on leaving it. */
export function useAppLifecycle({ store, flushStore, syncController }) {
  useEffect(() => {
    syncController.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        store.dispatch(refreshDeviceState());
        syncController.syncNow();
      } else {
        flushStore();
      }
    });
    return () => {
      subscription.remove();
      syncController.stop();
    };
  }, [store, flushStore, syncController]);
}
