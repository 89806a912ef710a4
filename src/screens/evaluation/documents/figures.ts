import type {
  Evaluation,
  EvaluationNote,
  EvaluationScope,
  StudentFigures,
} from '../../../domain/evaluation';
import type { Term } from '../../../domain/calendar';
import { computeTypeAverage, type Average } from '../../../domain/grading/averages';
import { sortAssessments } from '../../../domain/grading/entries';
import type { Assessment } from '../../../domain/records';
import { createCountCell, type ReportCell, type ValueCell } from '../../../domain/reports/document';
import { formatStudentName } from '../../../domain/students';
import { joinDetails } from '../../../i18n/format';
import type { ReportFormat } from './reportFormat';

export interface AverageLine {
  label: string;
  average: Average;
  gradeCount: number;
}

export interface GradeLine {
  assessment: Assessment;
  result: ReportCell;
}

/** A column of the table with one row per student. */
export interface StudentColumn {
  label: string;
  getCell: (row: StudentFigures) => ValueCell;
  /** Set on a column of averages. */
  getAverage?: (row: StudentFigures) => Average;
  /** Set on a column of report grades. */
  term?: Term;
}

const ABSENCE_COLUMNS = [
  'excusedLessons',
  'unexcusedLessons',
  'excusedDays',
  'unexcusedDays',
  'lateCount',
  'lateMinutes',
] as const;

/** Lists the overall average, then the average of each assessment type. */
export function listAverageLines({ t, tGrades }: ReportFormat, figures: Evaluation): AverageLine[] {
  return [
    { label: t('overallAverage'), average: figures.average, gradeCount: figures.entries.length },
    ...figures.typeAverages.map(({ type, average }) => ({
      label: tGrades(`types.${type}`),
      average,
      gradeCount: average.groups.flatMap((group) => group.entries).length,
    })),
  ];
}

/** Lists the grades and the missed exams of the student of `evaluation`, oldest first. */
export function listGradeLines(format: ReportFormat, evaluation: Evaluation): GradeLine[] {
  const { entries, missedExams, schoolClass } = evaluation;
  const valuesByAssessment = new Map(entries.map(({ assessment, value }) => [assessment, value]));
  return sortAssessments([...valuesByAssessment.keys(), ...missedExams]).map((assessment) => {
    const value = valuesByAssessment.get(assessment);
    const result =
      value === undefined
        ? format.tGrades('status.stillToWrite')
        : format.createGradeCell(value, schoolClass.gradeScale);
    return { assessment, result };
  });
}

/** Lists the report grades that are set for the student of `evaluation`. */
export function listReportGradeLines(
  { t, createGradeCell }: ReportFormat,
  { student, rows, schoolClass }: Evaluation,
): { label: string; value: ValueCell }[] {
  return (student ? rows : [])
    .flatMap((row) => row.reportGrades)
    .filter(({ value }) => value !== null)
    .map(({ term, value }) => ({
      label: t(`reportGrade${term}`),
      value: createGradeCell(value, schoolClass.gradeScale),
    }));
}

function listGradeColumns(format: ReportFormat, evaluation: Evaluation): StudentColumn[] {
  const { t, tGrades } = format;
  const createAverageColumn = (
    label: string,
    getAverage: (row: StudentFigures) => Average,
  ): StudentColumn => ({
    label,
    getAverage,
    getCell: (row) => format.createAverageCell(getAverage(row).value),
  });

  const reportGradeColumns = evaluation.terms.map((term): StudentColumn => ({
    label: t(`reportGrade${term}`),
    term,
    getCell: ({ reportGrades }) =>
      format.createGradeCell(
        reportGrades.find((reportGrade) => reportGrade.term === term)?.value ?? null,
        evaluation.schoolClass.gradeScale,
      ),
  }));
  const typeColumns = evaluation.typeAverages
    .filter(({ average }) => average.value !== null)
    .map(({ type }) =>
      createAverageColumn(tGrades(`types.${type}`), ({ entries }) =>
        computeTypeAverage(entries, type),
      ),
    );
  return [
    createAverageColumn(t('columns.average'), (row) => row.average),
    ...reportGradeColumns,
    ...typeColumns,
  ];
}

/** Lists the columns that follow a student's name. A type without any grade has no column. */
export function listStudentColumns(
  format: ReportFormat,
  evaluation: Evaluation,
  scope: EvaluationScope,
): StudentColumn[] {
  const absenceColumns = ABSENCE_COLUMNS.map((key): StudentColumn => ({
    label: format.t(`columns.${key}`),
    getCell: (row) => createCountCell(row.absences[key]),
  }));
  return [
    ...(scope.includes('grades') ? listGradeColumns(format, evaluation) : []),
    ...(scope.includes('absences') ? absenceColumns : []),
  ];
}

/** Names the student and the assessment or lesson that `note` is about, as far as they are set. */
export function formatNoteSubject(note: EvaluationNote, evaluation: Evaluation): string {
  const name = !evaluation.student && note.student && formatStudentName(note.student);
  return joinDetails(name, note.topic);
}
