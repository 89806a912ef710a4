import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT } from './tableMetrics';
import { getRevealOffset, type TableViewportProps } from './viewport';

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
  const verticalScrollView = useRef<ScrollView>(null);
  const horizontalScrollView = useRef<ScrollView>(null);
  const offset = useRef({ x: 0, y: 0 });
  const hasInitialOffset = useRef(false);
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [scrollX] = useState(() => new Animated.Value(0));

  // The native driver moves the column headers in the same frame as the body.
  const { headerTransform, handleHorizontalScroll } = useMemo(
    () => ({
      headerTransform: [{ translateX: Animated.multiply(scrollX, -1) }],
      handleHorizontalScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
      }),
    }),
    [scrollX],
  );

  useEffect(() => {
    const listenerId = scrollX.addListener(({ value }) => {
      offset.current.x = value;
      onHorizontalScroll(value);
    });
    return () => scrollX.removeListener(listenerId);
  }, [scrollX, onHorizontalScroll]);

  useEffect(() => {
    if (!revealedRectangle || !size) return;
    const { x, y, width, height } = revealedRectangle;
    horizontalScrollView.current?.scrollTo({
      x: getRevealOffset(offset.current.x, size.width - rowHeaderWidth, x, width),
    });
    verticalScrollView.current?.scrollTo({
      y: getRevealOffset(offset.current.y, size.height - HEADER_HEIGHT, y, height),
    });
  }, [revealedRectangle, rowHeaderWidth, size]);

  const setInitialOffset = (): void => {
    if (!hasInitialOffset.current) horizontalScrollView.current?.scrollToEnd({ animated: false });
    hasInitialOffset.current = true;
  };

  return (
    <View style={styles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <View style={styles.header}>
        <View style={{ width: rowHeaderWidth }}>{corner}</View>
        <View style={styles.headerClip}>
          <Animated.View style={{ width: bodyWidth, transform: headerTransform }}>
            {columnHeaders}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalScrollView}
        contentContainerStyle={styles.row}
        scrollEventThrottle={16}
        onScroll={(event) => {
          offset.current.y = event.nativeEvent.contentOffset.y;
        }}
      >
        <View style={{ width: rowHeaderWidth }}>{rowHeaders}</View>
        <Animated.ScrollView
          ref={horizontalScrollView}
          horizontal
          scrollEventThrottle={16}
          onScroll={handleHorizontalScroll}
          onContentSizeChange={setInitialOffset}
        >
          <View style={{ width: bodyWidth }}>{children}</View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', height: HEADER_HEIGHT },
  headerClip: { flex: 1, overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
