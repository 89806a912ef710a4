import { memo, useMemo, type ReactElement } from 'react';

import { Notice, Row, RowGroup, Section, Stack } from '../../components';
import {
  getAgendaWeek,
  getBlockKey,
  getYearRange,
  type AgendaSources,
} from '../../domain/calendar';
import { isInRange } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsWide } from '../../hooks/useIsWide';
import { formatDateRange } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AddExtraLessonButton } from '../lessons/AddExtraLessonButton';
import { WeekNavigator } from '../lessons/WeekNavigator';
import { DayPills } from './DayPills';
import { LessonCard } from './LessonCard';

interface DayScheduleProps {
  sources: AgendaSources;
  date: LocalDate;
  today: LocalDate;
}

/** The cards that fit a phone. The others follow after the first paint. */
const FIRST_SCREEN_CARD_COUNT = 3;

/** The day picker, and the lessons of the chosen day. */
export const DaySchedule = memo(function DaySchedule({
  sources,
  date,
  today,
}: DayScheduleProps): ReactElement {
  const { t } = useTranslation(['today', 'timetable']);
  const format = useFormat();
  const { navigate, setParams } = useAppNavigation();
  const { year, days } = useMemo(() => getAgendaWeek(sources, date, date), [sources, date]);
  const { entries = [], holiday } = days.find((day) => day.date === date) ?? {};
  const isWide = useIsWide();
  const cardCount = useHasPainted() || isWide ? Infinity : FIRST_SCREEN_CARD_COUNT;
  // Today is stored as no date, so that the screen follows the clock past midnight.
  const selectDate = (value: LocalDate): void =>
    setParams({ date: value === today ? undefined : value });

  return (
    <Stack>
      <Stack gap="xs">
        <WeekNavigator year={year} date={date} onChange={selectDate} />
        <DayPills days={days} selectedDate={date} today={today} onSelect={selectDate} />
      </Stack>
      <Section
        testID="today-lessons"
        title={format.formatDate(date, 'long')}
        action={
          date !== today && { label: t('days.backToToday'), onPress: () => selectDate(today) }
        }
      >
        {entries.slice(0, cardCount).map((entry) => (
          <LessonCard key={getBlockKey(entry)} entry={entry} isDue={date <= today} />
        ))}
        {entries.length === 0 && (
          <RowGroup>
            {holiday ? (
              <Row
                icon="sunny-outline"
                tone="warning"
                title={holiday.name}
                subtitle={formatDateRange(format, holiday)}
              />
            ) : (
              <Row icon="cafe-outline" tone="neutral" title={t('noLessons')} />
            )}
          </RowGroup>
        )}
      </Section>
      {isInRange(date, getYearRange(year)) ? (
        <AddExtraLessonButton date={date} />
      ) : (
        <Notice
          message={t('outsideYear', { year: year.name })}
          action={{ label: t('timetable:year.link'), onPress: () => navigate('SchoolYear') }}
        />
      )}
    </Stack>
  );
});
