import type { ReactElement } from 'react';

import { Box, Stack, Text } from '../../components';
import { createStyles } from '../../hooks/useTheme';

export function LabelledDivider({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack direction="row">
      <Box style={styles.line} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Box style={styles.line} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
