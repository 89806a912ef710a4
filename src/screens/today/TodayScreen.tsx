import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, Skeleton, Stack } from '../../components';
import { HeaderSearchButton } from '../../components/StudentSearchButton';
import { ConflictNotice } from '../../components/sync/ConflictNotice';
import { FirstDownloadProgress } from '../../components/sync/FirstDownloadProgress';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { WhileUnlocked } from '../../components/WhileUnlocked';
import { contentWidths, MULTI_COLUMN_MIN_WIDTH } from '../../config/tokens';
import type { LocalDate } from '../../domain/records';
import { useAgendaSources } from '../../hooks/useCalendar';
import { useClockValue } from '../../hooks/useClockValue';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppSelector } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { LessonParamList } from '../../navigation/routes/lessonRoutes';
import { selectFirstDownload } from '../../store/sync/selectors';
import { parseDateParam } from '../lessons/lessonParams';
import { FirstRun } from './FirstRun';
import { TodayAgenda } from './TodayAgenda';

function getTimeOfDay(now: Date): 'morning' | 'afternoon' | 'evening' {
  if (now.getHours() < 12) return 'morning';
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

export function TodayScreen({ date }: LessonParamList['Today']): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormat();
  const today = useToday();
  const timeOfDay = useClockValue(getTimeOfDay);

  return (
    <Screen
      testID="today-screen"
      title={t(`greeting.${timeOfDay}`)}
      subtitle={formatDate(today, 'long')}
      leading={<HeaderSearchButton />}
      action={<SyncBadge />}
      width="full"
    >
      <WhileUnlocked>
        <TodayContent date={parseDateParam(date)} />
      </WhileUnlocked>
    </Screen>
  );
}

function TodayContent({ date }: { date: LocalDate | undefined }): ReactElement {
  const sources = useAgendaSources();
  const isDownloading = useAppSelector(
    (state) => selectFirstDownload(state)?.hasTodayTables === false,
  );
  const hasTimetable = !!sources?.classes.some(
    ({ slots, lessons }) => slots.length + lessons.length > 0,
  );
  const hasTwoColumns = useIsWide(MULTI_COLUMN_MIN_WIDTH) && hasTimetable;

  const renderAgenda = (): ReactElement => {
    if (!sources || (isDownloading && !hasTimetable)) return <Skeleton rowCount={5} />;
    if (!hasTimetable) return <FirstRun hasClasses={sources.classes.length > 0} />;
    return <TodayAgenda sources={sources} date={date} hasTwoColumns={hasTwoColumns} />;
  };

  return (
    <Stack gap="lg" style={[styles.content, hasTwoColumns && styles.twoColumns]}>
      <FirstDownloadProgress />
      <ConflictNotice />
      {renderAgenda()}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: contentWidths.readable, alignSelf: 'center' },
  twoColumns: { maxWidth: MULTI_COLUMN_MIN_WIDTH },
});
