import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightTheme, type AppTheme } from '../config/theme';

/** Holds `lightTheme` or `darkTheme` itself. Paper's context holds a copy, which defeats caching. */
export const ThemeContext = createContext<AppTheme>(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles that `buildStyles` defines. They are built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const cache = new Map<AppTheme, Styles>();
  const getStyles = (theme: AppTheme): Styles => {
    const styles = cache.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    cache.set(theme, styles);
    return styles;
  };
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
