import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment, useMemo, type ComponentType, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Box, ErrorBoundary } from '../components';
import { WhileUnlocked } from '../components/WhileUnlocked';
import { useIsWide } from '../hooks/useIsWide';
import { ScreenFocusContext, ScreenPlacementContext } from '../hooks/useScreenContext';
import { SceneStoreProvider } from './SceneStoreProvider';
import { isTabName } from './tabs';

interface RouteSceneProps {
  route: { name: string; params?: object };
  component: ComponentType<object>;
}

/** Renders a route's screen with its params as props, and tells it where it is placed. */
export function RouteScene({ route, component: Component }: RouteSceneProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  // Today guards its own content, so that its frame is ready at the unlock.
  const LockGuard = route.name === 'Today' ? Fragment : WhileUnlocked;
  const isTab = isTabName(route.name);
  const placement = useMemo(
    () => ({ hasTabBar: isTab && !isWide, goBack: isTab ? undefined : () => navigation.goBack() }),
    [isTab, isWide, navigation],
  );
  // A change of focus must not re-render the whole screen.
  const screen = useMemo(() => <Component {...route.params} />, [Component, route.params]);
  // On the web an inactive tab is only covered, which would leave it in the keyboard's tab order.
  const isHidden = Platform.OS === 'web' && !isFocused;

  return (
    <Box style={isHidden ? styles.hidden : styles.scene}>
      <ScreenPlacementContext value={placement}>
        <ScreenFocusContext value={isFocused}>
          <ErrorBoundary>
            <SceneStoreProvider>
              <LockGuard>{screen}</LockGuard>
            </SceneStoreProvider>
          </ErrorBoundary>
        </ScreenFocusContext>
      </ScreenPlacementContext>
    </Box>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { display: 'none' },
});
