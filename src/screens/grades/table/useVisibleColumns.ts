import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useHasPainted } from '../../../hooks/useHasPainted';
import type { ColumnWidths } from './tableMetrics';

interface VisibleColumns {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  onHorizontalScroll: (offset: number) => void;
}

const OVERSCAN_COLUMN_COUNT = 2;

/** The range of columns to render. Before the first scroll event, these are the last columns. */
export function useVisibleColumns(columnCount: number, widths: ColumnWidths): VisibleColumns {
  const { width: windowWidth } = useWindowDimensions();
  const [scrolledIndex, setScrolledIndex] = useState(Infinity);

  // The columns beside the viewport must not delay the first paint.
  const overscanCount = useHasPainted() ? OVERSCAN_COLUMN_COUNT : 0;
  const visibleCount = Math.ceil((windowWidth - widths.name - widths.average) / widths.assessment);
  const firstIndex = Math.max(0, Math.min(scrolledIndex, columnCount - visibleCount));
  return {
    startIndex: Math.max(0, firstIndex - overscanCount),
    endIndex: Math.min(columnCount, firstIndex + visibleCount + overscanCount),
    onHorizontalScroll: useCallback(
      (offset) => setScrolledIndex(Math.floor(offset / widths.assessment)),
      [widths],
    ),
  };
}
