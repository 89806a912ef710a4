import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Box, Card, Icon, IconButton, Text, Touchable } from '../../components';
import { radii, spacing } from '../../config/tokens';
import { getBlockOrigin, type AgendaEntry } from '../../domain/calendar';
import { useClassAccent } from '../../hooks/useClassAccent';
import {
  formatLessonName,
  formatPeriodRange,
  formatTimes,
  useLessonFormat,
} from '../../hooks/useLessonFormat';
import { useAppTheme } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLessonParams } from '../lessons/lessonParams';
import { StatusBadge } from '../lessons/StatusBadge';
import { useCompleteAttendance } from '../lessons/useCompleteAttendance';
import { useLessonAttendance } from '../lessons/useLessonAttendance';

interface LessonCardProps {
  entry: AgendaEntry;
  /** Whether the date of the lesson has come, so that its attendance can be confirmed. */
  isDue: boolean;
}

export const LessonCard = memo(function LessonCard({
  entry,
  isDue,
}: LessonCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { formatPeriods, formatRoom } = useLessonFormat();
  const { navigate } = useAppNavigation();
  const theme = useAppTheme();
  const accent = useClassAccent(entry.classId);
  const completeAttendance = useCompleteAttendance(entry);
  const recordedAttendance = useLessonAttendance(entry);

  const isCancelled = entry.status === 'cancelled';
  const attendance = isCancelled ? undefined : recordedAttendance;
  const missingCount = attendance?.missingStudents.length ?? 0;
  const absentLabel = missingCount > 0 && t('attendance.absentCount', { count: missingCount });
  const lateLabel =
    !!attendance?.lateCount && t('attendance.lateCount', { count: attendance.lateCount });
  const { fill, text: color } = isCancelled ? theme.tones.neutral : accent;
  const topic = entry.primary.record?.topic;
  const name = joinDetails(formatLessonName(entry), formatPeriods(entry.periods));
  const details = joinDetails(
    formatTimes(entry),
    formatRoom(entry.room),
    getBlockOrigin(entry) === 'extra' && t('extra.badge'),
  );
  const hasQuickMark = isDue && entry.status === 'planned';

  return (
    <Card padded={false} testID="today-lesson" style={styles.card}>
      <Touchable
        aria-label={joinDetails(
          name,
          details,
          topic,
          t(`status.${entry.status}`),
          absentLabel,
          lateLabel,
        )}
        onPress={() => navigate('Lesson', getLessonParams(entry))}
        style={styles.link}
      >
        <Box style={[styles.periodTile, { backgroundColor: fill }]}>
          <Text variant="bodyStrong" style={{ color }}>
            {formatPeriodRange(entry.periods)}
          </Text>
        </Box>
        <Box style={styles.texts}>
          <Box style={styles.titleLine}>
            <Text variant="bodyStrong" style={[styles.title, isCancelled && styles.cancelled]}>
              {formatLessonName(entry)}
            </Text>
            <StatusBadge status={entry.status} />
            {absentLabel && <Badge tone="error" label={absentLabel} />}
            {lateLabel && <Badge tone="warning" label={lateLabel} />}
          </Box>
          {!!topic && (
            <Text variant="caption" numberOfLines={2}>
              {topic}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
        </Box>
        {!hasQuickMark && <Icon name="chevron-forward" size={18} />}
      </Touchable>
      {hasQuickMark && (
        <IconButton
          tinted
          icon="checkmark-done"
          label={t(missingCount > 0 ? 'attendance.quickMarkRest' : 'attendance.quickMark', {
            lesson: name,
          })}
          onPress={() => completeAttendance(missingCount)}
          style={styles.quickMark}
        />
      )}
    </Card>
  );
});

const TILE_SIZE = 48;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    outlineOffset: -3,
  },
  periodTile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.xs },
  title: { flexShrink: 1, marginRight: spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
  quickMark: { marginRight: spacing.md },
});
