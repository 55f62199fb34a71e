import { createContext, useContext } from 'react';

export const SyncControllerContext = createContext(null);

export function useSyncController() {
  return useContext(SyncControllerContext);
}
