import { useEffect, useState } from 'react';

import { runLaunchTasks } from '../store/launchThunks';
import { openStore } from '../store/persistence/openStore';

async function launchStore(services) {
  try {
    const openedStore = await openStore(services);
    await openedStore.store.dispatch(runLaunchTasks());
    return { openedStore };
  } catch (error) {
    services.crashReporter.recordError(error);
    return { error };
  }
}

/** Returns `openedStore` on success, `error` on failure, and neither while the store is loading. */
export function useStoreLaunch(services) {
  const [result, setResult] = useState({});

  useEffect(() => {
    launchStore(services).then(setResult);
  }, [services]);

  async function retryLaunch() {
    setResult({});
    setResult(await launchStore(services));
  }

  return { ...result, retryLaunch };
}
