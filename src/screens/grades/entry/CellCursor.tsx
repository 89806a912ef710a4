import type { ReactElement } from 'react';

import { Box, Text } from '../../../components';
import { createStyles } from '../../../hooks/useTheme';
import { MAX_FONT_SCALE } from '../table/tableMetrics';
import type { TableEditor } from './useTableEditor';

/** Outlines the selected cell, and covers it with the draft while digits are typed. */
export function CellCursor({ editor }: { editor: TableEditor }): ReactElement | null {
  const styles = useStyles();
  if (!editor.selection) return null;
  return (
    <Box
      style={[
        styles.cursor,
        editor.draft !== '' && styles.editing,
        editor.isDraftRefused && styles.refused,
      ]}
    >
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {editor.draft}
      </Text>
    </Box>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  cursor: { flex: 1, justifyContent: 'center', borderWidth: 2, borderColor: colors.primary },
  editing: { backgroundColor: colors.card },
  refused: { borderColor: tones.error.solid },
}));
