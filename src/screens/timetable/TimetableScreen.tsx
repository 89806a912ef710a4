import { useState, type ReactElement } from 'react';

import { EmptyState, Screen } from '../../components';
import { useCurrentYear } from '../../hooks/useCalendar';
import { useActiveClasses } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TimetableEditor } from './TimetableEditor';
import { YearPills } from './YearPills';

export function TimetableScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const { navigate } = useAppNavigation();
  const classes = useActiveClasses();
  const currentYear = useCurrentYear();
  const [chosenYearName, setChosenYearName] = useState<string>();
  const yearName = chosenYearName ?? currentYear?.name;

  return (
    <Screen title={t('title')} subtitle={yearName} width="full" testID="timetable-screen">
      <YearPills value={yearName} onChange={setChosenYearName} />
      {classes?.length === 0 ? (
        <EmptyState
          icon="grid-outline"
          title={t('noClass.title')}
          hint={t('noClass.hint')}
          action={{ label: t('noClass.create'), onPress: () => navigate('ClassForm') }}
          secondaryAction={{ label: t('importUntis'), onPress: () => navigate('ImportTimetable') }}
        />
      ) : (
        <TimetableEditor key={yearName} yearName={yearName} />
      )}
    </Screen>
  );
}
