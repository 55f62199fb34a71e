import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { saveRecords } from '../../store/records/saveRecords';
import { selectSnackbar, snackbarDismissed } from '../../store/snackbar/snackbarSlice';
import { radii } from '../../theme/layout';

const MESSAGE_DURATION_MS = 3500;
const UNDO_DURATION_MS = 8000;
// Clears both the tab bar and an ActionBar.
const BOTTOM_OFFSET = 70;

export function AppSnackbar() {
  const dispatch = useDispatch();
  const { sequenceNumber, message, undoWrites } = useSelector(selectSnackbar);

  useEffect(() => {
    if (message) {
      // iOS has no live regions.
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [sequenceNumber, message]);

  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={undoWrites ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      action={
        undoWrites ? { label: 'Undo', onPress: () => dispatch(saveRecords(undoWrites)) } : undefined
      }
      onDismiss={() => dispatch(snackbarDismissed())}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { borderRadius: radii.field },
});
