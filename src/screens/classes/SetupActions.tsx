import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const ACTIONS = [
  { route: 'ImportTimetable', icon: 'grid-outline' },
  { route: 'ImportStudents', icon: 'document-text-outline' },
  { route: 'NewSchoolYear', icon: 'arrow-forward-circle-outline' },
] as const;

export function SetupActions(): ReactElement {
  const { t } = useTranslation('classes');
  const { navigate } = useAppNavigation();
  return (
    <Section title={t('setup.title')}>
      <RowGroup>
        {ACTIONS.map(({ route, icon }) => (
          <Row
            key={route}
            icon={icon}
            title={t(`setup.${route}.title`)}
            subtitle={t(`setup.${route}.hint`)}
            onPress={() => navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
