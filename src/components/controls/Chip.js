import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/layout';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

/** Give a selectable chip the `radio` or `checkbox` role. The target is taller than the pill. */
export function Chip({ label, count, trailingIcon, isSelected, ...touchableProps }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={count === undefined ? label : `${label} ${count}`}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="secondary" color={color}>
            {count}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
