import { useState } from 'react';

import { useSyncController } from './useSyncController';

/** Returns the `refreshing` and `onRefresh` props that make a list sync when it is pulled down. */
export function usePullToSync() {
  const syncController = useSyncController();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await syncController.syncNow();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing, onRefresh: handleRefresh };
}
