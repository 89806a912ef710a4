import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentWidths, spacing, type ContentWidth } from '../config/tokens';
import { Box } from './primitives/Box';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Turn off when a child, such as a virtualised list, scrolls by itself. */
  scroll?: boolean;
  /** Pads the content and spaces the children. */
  padded?: boolean;
  width?: ContentWidth;
}

/** Scrolls `view` to the top. The platforms do this by themselves only for a focused text input. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The content area of a screen or of a tab within one. */
export function ScreenBody({
  children,
  scroll = true,
  padded = true,
  width = 'readable',
}: ScreenBodyProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const contentView = useRef<View>(null);
  const scrollToView = useCallback((view: View): void => {
    if (!contentView.current) return;
    view.measureLayout(contentView.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: y - spacing.sm }),
    );
  }, []);

  const style = [styles.content, padded && styles.padded, { maxWidth: contentWidths[width] }];
  if (!scroll) return <Box style={[style, styles.fill]}>{children}</Box>;
  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={contentView as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      // On iOS, a tap outside does not close the keyboard of the rich text editor.
      keyboardDismissMode="interactive"
      style={styles.fill}
      contentContainerStyle={[style, styles.scrollContent]}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </ScrollView>
  );
}

const SNACKBAR_CLEARANCE = 72;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { width: '100%', alignSelf: 'center' },
  padded: { padding: spacing.lg, gap: spacing.lg },
  scrollContent: { flexGrow: 1, paddingBottom: SNACKBAR_CLEARANCE },
});
