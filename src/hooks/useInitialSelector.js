import { useState } from 'react';
import { useStore } from 'react-redux';

/** Returns what `selector` gave on mount, such as a record as it was when its form opened. */
export function useInitialSelector(selector) {
  const store = useStore();
  const [value] = useState(() => selector(store.getState()));
  return value;
}
