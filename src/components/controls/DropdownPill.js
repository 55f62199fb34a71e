import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';

/** Shows the current choice of a menu. Its parent handles the press. */
export function DropdownPill({ label }) {
  const styles = useStyles();

  return (
    <View style={styles.pill}>
      <AppText
        variant="secondaryStrong"
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      >
        {label}
      </AppText>
      <Icon name="chevron-down" size={16} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 32,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
