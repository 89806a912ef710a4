import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { sizes, WIDE_LAYOUT_MIN_WIDTH } from '../config/tokens';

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

/** The part of `windowWidth` that the side rail leaves to a screen. */
export function getSceneWidth(windowWidth: number): number {
  return windowWidth >= WIDE_LAYOUT_MIN_WIDTH ? windowWidth - sizes.sideRail : windowWidth;
}
