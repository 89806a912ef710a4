import { getAbsenceStatus } from '../../../domain/absences';
import type { Evaluation, EvaluationScope } from '../../../domain/evaluation';
import { computeDistribution } from '../../../domain/grading/statistics';
import { createCountCell, type ReportTable } from '../../../domain/reports/document';
import { formatPeriods } from '../../../i18n/absenceFormat';
import { formatNoteSubject, listAverageLines, listGradeLines, listStudentColumns } from './figures';
import type { ReportFormat } from './reportFormat';

export function buildAveragesTable(format: ReportFormat, evaluation: Evaluation): ReportTable {
  const { t } = format;
  return {
    title: t('sections.averages'),
    columns: [
      { label: t('columns.type') },
      { label: t('columns.average'), isNumeric: true },
      { label: t('columns.gradeCount'), isNumeric: true },
    ],
    rows: listAverageLines(format, evaluation).map(({ label, average, gradeCount }) => [
      label,
      format.createAverageCell(average.value),
      createCountCell(gradeCount),
    ]),
  };
}

export function buildDistributionTable(
  { t }: ReportFormat,
  { entries, schoolClass }: Evaluation,
): ReportTable {
  const bins = entries.length > 0 ? computeDistribution(entries, schoolClass.gradeScale) : [];
  return {
    title: t('sections.distribution'),
    columns: [{ label: t('columns.grade') }, { label: t('columns.gradeCount'), isNumeric: true }],
    rows: bins.map(({ label, count }) => [
      { text: label, spreadsheetValue: label },
      createCountCell(count),
    ]),
    isBarChart: true,
  };
}

export function buildGradesTable(format: ReportFormat, evaluation: Evaluation): ReportTable {
  const { t, tGrades } = format;
  return {
    title: t('sections.grades'),
    columns: [
      { label: t('columns.date') },
      { label: t('columns.assessment') },
      { label: t('columns.type') },
      { label: t('columns.weight'), isNumeric: true },
      { label: t('columns.grade'), isNumeric: true },
    ],
    rows: listGradeLines(format, evaluation).map(({ assessment, result }) => [
      format.createDateCell(assessment.date),
      assessment.title,
      tGrades(`types.${assessment.type}`),
      format.createDecimalCell(assessment.weight),
      result,
    ]),
  };
}

export function buildAbsenceEntriesTable(
  { t, tAbsences, createDateCell }: ReportFormat,
  { absenceEntries }: Evaluation,
): ReportTable {
  return {
    title: t('sections.absenceEntries'),
    columns: [
      { label: t('columns.date') },
      { label: tAbsences('form.extent') },
      { label: tAbsences('form.status') },
      { label: tAbsences('form.reason') },
      { label: t('columns.lateMinutes'), isNumeric: true },
    ],
    rows: absenceEntries.map((entry) => [
      createDateCell(entry.date),
      formatPeriods(tAbsences, entry.periods),
      tAbsences(`status.${getAbsenceStatus(entry)}`),
      entry.reason,
      entry.kind === 'late' ? createCountCell(entry.lateMinutes) : '',
    ]),
  };
}

export function buildStudentsTable(
  format: ReportFormat,
  evaluation: Evaluation,
  scope: EvaluationScope,
): ReportTable {
  const { t } = format;
  const columns = listStudentColumns(format, evaluation, scope);
  return {
    title: t('sections.students'),
    columns: [
      { label: t('columns.lastName') },
      { label: t('columns.firstName') },
      ...columns.map(({ label }) => ({ label, isNumeric: true })),
    ],
    rows: (columns.length > 0 ? evaluation.rows : []).map((row) => [
      row.student.lastName,
      row.student.firstName,
      ...columns.map((column) => column.getCell(row)),
    ]),
  };
}

export function buildNotesTable(
  { t, createDateCell }: ReportFormat,
  evaluation: Evaluation,
): ReportTable {
  return {
    title: t('sections.notes'),
    columns: [
      { label: t('columns.date') },
      { label: t('columns.about') },
      { label: t('columns.note') },
    ],
    rows: evaluation.notes.map((note) => [
      note.date ? createDateCell(note.date) : t('standingNote'),
      formatNoteSubject(note, evaluation),
      note.text,
    ]),
  };
}
