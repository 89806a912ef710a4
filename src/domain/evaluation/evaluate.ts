import {
  countAbsences,
  createTeachingDayLookup,
  isCounted,
  listAbsenceEntries,
  type AbsenceEntry,
  type AbsenceTotals,
} from '../absences';
import { listLessons, type SchoolCalendar, type Term } from '../calendar';
import { isInRange } from '../dates';
import { computeAverage, type Average } from '../grading/averages';
import { groupEntriesByStudent, listGradeEntries, type GradeEntry } from '../grading/entries';
import { findReportGrade } from '../grading/reportGrades';
import { ASSESSMENT_TYPES } from '../grading/scales';
import { groupBy } from '../groupBy';
import type {
  Absence,
  AssessmentType,
  ClassRecords,
  DateRange,
  LocalDate,
  SchoolClass,
  Student,
} from '../records';
import { isEnrolledDuring, isEnrolledOn } from '../students';
import { listAttentionReasons, type AttentionReason } from './attention';
import { listEvaluationNotes, type EvaluationNote } from './notes';
import { listTermsInRange } from './ranges';

export const EVALUATION_TABLES = [
  'students',
  'assessments',
  'grades',
  'reportGrades',
  'absences',
  'notes',
  'slots',
  'lessons',
] as const;

export type EvaluationRecords = ClassRecords<(typeof EVALUATION_TABLES)[number]>;

export const EVALUATION_TOPICS = ['grades', 'absences', 'notes'] as const;
/** The topics that a view or an export includes. */
export type EvaluationScope = readonly (typeof EVALUATION_TOPICS)[number][];
/** Everything but the teacher's notes. */
export const FIGURES_SCOPE: EvaluationScope = ['grades', 'absences'];

export interface EvaluationQuery {
  /** Null evaluates the whole class. */
  student: Student | null;
  range: DateRange;
  today: LocalDate;
}

export interface Figures {
  entries: GradeEntry[];
  /** By the method of the class. */
  average: Average;
  /** The weighted average of each assessment type. */
  typeAverages: { type: AssessmentType; average: Average }[];
  absences: AbsenceTotals;
}

export interface StudentFigures extends Figures {
  student: Student;
  reportGrades: { term: Term; value: number | null }[];
  attentionReasons: AttentionReason[];
}

/** The one result that screens and exports take their figures from. */
export interface Evaluation extends EvaluationQuery, Figures {
  schoolClass: SchoolClass;
  /** The half-years that the range touches. */
  terms: Term[];
  /** One row per student. The evaluation of a student holds nothing of their classmates. */
  rows: StudentFigures[];
  /** The entries behind `absences`. Empty for a whole class. */
  absenceEntries: AbsenceEntry[];
  notes: EvaluationNote[];
}

function getLowerMedian(values: readonly number[]): number {
  return [...values].sort((left, right) => left - right)[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function computeEvaluation(
  records: EvaluationRecords,
  year: SchoolCalendar,
  query: EvaluationQuery,
): Evaluation {
  const { schoolClass } = records;
  const { student: subject, range, today } = query;
  const isOfSubject = ({ studentId }: { studentId: string }): boolean =>
    subject === null || studentId === subject.id;

  const entries = listGradeEntries(
    { ...records, grades: records.grades.filter(isOfSubject) },
    range,
  );
  const absences = records.absences.filter(
    (absence) => isOfSubject(absence) && isInRange(absence.date, range),
  );
  const entriesByStudentId = groupEntriesByStudent(entries);
  const absencesByStudentId = groupBy(absences, (absence) => absence.studentId);
  const students = subject
    ? [subject]
    : records.students.filter(
        (student) =>
          isEnrolledDuring(student, range) ||
          entriesByStudentId.has(student.id) ||
          absencesByStudentId.has(student.id),
      );

  const getTeachingDay = createTeachingDayLookup(records, year);
  const computeFigures = (grades: GradeEntry[] = [], missed: Absence[] = []): Figures => ({
    entries: grades,
    average: computeAverage(grades, schoolClass),
    typeAverages: ASSESSMENT_TYPES.map((type) => {
      const typeEntries = grades.filter((entry) => entry.assessment.type === type);
      return { type, average: computeAverage(typeEntries, { gradeGroups: null }) };
    }),
    absences: countAbsences(missed, getTeachingDay),
  });

  const terms = listTermsInRange(year, range);
  const lastPastDate = range.to < today ? range.to : today;
  const pastLessons = listLessons(records, year, { from: range.from, to: lastPastDate }).filter(
    (lesson) => lesson.status !== 'cancelled',
  );
  const medianGradeCount = getLowerMedian(
    students.map(({ id }) => entriesByStudentId.get(id)?.length ?? 0),
  );

  const rows = students.map((student): StudentFigures => {
    const { id: studentId } = student;
    const figures = computeFigures(
      entriesByStudentId.get(studentId),
      absencesByStudentId.get(studentId),
    );
    const reportGrades = terms.map((term) => ({
      term,
      value: findReportGrade(records, { studentId, term })?.value ?? null,
    }));
    const attentionReasons = isEnrolledOn(student, lastPastDate)
      ? listAttentionReasons({
          scale: schoolClass.gradeScale,
          grades: figures.entries,
          average: figures.average.value,
          absences: figures.absences,
          medianGradeCount,
          lessonCount: pastLessons.filter(({ date }) => isEnrolledOn(student, date)).length,
        })
      : [];
    return { ...figures, student, reportGrades, attentionReasons };
  });

  return {
    ...query,
    ...computeFigures(entries, absences),
    schoolClass,
    terms,
    rows,
    absenceEntries: listAbsenceEntries(subject ? absences : []).filter((entry) =>
      isCounted(entry, getTeachingDay(entry.date)),
    ),
    notes: listEvaluationNotes(records, range, subject?.id ?? null),
  };
}
