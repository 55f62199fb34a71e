import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../theme/layout';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from '../AppText';
import { Touchable } from './Touchable';

/** An inline action, such as "Add fibre". Use `variant="headerAction"` in the navigation bar. */
export function TextButton({
  label,
  variant = 'secondaryStrong',
  color = 'primaryText',
  style,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <AppText variant={variant} color={color} maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
});
