import { useMemo, type ReactElement } from 'react';

import { IconButton, Notice, Screen, Section, Skeleton, Stack } from '../../components';
import { MULTI_COLUMN_MIN_WIDTH } from '../../config/tokens';
import { getAgendaWeek, getBlockKey, type AgendaDay } from '../../domain/calendar';
import { getMonday } from '../../domain/dates';
import { useAgendaSources } from '../../hooks/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsWide } from '../../hooks/useIsWide';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { LessonParamList } from '../../navigation/routes/lessonRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AddExtraLessonButton } from './AddExtraLessonButton';
import { parseDateParam } from './lessonParams';
import { TopicCard } from './TopicCard';
import { WeekNavigator } from './WeekNavigator';

/** The days that fit a phone. The others follow after the first paint. */
const FIRST_SCREEN_DAY_COUNT = 2;

/** The lessons of all classes in one week, for planning their topics. */
export function WeekScreen(params: LessonParamList['Week']): ReactElement {
  const { t } = useTranslation('lessons');
  const { setParams } = useAppNavigation();
  const hasDayColumns = useIsWide(MULTI_COLUMN_MIN_WIDTH);
  const dayCount = useHasPainted() || hasDayColumns ? Infinity : FIRST_SCREEN_DAY_COUNT;
  const sources = useAgendaSources();
  const today = useToday();
  const date = parseDateParam(params.date) ?? today;
  const week = useMemo(() => sources && getAgendaWeek(sources, date), [sources, date]);

  return (
    <Screen
      testID="week-screen"
      title={t('week.title')}
      width={hasDayColumns ? 'full' : 'readable'}
      action={
        getMonday(date) !== getMonday(today) && (
          <IconButton
            icon="today-outline"
            label={t('week.current')}
            onPress={() => setParams({ date: undefined })}
          />
        )
      }
    >
      {week ? (
        <>
          <WeekNavigator
            year={week.year}
            date={date}
            onChange={(value) => setParams({ date: value })}
          />
          <Stack direction={hasDayColumns ? 'row' : 'column'} align="stretch">
            {week.days.slice(0, dayCount).map((day) => (
              <Stack key={day.date} grow={hasDayColumns}>
                <DayColumn day={day} isToday={day.date === today} />
              </Stack>
            ))}
          </Stack>
          <AddExtraLessonButton date={date} />
        </>
      ) : (
        <Skeleton rowCount={6} />
      )}
    </Screen>
  );
}

function DayColumn({ day, isToday }: { day: AgendaDay; isToday: boolean }): ReactElement {
  const { date, entries, holiday } = day;
  const { t } = useTranslation(['lessons', 'today']);
  const { formatDate } = useFormat();
  return (
    <Section
      title={joinDetails(formatDate(date, 'weekdayDayMonth'), isToday && t('today:days.today'))}
    >
      {holiday && <Notice tone="warning" icon="sunny-outline" message={holiday.name} />}
      {!holiday && entries.length === 0 && (
        <Notice tone="neutral" icon="cafe-outline" message={t('week.noLessons')} />
      )}
      {entries.map((entry) => (
        <TopicCard key={getBlockKey(entry)} entry={entry} heading="class" />
      ))}
    </Section>
  );
}
