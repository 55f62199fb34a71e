import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/layout';
import { MAX_FONT_SCALES, typography } from '../../theme/typography';
import { useInputFrameStyles } from './useInputFrameStyles';

/** A text input in a frame. `leading` and `trailing` are rendered inside the frame. */
export function Input({
  leading,
  trailing,
  hasError,
  multiline,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const styles = useStyles();
  const frameStyles = useInputFrameStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        frameStyles.frame,
        isFocused && frameStyles.focused,
        hasError && frameStyles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        multiline={multiline}
        maxFontSizeMultiplier={MAX_FONT_SCALES.text}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primaryText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, multiline && styles.multilineInput]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multilineInput: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
