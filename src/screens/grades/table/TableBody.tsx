import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../../components';
import type { GradeKey } from '../../../domain/grading/gradeChanges';
import type { GradeCell, GradeTable, GradeTableRow } from '../../../domain/grading/gradeTable';
import type { Assessment } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCellDescription, type CellDescription } from '../useCellDescription';
import { MeanCell, TableCell } from './TableCell';

interface TableBodyProps {
  table: GradeTable;
  rows: readonly GradeTableRow[];
  assessments: readonly Assessment[];
  onSelect: (key: GradeKey) => void;
}

interface StudentRowProps extends Pick<TableBodyProps, 'assessments' | 'onSelect'> {
  row: GradeTableRow;
  describeCell: (cell: GradeCell) => CellDescription;
  labels: { points: string; hasComment: string };
}

const StudentRow = memo(function StudentRow({
  row: { student, getCell },
  assessments,
  describeCell,
  labels,
  onSelect,
}: StudentRowProps): ReactElement {
  return (
    <Box role="row" style={styles.row}>
      {assessments.map((assessment) => {
        const description = describeCell(getCell(assessment));
        const details = [
          description.label,
          description.pointsText && `${labels.points} ${description.pointsText}`,
          description.hasComment && labels.hasComment,
        ].filter(Boolean);
        return (
          <TableCell
            key={assessment.id}
            {...description}
            label={`${formatStudentName(student)}, ${assessment.title}: ${details.join(', ')}`}
            assessmentId={assessment.id}
            studentId={student.id}
            onSelect={onSelect}
          />
        );
      })}
    </Box>
  );
});

/** The cells of `rows` in the columns of `assessments`, with a last row of means. */
export const TableBody = memo(function TableBody({
  table,
  rows,
  assessments,
  onSelect,
}: TableBodyProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatAverage } = useGradeFormat();
  const describeCell = useCellDescription(table.schoolClass.gradeScale);
  const labels = useMemo(
    () => ({ points: t('points'), hasComment: t('table.hasComment'), mean: t('table.mean') }),
    [t],
  );

  const renderMean = (assessment: Assessment): ReactElement => {
    const text = formatAverage(table.getMean(assessment));
    return (
      <MeanCell
        key={assessment.id}
        text={text}
        label={`${labels.mean}, ${assessment.title}: ${text}`}
      />
    );
  };

  return (
    <Box role="table" aria-label={t('table.label')}>
      {rows.map((row) => (
        <StudentRow
          key={row.student.id}
          row={row}
          assessments={assessments}
          describeCell={describeCell}
          labels={labels}
          onSelect={onSelect}
        />
      ))}
      <Box role="row" style={styles.row}>
        {assessments.map(renderMean)}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
