import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

/** The root provides it, so that no other component subscribes to the system's color scheme. */
export const ThemeContext = createContext(lightTheme);

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that gives the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightTheme));
  const darkStyles = StyleSheet.create(createStyles(darkTheme));

  return function useThemedStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
