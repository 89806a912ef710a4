import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Button, Hero, Icon, Text, Touchable, type Action } from '../../components';
import { radii, spacing } from '../../config/tokens';
import { parseMinutes, type AgendaEntry } from '../../domain/calendar';
import type { LocalDate } from '../../domain/records';
import { useFormat } from '../../hooks/useFormat';
import { formatLessonName, formatPeriodRange } from '../../hooks/useLessonFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLessonParams } from '../lessons/lessonParams';
import { useCompleteAttendance } from '../lessons/useCompleteAttendance';
import { useLessonAttendance } from '../lessons/useLessonAttendance';

interface LessonHeroProps {
  entry: AgendaEntry;
  today: LocalDate;
  /** The current time as "HH:MM". */
  time: string;
}

const COUNTDOWN_MINUTES = 60;
/** A longer room name gets a line of its own, because it would break inside the strip of figures. */
const MAX_ROOM_FIGURE_LENGTH = 6;

function formatCountdown(t: TFunction<'today'>, entry: AgendaEntry, time: string): string {
  const minutesToStart = parseMinutes(entry.startTime) - parseMinutes(time);
  if (minutesToStart > COUNTDOWN_MINUTES) return t('hero.laterToday', { time: entry.startTime });
  if (minutesToStart > 0) return t('hero.soon', { count: minutesToStart });
  return t('hero.now', { count: parseMinutes(entry.endTime) - parseMinutes(time) });
}

/** The lesson in progress, or the next one. */
export function LessonHero({ entry, today, time }: LessonHeroProps): ReactElement {
  const { t } = useTranslation(['today', 'lessons']);
  const { formatDate } = useFormat();
  const { navigate } = useAppNavigation();
  const attendance = useLessonAttendance(entry);
  const completeAttendance = useCompleteAttendance(entry);

  const isToday = entry.date === today;
  const hasRoomFigure = entry.room.length <= MAX_ROOM_FIGURE_LENGTH;
  const studentCount = attendance?.roster.length;
  const missingCount = attendance?.missingStudents.length ?? 0;
  const openLesson = (): void => navigate('Lesson', getLessonParams(entry));
  const action: Action =
    isToday && entry.status === 'planned' && studentCount !== 0
      ? {
          icon: 'checkmark-done',
          label: t(`lessons:attendance.${missingCount > 0 ? 'markRestPresent' : 'markAllPresent'}`),
          onPress: () => completeAttendance(missingCount),
        }
      : {
          icon: isToday ? 'book-outline' : 'create-outline',
          label: t(isToday ? 'hero.open' : 'hero.plan'),
          onPress: openLesson,
        };
  const studentsFigure =
    studentCount && (entry.status === 'held' || missingCount > 0)
      ? { label: t('hero.present'), value: `${studentCount - missingCount}/${studentCount}` }
      : { label: t('hero.students'), value: studentCount ?? '–' };

  return (
    <Hero
      testID="today-hero"
      figures={[
        { label: t('hero.start'), value: entry.startTime },
        { label: t('hero.period'), value: formatPeriodRange(entry.periods) },
        ...(hasRoomFigure ? [{ label: t('hero.room'), value: entry.room || '–' }] : []),
        studentsFigure,
      ]}
      footer={<Button variant="onHero" {...action} />}
    >
      <Touchable onPress={openLesson} style={styles.link}>
        <Box style={styles.texts}>
          <Text variant="label" color="onHeroSecondary" style={styles.overline}>
            {isToday
              ? formatCountdown(t, entry, time)
              : t('hero.laterDay', { date: formatDate(entry.date, 'weekdayDayMonth') })}
          </Text>
          <Text variant="title" color="onHero">
            {formatLessonName(entry)}
          </Text>
          <Text color="onHeroSecondary" numberOfLines={2}>
            {entry.primary.record?.topic || t('lessons:noTopic')}
          </Text>
          {!hasRoomFigure && (
            <Text variant="captionStrong" color="onHero">
              {entry.room}
            </Text>
          )}
        </Box>
        <Icon name="chevron-forward-circle" size={32} color="onHeroSecondary" />
      </Touchable>
    </Hero>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderRadius: radii.small },
  texts: { flex: 1, gap: 2 },
  overline: { letterSpacing: 0.8, textTransform: 'uppercase' },
});
