import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, Skeleton, Stack } from '../../components';
import { StudentSearchButton } from '../../components/StudentSearchButton';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { FirstDownloadProgress } from '../../components/sync/FirstDownloadProgress';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { findUpcomingEntry, type AgendaSources } from '../../domain/calendar';
import { toLocalTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/records';
import { useAgendaSources } from '../../hooks/useCalendar';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useClockValue } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import type { LessonParamList } from '../../navigation/routes/lessonRoutes';
import { selectFirstDownload } from '../../store/sync/selectors';
import { UnexcusedAbsencesCard } from '../absences/UnexcusedAbsencesCard';
import { parseDateParam } from '../lessons/lessonParams';
import { DaySchedule } from './DaySchedule';
import { EmptyClassesNotice } from './EmptyClassesNotice';
import { FirstRun } from './FirstRun';
import { LessonHero } from './LessonHero';
import { PlanningLinks } from './PlanningLinks';

const TWO_COLUMN_MIN_WIDTH = 1100;

function getTimeOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  if (now.getHours() < 12) return 'morning';
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen({ date }: LessonParamList['Today']): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormat();
  const today = useToday();
  const timeOfDay = useClockValue(getTimeOfDay);
  const sources = useAgendaSources();
  const isDownloading = useAppSelector(
    (state) => selectFirstDownload(state)?.hasTodayTables === false,
  );
  const hasTimetable = !!sources?.classes.some(
    ({ slots, lessons }) => slots.length + lessons.length > 0,
  );
  const hasSideRail = useIsWide();
  const hasTwoColumns = useIsWide(TWO_COLUMN_MIN_WIDTH) && hasTimetable;

  const renderContent = (): ReactElement => {
    if (!sources || (isDownloading && !hasTimetable)) return <Skeleton rowCount={5} />;
    if (!hasTimetable) return <FirstRun hasClasses={sources.classes.length > 0} />;
    const hero = <UpcomingLesson sources={sources} today={today} />;
    const schedule = (
      <DaySchedule sources={sources} date={parseDateParam(date) ?? today} today={today} />
    );
    return (
      <Stack direction="row" align="flex-start" gap="xxl">
        <Stack grow gap="lg">
          {hero}
          <EmptyClassesNotice />
          {!hasTwoColumns && schedule}
          <UnexcusedAbsencesCard />
          <PlanningLinks />
        </Stack>
        {hasTwoColumns && <Stack grow>{schedule}</Stack>}
      </Stack>
    );
  };

  return (
    <Screen
      testID="today-screen"
      title={t(`greeting.${timeOfDay}`)}
      subtitle={formatDate(today, 'long')}
      leading={!hasSideRail && <StudentSearchButton />}
      action={<SyncBadge />}
      width={hasTwoColumns ? 'full' : 'readable'}
    >
      <Stack gap="lg" style={styles.content}>
        <FirstDownloadProgress />
        <ConflictNotice />
        {renderContent()}
      </Stack>
    </Screen>
  );
}

function UpcomingLesson({
  sources,
  today,
}: {
  sources: AgendaSources;
  today: LocalDate;
}): ReactElement | null {
  const time = useClockValue(toLocalTime);
  const entry = useMemo(() => findUpcomingEntry(sources, today, time), [sources, today, time]);
  return entry ? <LessonHero entry={entry} today={today} time={time} /> : null;
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 1120, alignSelf: 'center' },
});
