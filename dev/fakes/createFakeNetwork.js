import { createListenerSet } from './createListenerSet';

export function createFakeNetwork() {
  const { subscribe, notifyListeners } = createListenerSet();
  let isOnline = true;

  return {
    isOnline: async () => isOnline,
    subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      notifyListeners();
    },
  };
}
