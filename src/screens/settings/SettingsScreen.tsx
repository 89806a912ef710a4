import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { Row, RowGroup, Screen, Section, Text } from '../../components';
import { HeaderSearchButton } from '../../components/StudentSearchButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SchoolSection } from '../schools/SchoolSection';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { IdentityCard } from './IdentityCard';
import { SecuritySection } from './SecuritySection';
import { SyncSection } from './SyncSection';

const TEACHING_LINKS = [
  { route: 'GradeScales', icon: 'ribbon-outline' },
  { route: 'Timetable', icon: 'grid-outline' },
  { route: 'BellTimes', icon: 'alarm-outline' },
  { route: 'SchoolYear', icon: 'calendar-outline' },
  { route: 'NewSchoolYear', icon: 'arrow-forward-circle-outline' },
] as const;

const DATA_LINKS = [
  { route: 'Backup', icon: 'save-outline' },
  { route: 'RecentlyDeleted', icon: 'trash-bin-outline' },
  { route: 'Privacy', icon: 'shield-checkmark-outline' },
] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { navigate } = useAppNavigation();

  return (
    <Screen title={t('title')} leading={<HeaderSearchButton />} testID="settings-screen">
      <IdentityCard />
      <SyncSection />
      <Section title={t('teaching.title')}>
        <RowGroup>
          {TEACHING_LINKS.map(({ route, icon }) => (
            <Row
              key={route}
              icon={icon}
              title={t(`teaching.${route}`)}
              onPress={() => navigate(route)}
            />
          ))}
        </RowGroup>
      </Section>
      <SecuritySection />
      <AppearanceSection />
      <Section title={t('data.title')}>
        <RowGroup>
          {DATA_LINKS.map(({ route, icon }) => (
            <Row
              key={route}
              icon={icon}
              title={t(`data.${route}`)}
              onPress={() => navigate(route)}
            />
          ))}
        </RowGroup>
      </Section>
      <SchoolSection />
      <AccountSection />
      <Text variant="caption" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
