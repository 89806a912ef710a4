import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../../components';
import type { GradeEdit, GradeKey } from '../../../domain/grading/gradeChanges';
import type { GradeTable, GradeTableRow } from '../../../domain/grading/gradeTable';
import { groupBy } from '../../../domain/groupBy';
import type { Assessment } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { useCellDescription, type DescribeCell } from '../useCellDescription';
import { MeanCell, TableCell } from './TableCell';

interface MeanRowProps {
  table: GradeTable;
  assessments: readonly Assessment[];
}

interface TableBodyProps extends MeanRowProps {
  rows: readonly GradeTableRow[];
  pendingEdits: readonly GradeEdit[];
  onSelect: (key: GradeKey) => void;
}

interface StudentRowProps extends Pick<TableBodyProps, 'assessments' | 'onSelect'> {
  row: GradeTableRow;
  pendingEdits: readonly GradeEdit[] | undefined;
  describeCell: DescribeCell;
}

const StudentRow = memo(function StudentRow({
  row: { student, getCell },
  assessments,
  pendingEdits,
  describeCell,
  onSelect,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation('grades');
  return (
    <Box role="row" style={styles.row}>
      {assessments.map((assessment) => {
        const pendingEdit = pendingEdits
          ?.filter(({ assessmentId }) => assessmentId === assessment.id)
          .at(-1);
        const description = describeCell(getCell(assessment), pendingEdit);
        const details = [
          description.label,
          description.pointsText && `${t('points')} ${description.pointsText}`,
          description.hasComment && t('table.hasComment'),
        ].filter(Boolean);
        return (
          <TableCell
            key={assessment.id}
            {...description}
            label={`${formatStudentName(student)}, ${assessment.title}: ${details.join(', ')}`}
            assessmentId={assessment.id}
            studentId={student.id}
            isPending={pendingEdit !== undefined}
            onSelect={onSelect}
          />
        );
      })}
    </Box>
  );
});

const MeanRow = memo(function MeanRow({ table, assessments }: MeanRowProps): ReactElement {
  const { t } = useTranslation('grades');
  const { formatAverage } = useGradeFormat();
  return (
    <Box role="row" style={styles.row}>
      {assessments.map((assessment) => {
        const text = formatAverage(table.getMean(assessment));
        const label = `${t('table.mean')}, ${assessment.title}: ${text}`;
        return <MeanCell key={assessment.id} text={text} label={label} />;
      })}
    </Box>
  );
});

/** The cells of `rows` in the columns of `assessments`, and their means once all rows are given. */
export const TableBody = memo(function TableBody({
  table,
  rows,
  assessments,
  pendingEdits,
  onSelect,
}: TableBodyProps): ReactElement {
  const { t } = useTranslation('grades');
  const describeCell = useCellDescription(table.schoolClass.gradeScale);
  const editsByStudentId = groupBy(pendingEdits, (edit) => edit.studentId);

  return (
    <Box role="table" aria-label={t('table.label')}>
      {rows.map((row) => (
        <StudentRow
          key={row.student.id}
          row={row}
          assessments={assessments}
          pendingEdits={editsByStudentId.get(row.student.id)}
          describeCell={describeCell}
          onSelect={onSelect}
        />
      ))}
      {rows.length === table.students.length && <MeanRow table={table} assessments={assessments} />}
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
