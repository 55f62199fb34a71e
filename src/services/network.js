import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** An unknown state (`isConnected` is `null`) counts as online. */
    isOnline: async () => (await NetInfo.fetch()).isConnected !== false,

    /** Calls `listener` when the connection type changes. Returns the unsubscribe function. */
    subscribe(listener) {
      let previousType = null;
      // NetInfo also emits the initial state, and repeats a state whose details changed.
      return NetInfo.addEventListener(({ type }) => {
        if (previousType !== null && type !== previousType) {
          listener();
        }
        previousType = type;
      });
    },
  };
}
