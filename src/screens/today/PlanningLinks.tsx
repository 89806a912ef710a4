import { memo, type ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { useCurrentYear } from '../../hooks/useCalendar';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export const PlanningLinks = memo(function PlanningLinks(): ReactElement {
  const { t } = useTranslation(['today', 'lessons', 'timetable']);
  const { navigate } = useAppNavigation();
  const year = useCurrentYear();
  return (
    <Section title={t('planning')}>
      <RowGroup>
        <Row
          icon="calendar-number-outline"
          title={t('lessons:week.title')}
          subtitle={t('weekHint')}
          onPress={() => navigate('Week')}
        />
        <Row
          icon="grid-outline"
          title={t('timetable:title')}
          subtitle={t('timetableHint')}
          onPress={() => navigate('Timetable')}
        />
        <Row
          icon="sunny-outline"
          title={t('timetable:year.link')}
          subtitle={year?.holidays.length === 0 ? t('holidaysHint') : year?.name}
          onPress={() => navigate('SchoolYear')}
        />
      </RowGroup>
    </Section>
  );
});
