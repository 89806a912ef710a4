import { listAbsenceEntries } from '../absences';
import { weightedAverage } from '../grades';
import { groupBy } from '../groupBy';
import type { Assessment, ClassRecords, Grade, SchoolClass, Student } from '../records';
import { isEnrolledOn } from '../students';
import { computeAverage, type Average } from './averages';
import {
  groupEntriesByAssessment,
  groupEntriesByStudent,
  listGradeEntries,
  resolveGradeValue,
  sortAssessments,
  type GradeEntry,
} from './entries';

export const GRADE_TABLE_SOURCES = ['students', 'assessments', 'grades', 'absences'] as const;
export type GradeTableRecords = ClassRecords<(typeof GRADE_TABLE_SOURCES)[number]>;

export type GradeCell =
  | { status: 'graded'; grade: Grade; value: number; points: number | null }
  | { status: 'otherScale'; grade: Grade }
  | { status: 'empty' | 'stillToWrite' | 'notEnrolled'; grade?: undefined };

/** Cells and means are computed on request, since only a few columns are visible at a time. */
export interface GradeTable {
  schoolClass: SchoolClass;
  students: readonly Student[];
  assessments: readonly Assessment[];
  grades: readonly Grade[];
  getStudentEntries: (student: Student) => GradeEntry[];
  getAssessmentEntries: (assessment: Assessment) => GradeEntry[];
  getCell: (student: Student, assessment: Assessment) => GradeCell;
  getAverage: (student: Student) => Average;
  getMean: (assessment: Assessment) => number | null;
}

/** Returns "studentId/date" for each student who missed lessons on the day of an exam. */
function collectMissedExamDays({ assessments, absences }: GradeTableRecords): Set<string> {
  const examDates = new Set(
    assessments.filter(({ type }) => type === 'exam').map(({ date }) => date),
  );
  return new Set(
    listAbsenceEntries(absences.filter(({ date }) => examDates.has(date)))
      .filter(({ kind }) => kind !== 'late')
      .map(({ studentId, date }) => `${studentId}/${date}`),
  );
}

export function buildGradeTable(records: GradeTableRecords): GradeTable {
  const { schoolClass, students, grades } = records;
  const entries = listGradeEntries(records);
  const entriesByStudent = groupEntriesByStudent(entries);
  const entriesByAssessment = groupEntriesByAssessment(entries);
  const gradesByAssessment = groupBy(grades, (grade) => grade.assessmentId);
  const missedExamDays = collectMissedExamDays(records);

  const getStudentEntries = ({ id }: Student): GradeEntry[] => entriesByStudent.get(id) ?? [];
  const getAssessmentEntries = ({ id }: Assessment): GradeEntry[] =>
    entriesByAssessment.get(id) ?? [];

  function getCell(student: Student, assessment: Assessment): GradeCell {
    const grade = gradesByAssessment
      .get(assessment.id)
      ?.find(({ studentId }) => studentId === student.id);
    if (grade) {
      const value = resolveGradeValue(grade, assessment, schoolClass.gradeScale);
      const points = assessment.maxPoints ? (grade.points ?? null) : null;
      return value === null
        ? { status: 'otherScale', grade }
        : { status: 'graded', grade, value, points };
    }
    if (!isEnrolledOn(student, assessment.date)) return { status: 'notEnrolled' };
    const hasMissedExam =
      assessment.type === 'exam' && missedExamDays.has(`${student.id}/${assessment.date}`);
    return { status: hasMissedExam ? 'stillToWrite' : 'empty' };
  }

  return {
    schoolClass,
    students,
    assessments: sortAssessments(records.assessments),
    grades,
    getStudentEntries,
    getAssessmentEntries,
    getCell,
    getAverage: (student) => computeAverage(getStudentEntries(student), schoolClass),
    getMean: (assessment) => weightedAverage(getAssessmentEntries(assessment)),
  };
}
