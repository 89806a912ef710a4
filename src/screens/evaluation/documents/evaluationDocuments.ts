import { formatClassName } from '../../../domain/classes';
import { FIGURES_SCOPE, type Evaluation, type EvaluationScope } from '../../../domain/evaluation';
import type { ReportDocument, ReportTable } from '../../../domain/reports/document';
import { formatStudentName } from '../../../domain/students';
import { formatDateRange } from '../../../i18n/format';
import { buildAbsenceTotalsTable } from '../../absences/totalsTable';
import { listReportGradeLines } from './figures';
import type { ReportFormat } from './reportFormat';
import {
  buildAbsenceEntriesTable,
  buildAveragesTable,
  buildDistributionTable,
  buildGradesTable,
  buildNotesTable,
  buildStudentsTable,
} from './tables';

export type DocumentSubject = Pick<Evaluation, 'schoolClass' | 'student' | 'today'>;
type DocumentContent = Pick<ReportDocument, 'title' | 'facts' | 'tables'>;

/** Adds what every export states to `content`, and drops its empty tables. */
export function buildDocument(
  { t, language, createDateCell }: ReportFormat,
  { schoolClass, student, today }: DocumentSubject,
  { title, facts, tables }: DocumentContent,
): ReportDocument {
  const className = formatClassName(schoolClass);
  const subject = student ? formatStudentName(student) : className;
  return {
    title,
    subject,
    language,
    orientation: student ? 'portrait' : 'landscape',
    facts: [
      { label: t('export.class'), value: `${className}, ${schoolClass.schoolYear}` },
      ...facts,
      { label: t('export.createdOn'), value: createDateCell(today) },
    ],
    tables: tables.filter((table) => table.rows.length > 0),
    baseName: `${title} ${subject} ${today}`,
    formatPageNumber: (pageNumber, pageCount) => t('export.pageNumber', { pageNumber, pageCount }),
  };
}

function listFacts(
  format: ReportFormat,
  evaluation: Evaluation,
  scope: EvaluationScope,
): ReportDocument['facts'] {
  const { t, tGrades } = format;
  const { schoolClass, range } = evaluation;
  const gradeFacts = [
    { label: t('export.scale'), value: tGrades(`scales.${schoolClass.gradeScale}`) },
    { label: t('export.method'), value: format.formatMethod(schoolClass) },
    ...listReportGradeLines(format, evaluation),
  ];
  return [
    { label: t('range.label'), value: formatDateRange(format, range) },
    ...(scope.includes('grades') ? gradeFacts : []),
  ];
}

export function buildEvaluationDocument(
  format: ReportFormat,
  evaluation: Evaluation,
  scope: EvaluationScope,
): ReportDocument {
  const isOfStudent = evaluation.student !== null;
  const hasGrades = scope.includes('grades');
  const hasAbsences = scope.includes('absences');
  const tables: (ReportTable | false)[] = [
    hasGrades && buildAveragesTable(format, evaluation),
    hasGrades && buildDistributionTable(format, evaluation),
    hasAbsences && buildAbsenceTotalsTable(format.tAbsences, evaluation.absences),
    !isOfStudent && buildStudentsTable(format, evaluation, scope),
    isOfStudent && hasGrades && buildGradesTable(format, evaluation),
    isOfStudent && hasAbsences && buildAbsenceEntriesTable(format, evaluation),
    scope.includes('notes') && buildNotesTable(format, evaluation),
  ];
  return buildDocument(format, evaluation, {
    title: format.t('title'),
    facts: listFacts(format, evaluation, scope),
    tables: tables.filter((table) => table !== false),
  });
}

export function buildConferenceDocument(
  format: ReportFormat,
  evaluation: Evaluation,
): ReportDocument {
  const table = buildStudentsTable(format, evaluation, FIGURES_SCOPE);
  return buildDocument(format, evaluation, {
    title: format.t('conference.title'),
    facts: listFacts(format, evaluation, FIGURES_SCOPE),
    tables: [{ ...table, footnote: format.tAbsences('totals.rule') }],
  });
}
