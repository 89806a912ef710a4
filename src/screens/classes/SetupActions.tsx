import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { useActiveClasses } from '../../hooks/useRecords';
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
  const hasNoClasses = useActiveClasses()?.length === 0;
  const actions = ACTIONS.filter(({ route }) => !(hasNoClasses && route === 'NewSchoolYear'));
  return (
    <Section title={t('setup.title')}>
      <RowGroup>
        {actions.map(({ route, icon }) => (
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
