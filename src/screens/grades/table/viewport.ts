import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';

/** A body that scrolls on both axes under fixed headers. It starts at its last column. */
export interface TableViewportProps {
  corner: ReactNode;
  columnHeaders: ReactNode;
  rowHeaders: ReactNode;
  children: ReactNode;
  rowHeaderWidth: number;
  bodyWidth: number;
  /** A rectangle in the body's coordinates that is scrolled into view whenever it changes. */
  revealedRectangle: LayoutRectangle | null;
  onHorizontalScroll: (offset: number) => void;
}

/** Returns the scroll offset nearest to `offset` at which `start` to `start + size` is visible. */
export function getRevealOffset(
  offset: number,
  viewportSize: number,
  start: number,
  size: number,
): number {
  return Math.min(start, Math.max(offset, start + size - viewportSize));
}
