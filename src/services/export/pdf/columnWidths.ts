export interface ColumnExtent {
  /** The width below which words break. */
  minWidth: number;
  /** The width from which no cell wraps. */
  maxWidth: number;
}

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Grants the smallest demands in full and gives the others equal shares of what is left. */
function allocateWidth(demands: readonly number[], availableWidth: number): number[] {
  const grants = demands.map((demand) => ({ width: Math.max(0, demand) }));
  let remainingWidth = availableWidth;
  [...grants]
    .sort((left, right) => left.width - right.width)
    .forEach((grant, index) => {
      grant.width = Math.min(grant.width, remainingWidth / (grants.length - index));
      remainingWidth -= grant.width;
    });
  return grants.map((grant) => grant.width);
}

/** Divides `tableWidth` among the columns, so that the widest ones wrap first. */
export function distributeWidth(extents: readonly ColumnExtent[], tableWidth: number): number[] {
  const baseWidths = allocateWidth(
    extents.map(({ minWidth }) => minWidth),
    tableWidth,
  );
  const extraWidths = allocateWidth(
    extents.map(({ minWidth, maxWidth }) => maxWidth - minWidth),
    tableWidth - sumValues(baseWidths),
  );
  const widths = baseWidths.map((width, index) => width + (extraWidths[index] ?? 0));
  return widths.map((width) => (width * tableWidth) / sumValues(widths));
}
