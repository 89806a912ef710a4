import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Stack, Text } from '../../components';
import { createStyles } from '../../hooks/useTheme';

export function LabelledDivider({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Stack direction="row">
      <View style={styles.line} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.line} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
