import isEqual from 'fast-deep-equal';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../../components';
import type { GradeKey } from '../../../domain/grading/gradeChanges';
import type { GradeCell, GradeTable } from '../../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCellDescription, type CellDescription } from '../useCellDescription';
import { MeanCell, TableCell } from './TableCell';

interface TableBodyProps {
  table: GradeTable;
  rowCount: number;
  startIndex: number;
  endIndex: number;
  onSelect: (key: GradeKey) => void;
}

interface StudentRowProps extends Pick<TableBodyProps, 'onSelect'> {
  student: Student;
  columns: { assessment: Assessment; cell: GradeCell }[];
  describeCell: (cell: GradeCell) => CellDescription;
  labels: { points: string; hasComment: string };
}

// Each save builds a new table, so rows are compared by content.
const StudentRow = memo(function StudentRow({
  student,
  columns,
  describeCell,
  labels,
  onSelect,
}: StudentRowProps): ReactElement {
  return (
    <Box role="row" style={styles.row}>
      {columns.map(({ assessment, cell }) => {
        const description = describeCell(cell);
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
}, isEqual);

/** The cells of the columns from `startIndex` up to `endIndex`, with a last row of means. */
export const TableBody = memo(function TableBody({
  table,
  rowCount,
  startIndex,
  endIndex,
  onSelect,
}: TableBodyProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatAverage } = useGradeFormat();
  const describeCell = useCellDescription(table.schoolClass.gradeScale);
  const assessments = table.assessments.slice(startIndex, endIndex);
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
      {table.students.slice(0, rowCount).map((student) => (
        <StudentRow
          key={student.id}
          student={student}
          columns={assessments.map((assessment) => ({
            assessment,
            cell: table.getCell(student, assessment),
          }))}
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
