import { createContext, useContext } from 'react';

export interface ScreenPlacement {
  /** Absent on a screen that has nothing to go back to. */
  goBack?: () => void;
  /** The tab bar covers the bottom safe area, so the screen need not. */
  hasTabBar: boolean;
}

/** The defaults apply outside the navigator, such as on the sign-in screens. */
export const ScreenPlacementContext = createContext<ScreenPlacement>({ hasTabBar: false });
export const ScreenFocusContext = createContext(true);

export function useScreenPlacement(): ScreenPlacement {
  return useContext(ScreenPlacementContext);
}

/** False while the screen is mounted but another screen or tab is in front of it. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}
