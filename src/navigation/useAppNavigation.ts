import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { AppParamList } from './routes';
import { TABS_ROUTE, isTabName } from './tabs';

type RouteName = keyof AppParamList;

/** `params` may be omitted if the route has no required parameter. */
type RouteArguments<Name extends RouteName> = AppParamList[Name] extends undefined
  ? [params?: undefined]
  : Record<never, never> extends AppParamList[Name]
    ? [params?: AppParamList[Name]]
    : [params: AppParamList[Name]];

type OpenRoute = <Name extends RouteName>(name: Name, ...params: RouteArguments<Name>) => void;

export interface AppNavigation {
  /** Opens a route. If it is the current route, only its params are replaced. */
  navigate: OpenRoute;
  /** Opens a route on top of the current one, even if both have the same name. */
  push: OpenRoute;
  replace: OpenRoute;
  /** Closes screens until the route is reached, or replaces the current one if it is not open. */
  popTo: OpenRoute;
  goBack: () => void;
  /** Merges `params` into those of the current route. */
  setParams: (params: Partial<NonNullable<AppParamList[RouteName]>>) => void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();

  return useMemo(() => {
    type Action = Parameters<typeof navigation.dispatch>[0];
    const bindAction =
      (createAction: (name: string, params?: object) => Action): OpenRoute =>
      (name, ...[params]) =>
        navigation.dispatch(
          isTabName(name)
            ? StackActions.popTo(TABS_ROUTE, { screen: name, params })
            : createAction(name, params),
        );
    return {
      navigate: bindAction((name, params) => CommonActions.navigate(name, params)),
      push: bindAction(StackActions.push),
      replace: bindAction(StackActions.replace),
      popTo: bindAction(StackActions.popTo),
      goBack: () => navigation.goBack(),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}
