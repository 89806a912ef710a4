import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '../hooks/useIsWide';
import { useAppTheme } from '../hooks/useTheme';
import { linking } from './linking';
import { PageTitle } from './PageTitle';
import { RootStack } from './RootStack';
import { SideRail } from './SideRail';

export interface AppNavigatorProps {
  /** Takes precedence over the URL. */
  initialState?: InitialState;
  onStateChange?: (state: InitialState | undefined) => void;
}

const DOCUMENT_TITLE = { enabled: false };

export function AppNavigator(props: AppNavigatorProps): ReactElement {
  const isWide = useIsWide();
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => (isWide ? { ...insets, left: 0 } : insets), [insets, isWide]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...colors, notification: colors.error } }),
    [colors, dark],
  );

  return (
    <NavigationContainer {...props} linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <PageTitle />
      <View style={styles.window}>
        {isWide && <SideRail />}
        <View role="main" style={styles.scenes}>
          <SafeAreaInsetsContext value={sceneInsets}>
            <RootStack />
          </SafeAreaInsetsContext>
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  scenes: { flex: 1 },
});
