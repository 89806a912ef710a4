import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentWidths, spacing, type ContentWidth } from '../config/tokens';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Turn off when a child, such as a virtualised list, scrolls by itself. */
  scroll?: boolean;
  /** Pads the content and spaces the children. */
  padded?: boolean;
  width?: ContentWidth;
}

/** The content area of a screen or of a tab within one. */
export function ScreenBody({
  children,
  scroll = true,
  padded = true,
  width = 'readable',
}: ScreenBodyProps): ReactElement {
  const style = [styles.content, padded && styles.padded, { maxWidth: contentWidths[width] }];
  if (!scroll) return <View style={[style, styles.fill]}>{children}</View>;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[style, styles.scrollContent]}
    >
      {children}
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
