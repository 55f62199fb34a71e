import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';

/** Returns a hook for the style sheet that `defineStyles(colors)` gives in the current theme. */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
