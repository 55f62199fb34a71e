import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectSnackbar, snackbarDismissed } from '../../store/snackbar/snackbarSlice';

const MESSAGE_DURATION_MS = 3500;
export const UNDO_DURATION_MS = 8000;

/** Announces and times each message once, because AppSnackbar remounts on every navigation. */
export function SnackbarTimer() {
  const dispatch = useDispatch();
  const snackbar = useSelector(selectSnackbar);

  useEffect(() => {
    if (!snackbar.message) {
      return undefined;
    }
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const durationMs = snackbar.undoWrites ? UNDO_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => dispatch(snackbarDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, snackbar]);

  return null;
}
