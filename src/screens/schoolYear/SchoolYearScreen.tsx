import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Screen, Skeleton } from '../../components';
import { useClassSchedules, useCurrentYear, useSchoolYear } from '../../hooks/useCalendar';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { YearPills } from '../timetable/YearPills';
import { SchoolYearEditor } from './SchoolYearEditor';

export function SchoolYearScreen(): ReactElement {
  const { t } = useTranslation('timetable');
  const { navigate } = useAppNavigation();
  const currentYear = useCurrentYear();
  const [chosenYearName, setChosenYearName] = useState<string>();
  const year = useSchoolYear(chosenYearName ?? currentYear?.name);
  const classes = useClassSchedules(year?.name);

  return (
    <Screen testID="school-year-screen" title={t('year.title')} subtitle={year?.name}>
      <YearPills value={year?.name} onChange={setChosenYearName} />
      {year && classes ? (
        <SchoolYearEditor key={year.name} year={year} classes={classes} />
      ) : (
        <Skeleton rowCount={6} />
      )}
      {!!classes?.length && (
        <RowGroup>
          <Row
            icon="arrow-forward-circle-outline"
            title={t('year.next')}
            onPress={() => navigate('NewSchoolYear')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
