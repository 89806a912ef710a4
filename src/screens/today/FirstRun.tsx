import type { ReactElement } from 'react';

import { EmptyState, Row, RowGroup, Section } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Leads from an empty account to a timetable, by hand or from the school's files. */
export function FirstRun({ hasClasses }: { hasClasses: boolean }): ReactElement {
  const { t } = useTranslation('today');
  const { navigate } = useAppNavigation();
  const createClass = { label: t('setup.createClass'), onPress: () => navigate('ClassForm') };
  const buildTimetable = { label: t('setup.buildTimetable'), onPress: () => navigate('Timetable') };

  return (
    <>
      <EmptyState
        icon="calendar-outline"
        title={t('setup.title')}
        hint={t(hasClasses ? 'setup.hintWithClasses' : 'setup.hint')}
        action={hasClasses ? buildTimetable : createClass}
        secondaryAction={hasClasses ? createClass : undefined}
      />
      <Section title={t('setup.fromFiles')}>
        <RowGroup>
          <Row
            icon="grid-outline"
            title={t('setup.importTimetable')}
            subtitle={t('setup.importTimetableHint')}
            onPress={() => navigate('ImportTimetable')}
          />
          <Row
            icon="document-text-outline"
            title={t('setup.importStudents')}
            subtitle={t('setup.importStudentsHint')}
            onPress={() => navigate('ImportStudents')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
