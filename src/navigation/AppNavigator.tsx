import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '../components';
import { ModalHost } from '../components/overlays/ModalLayer';
import { WhileUnlocked } from '../components/WhileUnlocked';
import { useIsWide } from '../hooks/useIsWide';
import { useAppSelector } from '../hooks/useStore';
import { useAppTheme } from '../hooks/useTheme';
import { selectAccount } from '../store/session';
import { linking } from './linking';
import type { NavigationStateCache } from './navigationStateCache';
import { PageTitle } from './PageTitle';
import { RootStack } from './RootStack';
import { SideRail } from './SideRail';

const DOCUMENT_TITLE = { enabled: false };

export function AppNavigator({ stateCache }: { stateCache: NavigationStateCache }): ReactElement {
  const uid = useAppSelector(selectAccount)?.uid;
  const [initialState] = useState(() => stateCache.restoreState(uid));
  const isWide = useIsWide();
  const { colors, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => (isWide ? { ...insets, left: 0 } : insets), [insets, isWide]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...colors, notification: colors.error } }),
    [colors, dark],
  );

  return (
    <NavigationContainer
      initialState={initialState}
      onStateChange={stateCache.saveState}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      <WhileUnlocked>
        <PageTitle />
      </WhileUnlocked>
      {/* On phones, this gives sheets the navigation context and unmounts them with the screens. */}
      <ModalHost>
        <Box style={styles.window}>
          {isWide && <SideRail />}
          <Box role="main" style={styles.scenes}>
            <SafeAreaInsetsContext value={sceneInsets}>
              <RootStack />
            </SafeAreaInsetsContext>
          </Box>
        </Box>
      </ModalHost>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  scenes: { flex: 1 },
});
