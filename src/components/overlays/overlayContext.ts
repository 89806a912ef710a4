import { createContext, type ReactNode } from 'react';

/** Each function registers something and returns the function that unregisters it. */
export interface OverlayRegistry {
  registerSheet: (sheetId: string) => () => void;
  registerBottomBar: (bar: BottomBarEntry) => () => void;
}

export interface BottomBarEntry {
  height: number;
}

export interface FeedbackLayer {
  /** The frontmost sheet, or `null` if none is open. */
  sheetId: string | null;
  content: ReactNode;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);
export const FeedbackLayerContext = createContext<FeedbackLayer | null>(null);
