import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon } from '../icons/Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  plain: 'primaryText',
  destructive: 'error',
};

/**
 * Unlike Paper's Button, this one wraps a long label and does not truncate it.
 *
 * @param {{ variant?: 'primary' | 'secondary' | 'plain' | 'destructive' }} props
 */
export function Button({ label, icon, variant = 'primary', style, ...touchableProps }) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable style={[styles.button, styles[variant], style]} {...touchableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.title}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    padding: spacing.sm,
    borderRadius: radii.field,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.errorContainer },
  label: { flexShrink: 1, textAlign: 'center' },
}));
