import { useState, type ReactElement } from 'react';

import { Notice, RowGroup, Section } from '../../../components';
import type { GradeTable } from '../../../domain/grading/gradeTable';
import type { Assessment, Student } from '../../../domain/records';
import { formatStudentName } from '../../../domain/students';
import { useTranslation } from '../../../i18n/useTranslation';
import { GradeDetailsSheet } from '../GradeDetailsSheet';
import { GradeRow } from '../GradeRow';
import { useCellDescription } from '../useCellDescription';

interface AssessmentResultsProps {
  table: GradeTable;
  assessment: Assessment;
}

export function AssessmentResults({ table, assessment }: AssessmentResultsProps): ReactElement {
  const { t } = useTranslation('grades');
  const describeCell = useCellDescription(table.schoolClass.gradeScale);
  const [editedStudent, setEditedStudent] = useState<Student | null>(null);
  const results = table.students
    .map((student) => ({ student, cell: table.getCell(student, assessment) }))
    .filter(({ cell }) => cell.status !== 'notEnrolled');
  const namesStillToWrite = results
    .filter(({ cell }) => cell.status === 'stillToWrite')
    .map(({ student }) => formatStudentName(student));

  return (
    <Section title={t('assessment.results')}>
      {namesStillToWrite.length > 0 && (
        <Notice
          tone="warning"
          title={t('assessment.stillToWrite')}
          message={namesStillToWrite.join(', ')}
        />
      )}
      <RowGroup>
        {results.map(({ student, cell }) => (
          <GradeRow
            key={student.id}
            title={formatStudentName(student)}
            assessment={assessment}
            cell={cell}
            description={describeCell(cell)}
            onPress={() => setEditedStudent(student)}
          />
        ))}
      </RowGroup>
      {editedStudent && (
        <GradeDetailsSheet
          table={table}
          student={editedStudent}
          assessment={assessment}
          onClose={() => setEditedStudent(null)}
        />
      )}
    </Section>
  );
}
