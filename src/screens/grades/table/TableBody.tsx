import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GradeKey } from '../../../domain/grading/gradeChanges';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useGradeFormat } from '../../../hooks/useGradeFormat';
import { useCellDescription } from '../useCellDescription';
import { MeanCell, TableCell } from './TableCell';

interface TableBodyProps {
  table: GradeTable;
  rowCount: number;
  startIndex: number;
  endIndex: number;
  onSelect: (key: GradeKey) => void;
}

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
  const labels = { points: t('points'), hasComment: t('table.hasComment'), mean: t('table.mean') };

  const renderCell = (student: Student, assessment: Assessment): ReactElement => {
    const description = describeCell(table.getCell(student, assessment));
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
  };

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
    <View role="table" aria-label={t('table.label')}>
      {table.students.slice(0, rowCount).map((student) => (
        <View key={student.id} role="row" style={styles.row}>
          {assessments.map((assessment) => renderCell(student, assessment))}
        </View>
      ))}
      <View role="row" style={styles.row}>
        {assessments.map(renderMean)}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
