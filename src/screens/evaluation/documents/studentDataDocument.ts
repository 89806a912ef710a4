import { getAbsenceStatus, listAbsenceEntries } from '../../../domain/absences';
import { resolveGradeValue } from '../../../domain/grading/entries';
import type { Assessment, Grade, Student, Table, TableRecord } from '../../../domain/records';
import type { ReportCell, ReportDocument } from '../../../domain/reports/document';
import { formatStudentName } from '../../../domain/students';
import { compareText } from '../../../domain/text';
import { formatEntryDetails } from '../../../i18n/absenceFormat';
import { joinDetails } from '../../../i18n/format';
import type { StudentData } from '../../../store/studentData';
import { buildDocument, type DocumentSubject } from './evaluationDocuments';
import type { ReportFormat } from './reportFormat';

interface Context extends ReportFormat, DocumentSubject {
  student: Student;
  assessmentsById: ReadonlyMap<string, Assessment>;
}

/** Empty parts are left out. */
type TextParts = (string | false | null | undefined)[];

function describeGrade(context: Context, grade: Grade): TextParts {
  const { t, tGrades, formatDecimal } = context;
  const assessment = context.assessmentsById.get(grade.assessmentId);
  const scale = grade.scale ?? context.schoolClass.gradeScale;
  const value = (assessment && resolveGradeValue(grade, assessment, scale)) ?? grade.value;
  return [
    assessment?.title,
    assessment && tGrades(`types.${assessment.type}`),
    assessment && tGrades('assessment.weightValue', { weight: formatDecimal(assessment.weight) }),
    `${t('columns.grade')} ${context.formatGrade(value, scale)}`,
    typeof grade.points === 'number' &&
      t('studentData.points', { points: formatDecimal(grade.points) }),
    grade.comment,
  ];
}

function describeRecord(context: Context, { table, record }: TableRecord): TextParts {
  const { t, tAbsences, formatDate } = context;
  switch (table) {
    case 'students':
      return [
        formatStudentName(record),
        record.joinedOn && t('studentData.joinedOn', { date: formatDate(record.joinedOn) }),
        record.leftOn && t('studentData.leftOn', { date: formatDate(record.leftOn) }),
        record.notes,
      ];
    case 'grades':
      return describeGrade(context, record);
    case 'reportGrades':
      return [
        t(`reportGrade${record.term}`),
        context.formatGrade(record.value, record.scale ?? context.schoolClass.gradeScale),
      ];
    case 'absences':
      return listAbsenceEntries([record]).flatMap((entry) => [
        tAbsences(`status.${getAbsenceStatus(entry)}`),
        formatEntryDetails(tAbsences, entry),
      ]);
    case 'notes':
      return [record.text];
    case 'seatingPlans':
      return [
        record.name,
        ...record.seats
          .filter((seat) => seat.studentId === context.student.id)
          .map(({ row, col }) => t('studentData.seat', { row: row + 1, column: col + 1 })),
      ];
    default:
      return [];
  }
}

function getRecordDate({ assessmentsById }: Context, { table, record }: TableRecord): string {
  if (table === 'grades') return assessmentsById.get(record.assessmentId)?.date ?? '';
  return 'date' in record ? record.date : '';
}

function buildRow(context: Context, item: TableRecord, isSuperseded: boolean): ReportCell[] {
  const { t } = context;
  const { conflicts = [], updatedAt, deletedAt } = item.record;
  const date = getRecordDate(context, item);
  const conflictingValues = conflicts
    .filter(({ field, value }) => field !== 'deletedAt' && typeof value !== 'object')
    .map(({ value }) => t('studentData.conflictingValue', { value: String(value) }));
  const currentState = deletedAt ? 'deleted' : 'current';
  return [
    date && context.createDateCell(date),
    joinDetails(...describeRecord(context, item), ...conflictingValues),
    context.formatDateTime(updatedAt),
    t(`studentData.states.${isSuperseded ? 'superseded' : currentState}`),
  ];
}

/** Builds the answer to a subject access request: every stored value about one student. */
export function buildStudentDataDocument(
  format: ReportFormat,
  subject: DocumentSubject & { student: Student },
  { classRecords, records, earlierRecords }: StudentData,
): ReportDocument {
  const { t, tAbsences, tGrades } = format;
  const assessments = classRecords.flatMap((item) =>
    item.table === 'assessments' ? item.record : [],
  );
  const assessmentsById = new Map(assessments.map((assessment) => [assessment.id, assessment]));
  const context: Context = { ...format, ...subject, assessmentsById };

  const getSortKey = (item: TableRecord): string =>
    `${getRecordDate(context, item)} ${item.record.id} ${item.record.version}`;
  const items = [...records, ...(earlierRecords ?? [])].sort((left, right) =>
    compareText(getSortKey(left), getSortKey(right)),
  );
  const titles: [Table, string][] = [
    ['students', t('studentData.details')],
    ['grades', t('sections.grades')],
    ['reportGrades', tGrades('reportGrade.title')],
    ['absences', tAbsences('totals.title')],
    ['notes', t('sections.notes')],
    ['seatingPlans', t('studentData.seats')],
  ];
  const columns = [
    { label: t('columns.date') },
    { label: t('studentData.entry') },
    { label: t('studentData.changedAt') },
    { label: t('studentData.state') },
  ];
  const history = t(earlierRecords ? 'studentData.historyIncluded' : 'studentData.historyMissing');

  return buildDocument(format, subject, {
    title: t('studentData.title'),
    facts: [{ label: t('studentData.history'), value: history }],
    tables: titles.map(([table, title]) => ({
      title,
      columns,
      rows: items
        .filter((item) => item.table === table)
        .map((item) => buildRow(context, item, !records.includes(item))),
    })),
  });
}
