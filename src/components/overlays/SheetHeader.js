import { useContext } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { KeyboardDismissButton } from '../controls/KeyboardDismissButton';
import { SheetHeaderContext } from './sheetContexts';

export const SHEET_HEADER_HEIGHT = 66;

/** The drag handle, title and close button of a Sheet. */
export function SheetHeader() {
  const styles = useStyles();
  const { title, onClose } = useContext(SheetHeaderContext);

  return (
    <View style={styles.header}>
      <View style={styles.handle} />
      <View style={styles.titleRow}>
        <AppText variant="headline" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <KeyboardDismissButton />
        <IconButton icon="close" label="Close" size={22} color="textSecondary" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { height: SHEET_HEADER_HEIGHT, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
}));
