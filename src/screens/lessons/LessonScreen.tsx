import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, EmptyState, IconButton, Pills, Screen, ScreenBody, Skeleton } from '../../components';
import { MULTI_COLUMN_MIN_WIDTH } from '../../config/tokens';
import { getBlockKey } from '../../domain/calendar';
import { useFormat } from '../../hooks/useFormat';
import { useIsWide } from '../../hooks/useIsWide';
import { formatLessonName, useLessonFormat } from '../../hooks/useLessonFormat';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { LessonParamList, LessonTab } from '../../navigation/routes/lessonRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AttendanceBar } from './attendance/AttendanceBar';
import { StudentsPanel } from './attendance/StudentsPanel';
import { LessonMenu } from './LessonMenu';
import { LessonSummary } from './LessonSummary';
import { PlanPanel } from './PlanPanel';
import { useOpenLesson, type OpenLesson } from './useOpenLesson';

export function LessonScreen({
  classId,
  date,
  period,
  tab,
}: LessonParamList['Lesson']): ReactElement {
  const { t } = useTranslation('lessons');
  const { navigate } = useAppNavigation();
  const lesson = useOpenLesson(classId, date, Number(period));

  if (lesson)
    return <LessonView key={getBlockKey(lesson.entry)} lesson={lesson} requestedTab={tab} />;
  return (
    <Screen title={t('title')}>
      {lesson === undefined ? (
        <Skeleton rowCount={8} />
      ) : (
        <EmptyState
          icon="calendar-clear-outline"
          title={t('missing.title')}
          hint={t('missing.hint')}
          action={{ label: t('missing.action'), onPress: () => navigate('Today', { date }) }}
        />
      )}
    </Screen>
  );
}

interface LessonViewProps {
  lesson: OpenLesson;
  requestedTab: LessonTab | undefined;
}

function LessonView({ lesson, requestedTab }: LessonViewProps): ReactElement {
  const { entry } = lesson;
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormat();
  const { formatPeriods } = useLessonFormat();
  const { setParams } = useAppNavigation();
  const today = useToday();
  const hasTwoColumns = useIsWide(MULTI_COLUMN_MIN_WIDTH);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const tabs: LessonTab[] = hasTwoColumns ? ['attendance', 'oral'] : ['attendance', 'oral', 'plan'];
  const preferredTab = requestedTab ?? (entry.date > today ? 'plan' : 'attendance');
  const tab = tabs.includes(preferredTab) ? preferredTab : 'attendance';
  const pills = (
    <Pills
      label={t('tabs.label')}
      options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
      value={tab}
      onChange={(value) => setParams({ tab: value })}
      padded={!hasTwoColumns}
    />
  );

  return (
    <Screen
      testID="lesson-screen"
      title={formatLessonName(entry)}
      subtitle={joinDetails(formatDate(entry.date, 'long'), formatPeriods(entry.periods))}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('menu.title')}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      toolbar={!hasTwoColumns && pills}
      scroll={false}
      padded={false}
      width={hasTwoColumns ? 'full' : 'readable'}
    >
      <Box style={styles.columns}>
        {tab !== 'plan' && (
          <Box style={styles.column}>
            <ScreenBody>
              {hasTwoColumns && pills}
              {!hasTwoColumns && tab === 'attendance' && (
                <LessonSummary lesson={lesson} showsTopic />
              )}
              <StudentsPanel lesson={lesson} mode={tab} />
            </ScreenBody>
            {tab === 'attendance' && <AttendanceBar entry={entry} />}
          </Box>
        )}
        {(hasTwoColumns || tab === 'plan') && (
          <ScreenBody>
            <LessonSummary lesson={lesson} />
            <PlanPanel lesson={lesson} />
          </ScreenBody>
        )}
      </Box>
      {isMenuOpen && <LessonMenu lesson={lesson} tab={tab} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
