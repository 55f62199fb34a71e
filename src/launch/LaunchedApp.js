import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '../hooks/useServices';
import { RootNavigator } from '../navigation/RootNavigator';
import { CrashScreen } from '../screens/recovery/CrashScreen';
import { createSyncController } from '../sync/createSyncController';
import { StoreProviders } from './StoreProviders';
import { useAppLifecycle } from './useAppLifecycle';

export function LaunchedApp({ store, flushStore }) {
  const services = useServices();
  const [syncController] = useState(() => createSyncController({ store, services }));
  useAppLifecycle({ store, flushStore, syncController });

  return (
    <StoreProviders store={store} syncController={syncController}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => services.crashReporter.recordError(error)}
      >
        <RootNavigator />
      </ErrorBoundary>
    </StoreProviders>
  );
}
