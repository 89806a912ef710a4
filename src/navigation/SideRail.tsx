import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box, Logo } from '../components';
import { StudentSearchButton } from '../components/StudentSearchButton';
import { sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { TabButtons } from './TabButtons';
import { useActiveTab } from './useActiveTab';
import { useAppNavigation } from './useAppNavigation';

export function SideRail(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const activeTab = useActiveTab();
  const { navigate } = useAppNavigation();
  return (
    <Box
      role="navigation"
      style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Box style={styles.logo}>
          <Logo size={44} />
        </Box>
        <TabButtons layout="rail" activeTab={activeTab} onSelect={(tab) => navigate(tab)} />
        <Box style={styles.search}>
          <StudentSearchButton />
        </Box>
      </ScrollView>
    </Box>
  );
}

const BORDER_WIDTH = 1;

const useStyles = createStyles(({ colors }) => ({
  rail: {
    backgroundColor: colors.surface,
    borderRightWidth: BORDER_WIDTH,
    borderRightColor: colors.border,
  },
  content: { width: sizes.sideRail - BORDER_WIDTH, padding: spacing.sm },
  search: {
    alignItems: 'center',
    marginTop: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  logo: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xxl },
}));
