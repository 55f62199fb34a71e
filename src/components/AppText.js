import { Text } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MAX_FONT_SCALES, typography } from '../theme/typography';

const SECONDARY_VARIANTS = ['secondary', 'label'];

/** `variant` is a key of `typography`, and `color` the name of a theme color. */
export function AppText({ variant = 'body', color, style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontFamily ? MAX_FONT_SCALES.title : MAX_FONT_SCALES.text}
      style={[variantStyle, { color: colors[colorName] }, style]}
      {...textProps}
    />
  );
}
