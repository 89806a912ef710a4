import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { lightTheme, type AppTheme } from '../config/theme';
import { memoize } from '../domain/memoize';

/** Holds `lightTheme` or `darkTheme` itself. Paper's context holds a copy, which defeats caching. */
export const ThemeContext = createContext<AppTheme>(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles that `buildStyles` defines. They are built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoize((theme: AppTheme) => StyleSheet.create<Styles>(buildStyles(theme)));
  // A CSS rule that is added during a render makes the browser restyle the whole page.
  if (Platform.OS === 'web') getStyles(lightTheme);
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
