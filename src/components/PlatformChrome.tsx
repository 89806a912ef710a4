import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useAppTheme } from '../hooks/useTheme';

/** Matches the parts that the platform draws to the theme. */
export function PlatformChrome(): ReactElement {
  const { colors, dark } = useAppTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return <StatusBar style={dark ? 'light' : 'dark'} />;
}
