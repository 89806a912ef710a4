import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** Pauses the store subscriptions of an unfocused screen and notifies them on its next focus. */
export function SceneStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const navigation = useNavigation();
  const sceneStore = useMemo(
    () => ({
      ...store,
      subscribe(listener: () => void) {
        const unsubscribeFromFocus = navigation.addListener('focus', listener);
        const unsubscribeFromStore = store.subscribe(() => {
          if (navigation.isFocused()) listener();
        });
        return () => {
          unsubscribeFromFocus();
          unsubscribeFromStore();
        };
      },
    }),
    [navigation, store],
  );
  return <Provider store={sceneStore}>{children}</Provider>;
}
