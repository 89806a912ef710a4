import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box, RowGroup, Section } from '../../components';
import { ConflictEntries } from '../../components/sync/ConflictEntries';
import { spacing } from '../../config/tokens';
import type { Assessment } from '../../domain/records';
import { hasLosingValues } from '../../domain/records/conflicts';
import { useFormat } from '../../hooks/useFormat';
import { useGradeFormat } from '../../hooks/useGradeFormat';
import { joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/useTranslation';
import { GradeDetailsSheet } from '../grades/GradeDetailsSheet';
import { GradeRow } from '../grades/GradeRow';
import { useCellDescription } from '../grades/useCellDescription';
import { useRecentItems } from './useRecentItems';
import type { StudentProgress } from './useStudentProgress';

const RECENT_GRADE_COUNT = 5;

/** The student's grades and the exams still to write, newest first. */
export function GradesSection({
  student,
  table,
}: Pick<StudentProgress, 'student' | 'table'>): ReactElement | null {
  const { t } = useTranslation(['students', 'grades']);
  const { formatDate } = useFormat();
  const { formatDecimal } = useGradeFormat();
  const describeCell = useCellDescription(table.schoolClass.gradeScale);
  const [editedAssessment, setEditedAssessment] = useState<Assessment | null>(null);
  const results = table.assessments
    .map((assessment) => ({ assessment, cell: table.getCell(student, assessment) }))
    .filter(({ cell }) => cell.grade || cell.status === 'stillToWrite')
    .reverse();
  const { visibleItems, showAllAction } = useRecentItems(
    results,
    RECENT_GRADE_COUNT,
    ({ cell }) => cell.status !== 'graded' || hasLosingValues(cell.grade),
  );
  if (results.length === 0 && !editedAssessment) return null;

  const formatDetails = ({ type, date, weight }: Assessment): string =>
    joinDetails(
      t(`grades:types.${type}`),
      formatDate(date, 'dayMonth'),
      `×${formatDecimal(weight)}`,
    );

  return (
    <Section title={t('grades')} action={showAllAction}>
      <RowGroup>
        {visibleItems.map(({ assessment, cell }) => (
          <Box key={assessment.id}>
            <GradeRow
              title={assessment.title}
              subtitle={formatDetails(assessment)}
              assessment={assessment}
              cell={cell}
              description={describeCell(cell)}
              onPress={() => setEditedAssessment(assessment)}
            />
            {hasLosingValues(cell.grade) && (
              <Box style={styles.conflicts}>
                <ConflictEntries table="grades" record={cell.grade} />
              </Box>
            )}
          </Box>
        ))}
      </RowGroup>
      {editedAssessment && (
        <GradeDetailsSheet
          table={table}
          student={student}
          assessment={editedAssessment}
          onClose={() => setEditedAssessment(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  conflicts: { padding: spacing.sm },
});
