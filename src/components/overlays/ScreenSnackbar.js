import { useIsFocused } from '@react-navigation/native';

import { AppSnackbar } from './AppSnackbar';

/** Shows the snackbar in the focused screen. One at the root would lie beneath a native modal. */
export function ScreenSnackbar() {
  return useIsFocused() ? <AppSnackbar /> : null;
}
