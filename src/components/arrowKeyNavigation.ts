import type { ReactNode } from 'react';

import type { Point } from '../domain/seating/geometry';

export interface ArrowKeyGroupProps {
  /** The accessible name. */
  label: string;
  /** Explains the keys. It appears once the keyboard is used in the group. */
  hint: string;
  /** All buttons but one leave the tab order with `getTabStopProps(false)`. */
  children: ReactNode;
}

/**
 * Returns the control that `key` focuses, given the centre of each control. Left and right follow
 * the reading order, so they reach every control. The result is `current` at an edge, and
 * undefined if `key` is not a navigation key.
 */
export function findFocusTarget<T extends Point>(
  controls: readonly T[],
  current: T,
  key: string,
): T | undefined {
  const readingOrder = [...controls].sort((a, b) => a.y - b.y || a.x - b.x);
  const index = readingOrder.indexOf(current);
  const nearestFirst = [...controls].sort(
    (a, b) =>
      Math.abs(a.y - current.y) - Math.abs(b.y - current.y) ||
      Math.abs(a.x - current.x) - Math.abs(b.x - current.x),
  );
  switch (key) {
    case 'ArrowUp':
      return nearestFirst.find(({ y }) => y < current.y) ?? current;
    case 'ArrowDown':
      return nearestFirst.find(({ y }) => y > current.y) ?? current;
    case 'ArrowLeft':
      return readingOrder[index - 1] ?? current;
    case 'ArrowRight':
      return readingOrder[index + 1] ?? current;
    case 'Home':
      return readingOrder[0];
    case 'End':
      return readingOrder.find(({ y }) => y === readingOrder.at(-1)?.y);
    default:
      return undefined;
  }
}
