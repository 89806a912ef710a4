import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Box, Card, Icon, Text, Touchable } from '../../components';
import { sizes, spacing } from '../../config/tokens';
import { getBlockOrigin, type AgendaEntry } from '../../domain/calendar';
import { useClassAccent } from '../../hooks/useClassAccent';
import { useFormat } from '../../hooks/useFormat';
import { formatLessonName, useLessonFormat } from '../../hooks/useLessonFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLessonParams } from './lessonParams';
import { StatusBadge } from './StatusBadge';
import { TopicField } from './TopicField';

interface TopicCardProps {
  entry: AgendaEntry;
  /** What tells the lesson from its neighbours in the list. */
  heading: 'class' | 'date';
}

/** A lesson in a planning list, with its topic editable in place. */
export const TopicCard = memo(function TopicCard({ entry, heading }: TopicCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormat();
  const { formatPeriods } = useLessonFormat();
  const { push } = useAppNavigation();
  const accent = useClassAccent(entry.classId);

  const name = formatLessonName(entry);
  const date = formatDate(entry.date, 'weekdayDayMonth');
  const details = joinDetails(
    formatPeriods(entry.periods),
    getBlockOrigin(entry) === 'extra' && t('extra.badge'),
  );
  const lesson = joinDetails(name, date, details);

  return (
    <Card style={[styles.card, { borderLeftColor: accent.text }]}>
      <Touchable
        aria-label={joinDetails(lesson, t(`status.${entry.status}`))}
        onPress={() => push('Lesson', getLessonParams(entry, 'plan'))}
        style={styles.link}
      >
        <Box style={styles.summary}>
          <Box style={styles.texts}>
            <Text variant="bodyStrong">{heading === 'class' ? name : date}</Text>
            <Text variant="label" color="textSecondary">
              {details}
            </Text>
          </Box>
          {entry.status !== 'planned' && <StatusBadge status={entry.status} />}
        </Box>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
      <TopicField
        label={t('plan.topicOf', { lesson })}
        hideLabel
        placeholder={t('plan.topic')}
        lesson={entry.primary}
        style={styles.input}
      />
    </Card>
  );
}, hasEqualProps);

/** Saving one topic rebuilds every entry of the list, while the records behind the others stay. */
function hasEqualProps(a: TopicCardProps, b: TopicCardProps): boolean {
  const listInputs = ({ entry, heading }: TopicCardProps): unknown[] => [
    heading,
    entry.schoolClass,
    entry.date,
    entry.status,
    entry.primary.slot,
    entry.primary.record,
    ...entry.periods,
  ];
  return shallowEqual(listInputs(a), listInputs(b));
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.xs, borderLeftWidth: 4 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
  input: { paddingHorizontal: spacing.md },
});
