import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

import { useIsWide } from '../hooks/useIsWide';
import { ScreenFocusContext } from '../hooks/useScreenContext';
import { appRoutes } from './routes';
import { RouteScene } from './RouteScene';
import { TabBar } from './TabBar';
import { TABS_ROUTE, TAB_NAMES, isTabName } from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// RouteTable has checked each component's props against the params of its route.
const routes = Object.entries(appRoutes) as [string, { component: ComponentType<object> }][];
const tabRoutes = TAB_NAMES.flatMap((tab) => routes.filter(([name]) => name === tab));
const stackRoutes = routes.filter(([name]) => !isTabName(name));

const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator(): ReactElement {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  return (
    <ScreenFocusContext value={isFocused}>
      <Tabs.Navigator
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
        screenOptions={SCREEN_OPTIONS}
        tabBar={(props) => !isWide && <TabBar {...props} />}
      >
        {tabRoutes.map(([name, { component }]) => (
          <Tabs.Screen key={name} name={name}>
            {({ route }) => <RouteScene route={route} component={component} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </ScreenFocusContext>
  );
}

export function RootStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
      {stackRoutes.map(([name, { component }]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => <RouteScene route={route} component={component} />}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
