import { createContext, useContext } from 'react';

export const FormScreenContext = createContext(null);

/**
 * Returns the enclosing FormScreen's functions, or `null` in a sheet:
 * `scrollToView(view)`, and `trackPendingTask(promise)`, which makes Save wait for `promise`.
 */
export function useFormScreen() {
  return useContext(FormScreenContext);
}
