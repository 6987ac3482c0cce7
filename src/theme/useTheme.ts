import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** Builds the style sheet once per theme, and returns a hook that picks the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
