import type { ReactElement } from 'react';

import { Box, Icon, Text, Touchable } from '../components';
import { radii, sizes, spacing } from '../config/tokens';
import { createStyles } from '../hooks/useTheme';
import { useTranslation } from '../i18n/useTranslation';
import { TAB_NAMES, getTabIcon, type TabName } from './tabs';

interface TabButtonsProps {
  activeTab: TabName;
  onSelect: (tab: TabName) => void;
  layout: 'bar' | 'rail';
}

export function TabButtons({ activeTab, onSelect, layout }: TabButtonsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRail = layout === 'rail';
  return (
    <Box role="tablist" aria-label={t('tabs.label')} style={styles[layout]}>
      {TAB_NAMES.map((tab) => {
        const isActive = tab === activeTab;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            style={[
              styles.tab,
              isRail ? styles.railTab : styles.barTab,
              isRail && isActive && styles.activeRailTab,
            ]}
          >
            <Icon name={getTabIcon(tab, isActive)} size={24} color={color} />
            <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`tabs.${tab}`)}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { flexDirection: 'row', minHeight: sizes.tabBar },
  rail: { gap: spacing.xs },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -3 },
  barTab: { flex: 1 },
  railTab: { minHeight: 68, gap: spacing.xs, borderRadius: radii.card },
  activeRailTab: { backgroundColor: colors.tint },
}));
