import { useWindowDimensions } from 'react-native';

import { useHasPainted } from './useHasPainted';

/**
 * How many rows of a list to mount: those that fit the window until the first paint, and then all.
 * `minTopOffset` is the least distance from the top of the window to the first row.
 */
export function useMountedRowCount(minRowHeight: number, minTopOffset: number): number {
  const { height } = useWindowDimensions();
  const visibleRowCount = Math.max(1, Math.ceil((height - minTopOffset) / minRowHeight));
  return useHasPainted() ? Infinity : visibleRowCount;
}
