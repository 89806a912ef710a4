import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { contentWidths, spacing } from '../config/tokens';
import { Box } from './primitives/Box';

function Separator(): ReactElement {
  return <Box style={styles.separator} />;
}

/** A virtualised list of cards or sections, laid out like a `ScreenBody`. */
export function CardList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: contentWidths.readable,
    alignSelf: 'center',
    padding: spacing.lg,
    paddingBottom: 3 * spacing.xxl,
  },
  header: { paddingBottom: spacing.lg },
  separator: { height: spacing.lg },
});
