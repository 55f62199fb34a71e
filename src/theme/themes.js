import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { DefaultTheme as paperTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

function createPaperTheme({ isDark }) {
  const [colors, inverseColors] = isDark ? [darkColors, lightColors] : [lightColors, darkColors];
  return {
    ...paperTheme,
    dark: isDark,
    colors: {
      ...paperTheme.colors,
      ...colors,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceVariant: colors.primaryContainer,
      outlineVariant: colors.outline,
      inverseSurface: inverseColors.inputFill,
      inverseOnSurface: inverseColors.text,
      inversePrimary: inverseColors.primaryText,
    },
  };
}

export const lightTheme = createPaperTheme({ isDark: false });
export const darkTheme = createPaperTheme({ isDark: true });

export function createNavigationTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.outline,
      notification: colors.errorFill,
    },
  };
}
