import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** `options` is an array of `{ value, label }`, and `label` the accessibility label of the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
                // iOS would otherwise break a word that is wider than its segment.
                numberOfLines={option.label.split(' ').length}
                adjustsFontSizeToFit
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputFill,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field - 2,
  },
  selectedSegment: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
}));
