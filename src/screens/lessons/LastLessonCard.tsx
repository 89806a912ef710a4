import type { ReactElement } from 'react';

import { Card, Section, Stack, Text } from '../../components';
import { getPlan, type LessonBlock } from '../../domain/calendar';
import { formatStudentName } from '../../domain/students';
import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getLessonParams } from './lessonParams';
import { useLessonAttendance } from './useLessonAttendance';

/** The topic and homework of the previous lesson, and who missed it. */
export function LastLessonCard({ block }: { block: LessonBlock }): ReactElement {
  const { t } = useTranslation('lessons');
  const { formatDate } = useFormat();
  const { push } = useAppNavigation();
  const { topic, homework } = getPlan(block.primary.record);
  const names = useLessonAttendance(block)?.missingStudents.map(formatStudentName).join(', ');

  return (
    <Section
      testID="lesson-last"
      title={t('last.title', { date: formatDate(block.date, 'weekdayDayMonth') })}
      action={{
        label: t('last.open'),
        onPress: () => push('Lesson', getLessonParams(block, 'plan')),
      }}
    >
      <Card stripe="primary">
        <Stack gap="xs">
          <Text variant={topic ? 'bodyStrong' : 'caption'} color={topic ? 'text' : 'textSecondary'}>
            {topic || t('last.noTopic')}
          </Text>
          {!!homework && <Text variant="caption">{t('last.homework', { homework })}</Text>}
          {!!names && (
            <Text variant="caption" color="warning">
              {t('last.missedBy', { names })}
            </Text>
          )}
        </Stack>
      </Card>
    </Section>
  );
}
