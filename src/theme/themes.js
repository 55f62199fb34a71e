import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

function createPaperTheme(baseTheme, colors, inverseColors) {
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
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

export const lightTheme = createPaperTheme(MD3LightTheme, lightColors, darkColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors, lightColors);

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
