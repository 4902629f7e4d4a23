import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, lightColors } from './palettes';

export function useIsDarkScheme() {
  return useColorScheme() === 'dark';
}

export function useThemeColors() {
  return useIsDarkScheme() ? darkColors : lightColors;
}

/**
 * Builds one style sheet per colour scheme and returns a hook that selects the
 * current one.
 */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));

  return function useStyles() {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}
