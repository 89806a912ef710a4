import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, ChoiceChips, Notice, Stack, Text } from '../../components';
import { spacing } from '../../config/tokens';
import { getBlockOrigin } from '../../domain/calendar';
import { lessonStatusSchema } from '../../domain/records/schedule';
import { formatTimes, useLessonFormat } from '../../hooks/useLessonFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { STATUS_APPEARANCE } from './StatusBadge';
import { useLessonStatus } from './useLessonStatus';
import type { OpenLesson } from './useOpenLesson';

interface LessonSummaryProps {
  lesson: OpenLesson;
  /** Set where the topic's own field is not on the screen. */
  showsTopic?: boolean;
}

/** When and where the lesson is, and its status. */
export const LessonSummary = memo(function LessonSummary({
  lesson,
  showsTopic,
}: LessonSummaryProps): ReactElement {
  const { entry } = lesson;
  const { t } = useTranslation('lessons');
  const { formatRoom } = useLessonFormat();
  const { setStatus, canPostpone, offerPostponement } = useLessonStatus(lesson);
  const origin = getBlockOrigin(entry);
  const isOffTimetable = origin === 'removedSlot' && entry.status === 'planned';
  const topic = entry.primary.record?.topic;

  return (
    <Card style={styles.card}>
      <Stack gap={2}>
        {showsTopic && !!topic && (
          <Text variant="bodyStrong" numberOfLines={2}>
            {topic}
          </Text>
        )}
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatTimes(entry),
            formatRoom(entry.room),
            origin === 'extra' && t('extra.badge'),
          )}
        </Text>
      </Stack>
      <ChoiceChips
        label={t('statusLabel')}
        hideLabel
        options={lessonStatusSchema.options.map((value) => ({
          value,
          label: t(`status.${value}`),
          tone: STATUS_APPEARANCE[value].tone,
        }))}
        value={entry.status}
        onChange={setStatus}
      />
      {isOffTimetable && <Notice tone="warning" message={t('offTimetable')} />}
      {canPostpone && (isOffTimetable || entry.status === 'cancelled') && (
        <Button
          compact
          variant="secondary"
          icon="arrow-redo-outline"
          label={t('postpone.confirm')}
          onPress={offerPostponement}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
