import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';

import { saveRecords } from '../../store/records/saveRecords';
import { selectSnackbar, snackbarDismissed } from '../../store/snackbar/snackbarSlice';
import { MIN_TOUCH_TARGET, radii } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';

// Clears both the tab bar and an ActionBar.
const BOTTOM_OFFSET = 70;

export function AppSnackbar() {
  const dispatch = useDispatch();
  const { sequenceNumber, message, undoWrites } = useSelector(selectSnackbar);

  if (!message) {
    return null;
  }
  const undoAction = {
    label: 'Undo',
    onPress: () => dispatch(saveRecords(undoWrites)),
    maxFontSizeMultiplier: MAX_FONT_SCALES.title,
    contentStyle: styles.action,
  };
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      // SnackbarTimer dismisses it.
      duration={Infinity}
      action={undoWrites ? undoAction : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES.text}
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
  action: { minHeight: MIN_TOUCH_TARGET },
});
