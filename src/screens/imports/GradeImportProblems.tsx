import type { ReactElement } from 'react';

import { Card, PagedRows, Picker, Row, Section } from '../../components';
import type { ClassListEntry } from '../../domain/imports/classList';
import {
  matchStudents,
  type GradeRecords,
  type RejectedCell,
  type StudentMatch,
} from '../../domain/imports/gradeImport';
import { formatStudentName } from '../../domain/students';
import { useTranslation } from '../../i18n/useTranslation';

interface RejectedCellsProps {
  cells: readonly RejectedCell[];
  skippedRows: readonly ClassListEntry[];
}

/** Lists every cell and row of the sheet that the import does not take. */
export function RejectedCells({ cells, skippedRows }: RejectedCellsProps): ReactElement | null {
  const { t } = useTranslation('imports');
  const problems = [
    ...cells.map(({ row, column, text, reason }) => ({
      title: `${formatStudentName(row)}, ${column.title}: ${text}`,
      subtitle: t(`grades.rejected.${reason}`),
    })),
    ...skippedRows.map((row) => ({
      title: t('grades.row', { rowNumber: row.rowIndex + 1, name: formatStudentName(row) }),
      subtitle: t(`exclusions.${row.exclusionReason ?? 'noName'}`),
    })),
  ];
  if (problems.length === 0) return null;
  return (
    <Section title={t('leftOut')}>
      <PagedRows
        initialRowCount={60}
        items={problems}
        renderItem={(problem, index) => (
          <Row key={index} icon="alert-circle-outline" tone="warning" {...problem} />
        )}
      />
    </Section>
  );
}

interface UnmatchedStudentsProps {
  rows: readonly ClassListEntry[];
  records: GradeRecords;
  matches: readonly StudentMatch[];
  onChange: (matches: StudentMatch[]) => void;
}

/** Lets the user assign the rows whose name matches no student of the class, or several. */
export function UnmatchedStudents({
  rows,
  records,
  matches,
  onChange,
}: UnmatchedStudentsProps): ReactElement | null {
  const { t } = useTranslation('imports');
  const matchesByName = matchStudents(rows, records);
  const options = [
    { value: 'new', label: t('grades.addStudent') },
    ...records.students.map((student) => ({
      value: student.id,
      label: formatStudentName(student),
      subtitle: student.notes,
    })),
  ];

  const assignRow = (rowIndex: number, value: string): void => {
    const assignedMatch: StudentMatch = value === 'new' ? value : { id: value };
    onChange(matches.map((match, index) => (index === rowIndex ? assignedMatch : match)));
  };

  const pickers = rows.flatMap((row, index) => {
    if (typeof matchesByName[index] === 'object') return [];
    const match = matches[index];
    return (
      <Picker
        key={row.rowIndex}
        label={t('grades.row', { rowNumber: row.rowIndex + 1, name: formatStudentName(row) })}
        options={options}
        value={typeof match === 'object' ? match.id : match}
        onChange={(value) => assignRow(index, value)}
      />
    );
  });
  if (pickers.length === 0) return null;
  return (
    <Section title={t('grades.unmatched')}>
      <Card>{pickers}</Card>
    </Section>
  );
}
