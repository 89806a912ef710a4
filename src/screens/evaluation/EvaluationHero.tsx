import type { ReactElement } from 'react';

import { Avatar, Hero, Stack, Text, type Figure } from '../../components';
import { countMissedDays, countMissedLessons } from '../../domain/absences';
import { formatClassName } from '../../domain/classes';
import type { Evaluation, EvaluationScope } from '../../domain/evaluation';
import { formatStudentName } from '../../domain/students';
import { formatDateRange } from '../../i18n/format';
import { useAverageSheet } from './useAverageSheet';
import { useReportFormat } from './useReportFormat';

interface EvaluationHeroProps {
  evaluation: Evaluation;
  scope: EvaluationScope;
}

export function EvaluationHero({ evaluation, scope }: EvaluationHeroProps): ReactElement {
  const format = useReportFormat();
  const { t, tAbsences } = format;
  const { showAverage, averageSheet } = useAverageSheet();
  const { student, schoolClass, range, average, absences } = evaluation;
  const className = formatClassName(schoolClass);
  const name = student && formatStudentName(student);

  const figures: Figure[] = [];
  if (scope.includes('grades')) {
    figures.push({
      label: t('columns.average'),
      value: format.formatAverage(average.value),
      testID: 'evaluation-average',
      onPress: () => showAverage(t('overallAverage'), average),
    });
  }
  if (scope.includes('absences')) {
    figures.push(
      { label: tAbsences('totals.lessons'), value: countMissedLessons(absences) },
      { label: tAbsences('totals.days'), value: countMissedDays(absences) },
    );
  }

  return (
    <Hero stripFigures={figures.length > 0 ? figures : undefined}>
      <Stack direction="row">
        {name !== null && <Avatar name={name} size={48} />}
        <Stack grow gap={2}>
          <Text headingLevel={2} variant="subheading" color="onHero">
            {name ?? className}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {student && `${className}\n`}
            {formatDateRange(format, range)}
          </Text>
        </Stack>
      </Stack>
      {averageSheet}
    </Hero>
  );
}
