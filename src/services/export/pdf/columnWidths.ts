export interface ColumnExtent {
  /** The width below which words break. */
  minWidth: number;
  /** The width from which no cell wraps. */
  maxWidth: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Divides `tableWidth` among the columns. Narrow columns reach their full width first. */
export function distributeWidth(extents: readonly ColumnExtent[], tableWidth: number): number[] {
  const columns = extents.map(({ minWidth, maxWidth }) => ({
    width: minWidth,
    shortfall: Math.max(0, maxWidth - minWidth),
  }));
  let spareWidth = Math.max(0, tableWidth - sumValues(columns.map(({ width }) => width)));
  [...columns]
    .sort((left, right) => left.shortfall - right.shortfall)
    .forEach((column, index) => {
      const extraWidth = Math.min(column.shortfall, spareWidth / (columns.length - index));
      column.width += extraWidth;
      spareWidth -= extraWidth;
    });

  const widths = columns.map(({ width }) => width);
  return widths.map((width) => (width * tableWidth) / sumValues(widths));
}
