import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { WIDE_LAYOUT_MIN_WIDTH } from '../config/tokens';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the window is at least `minWidth` wide. Re-renders only when the result changes. */
export function useIsWide(minWidth: number = WIDE_LAYOUT_MIN_WIDTH): boolean {
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get('window').width >= minWidth,
  );
}
