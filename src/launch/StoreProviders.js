import { useEffect } from 'react';
import { Provider, useSelector } from 'react-redux';

import { useServices } from '../hooks/useServices';
import { SyncControllerContext } from '../hooks/useSyncController';
import { selectPreference } from '../store/settings/preferencesSlice';
import { AppThemeProvider } from '../theme/AppThemeProvider';

function PreferredThemeProvider({ children }) {
  const { system } = useServices();
  const appearance = useSelector((state) => selectPreference(state, 'appearance'));

  // Native alerts, pickers and the keyboard follow the window's appearance.
  useEffect(() => {
    system.setAppearance(appearance);
  }, [system, appearance]);

  return <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>;
}

export function StoreProviders({ store, syncController, children }) {
  return (
    <Provider store={store}>
      <SyncControllerContext value={syncController}>
        <PreferredThemeProvider>{children}</PreferredThemeProvider>
      </SyncControllerContext>
    </Provider>
  );
}
