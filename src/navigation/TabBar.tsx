import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { BottomBar, Box } from '../components';
import { createStyles } from '../hooks/useTheme';
import { TabButtons } from './TabButtons';
import { TAB_NAMES } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const activeTab = TAB_NAMES.find((tab) => tab === state.routes[state.index]?.name) ?? 'Today';
  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <BottomBar>
        <TabButtons
          layout="bar"
          activeTab={activeTab}
          onSelect={(tab) => navigation.navigate(tab)}
        />
      </BottomBar>
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
}));
