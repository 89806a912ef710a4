import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../components';
import type { RowProps } from '../../components/Row';
import type { GradeCell } from '../../domain/grading/gradeTable';
import type { Assessment } from '../../domain/records';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import type { CellDescription } from './useCellDescription';

interface GradeRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'onPress'> {
  assessment: Assessment;
  cell: GradeCell;
  description: CellDescription;
}

const TEXT_COLORS = {
  normal: 'text',
  failing: 'error',
  warning: 'warning',
  muted: 'textSecondary',
} as const;

/** One grade in a list, with its points and its comment. */
export function GradeRow({
  assessment,
  cell,
  description,
  subtitle,
  ...row
}: GradeRowProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatDecimal } = useGradeFormat();
  const { appearance, label, pointsText } = description;
  const points =
    pointsText &&
    t('pointsOf', { points: pointsText, maxPoints: formatDecimal(assessment.maxPoints ?? 0) });
  return (
    <Row
      {...row}
      dense
      subtitle={joinDetails(subtitle, points, cell.grade?.comment)}
      trailing={
        <Text
          variant={cell.status === 'graded' ? 'bodyStrong' : 'label'}
          color={cell.status === 'empty' ? 'textSecondary' : TEXT_COLORS[appearance]}
          align="right"
          style={styles.value}
        >
          {label}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '40%' },
});
