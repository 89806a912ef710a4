import { listAbsenceEntries } from '../absences';
import type { Absence, Assessment, Grade, SchoolClass, Student } from '../records';
import { isEnrolledOn } from '../students';
import { computeAverage, type Average } from './averages';
import { toGradeEntry, type GradeEntry } from './entries';

export type GradeCell =
  | { status: 'graded'; grade: Grade; value: number; points: number | null }
  | { status: 'otherScale'; grade: Grade }
  | { status: 'empty' | 'stillToWrite' | 'notEnrolled'; grade?: undefined };

export interface GradeTableRow {
  student: Student;
  /** The grades that count, oldest assessment first. */
  entries: GradeEntry[];
  average: Average;
  getEntry: (assessment: Assessment) => GradeEntry | undefined;
  getCell: (assessment: Assessment) => GradeCell;
}

export interface RowSources {
  schoolClass: SchoolClass;
  /** Sorted by `sortAssessments`. */
  assessments: readonly Assessment[];
  /** The absences of the whole class. */
  absences: readonly Absence[];
  /** The grades of the row's student. */
  grades: readonly Grade[];
}

function hasMissedExam(student: Student, exam: Assessment, absences: readonly Absence[]): boolean {
  const absencesOnDate = absences.filter(
    ({ studentId, date }) => date === exam.date && studentId === student.id,
  );
  return listAbsenceEntries(absencesOnDate).some(({ kind }) => kind !== 'late');
}

function buildRow(student: Student, sources: RowSources): GradeTableRow {
  const { schoolClass, assessments, absences, grades } = sources;
  const gradesByAssessmentId = new Map<string, Grade>();
  for (const grade of grades) gradesByAssessmentId.set(grade.assessmentId, grade);

  const entriesByAssessmentId = new Map<string, GradeEntry>();
  for (const assessment of assessments) {
    const grade = gradesByAssessmentId.get(assessment.id);
    const entry = grade && toGradeEntry(grade, assessment, schoolClass.gradeScale);
    if (entry) entriesByAssessmentId.set(assessment.id, entry);
  }

  function getCell(assessment: Assessment): GradeCell {
    const grade = gradesByAssessmentId.get(assessment.id);
    if (grade) {
      const entry = entriesByAssessmentId.get(assessment.id);
      const points = assessment.maxPoints ? (grade.points ?? null) : null;
      return entry
        ? { status: 'graded', grade, value: entry.value, points }
        : { status: 'otherScale', grade };
    }
    if (!isEnrolledOn(student, assessment.date)) return { status: 'notEnrolled' };
    const isToWrite = assessment.type === 'exam' && hasMissedExam(student, assessment, absences);
    return { status: isToWrite ? 'stillToWrite' : 'empty' };
  }

  const entries = [...entriesByAssessmentId.values()];
  return {
    student,
    entries,
    average: computeAverage(entries, schoolClass),
    getEntry: ({ id }) => entriesByAssessmentId.get(id),
    getCell,
  };
}

function areSourcesIdentical(left: RowSources, right: RowSources): boolean {
  return (
    left.schoolClass === right.schoolClass &&
    left.assessments === right.assessments &&
    left.absences === right.absences &&
    left.grades.length === right.grades.length &&
    left.grades.every((grade, index) => grade === right.grades[index])
  );
}

const latestRows = new WeakMap<Student, { sources: RowSources; row: GradeTableRow }>();

/** Returns the previous row of `student` if it has the same `sources`, so a save rebuilds one row. */
export function getGradeTableRow(student: Student, sources: RowSources): GradeTableRow {
  const latest = latestRows.get(student);
  if (latest && areSourcesIdentical(latest.sources, sources)) return latest.row;
  const row = buildRow(student, sources);
  latestRows.set(student, { sources, row });
  return row;
}
