import { useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import { HEADER_HEIGHT } from './tableMetrics';
import { getRevealOffset, type TableViewportProps } from './viewport';

/** One scroll container with sticky headers, so that both scroll bars stay within reach. */
export function TableViewport({
  corner,
  columnHeaders,
  rowHeaders,
  children,
  rowHeaderWidth,
  bodyWidth,
  revealedRectangle,
  onHorizontalScroll,
}: TableViewportProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    container.current?.scrollTo({ left: container.current.scrollWidth });
  }, []);

  useLayoutEffect(() => {
    if (!container.current || !revealedRectangle) return;
    const { scrollLeft, scrollTop, clientWidth, clientHeight } = container.current;
    const { x, y, width, height } = revealedRectangle;
    container.current.scrollTo({
      left: getRevealOffset(scrollLeft, clientWidth - rowHeaderWidth, x, width),
      top: getRevealOffset(scrollTop, clientHeight - HEADER_HEIGHT, y, height),
    });
  }, [revealedRectangle, rowHeaderWidth]);

  return (
    <div
      ref={container}
      onScroll={(event) => onHorizontalScroll(event.currentTarget.scrollLeft)}
      style={{
        ...styles.container,
        gridTemplateColumns: `${rowHeaderWidth}px ${bodyWidth}px`,
      }}
    >
      <div style={styles.corner}>{corner}</div>
      {/* The body precedes the headers, so that one Tab press reaches the cells. */}
      <div style={styles.body}>{children}</div>
      <div style={styles.columnHeaders}>{columnHeaders}</div>
      <div style={styles.rowHeaders}>{rowHeaders}</div>
    </div>
  );
}

const styles = {
  container: {
    display: 'grid',
    gridTemplateRows: `${HEADER_HEIGHT}px max-content`,
    flex: '1 1 0',
    minHeight: 0,
    overflow: 'auto',
    overscrollBehavior: 'contain',
  },
  corner: { gridArea: '1 / 1', position: 'sticky', top: 0, left: 0, zIndex: 3 },
  columnHeaders: { gridArea: '1 / 2', position: 'sticky', top: 0, zIndex: 2 },
  rowHeaders: { gridArea: '2 / 1', position: 'sticky', left: 0, zIndex: 1 },
  body: { gridArea: '2 / 2', position: 'relative', zIndex: 0 },
} satisfies Record<string, CSSProperties>;
