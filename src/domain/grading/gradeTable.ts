import { weightedAverage } from '../grades';
import { memoize, memoizeWeakly } from '../memoize';
import type { Assessment, ClassRecords, Grade, SchoolClass, Student } from '../records';
import type { Average } from './averages';
import { sortAssessments, type GradeEntry } from './entries';
import { listStudentGrades } from './gradeIndex';
import { getGradeTableRow, type GradeCell, type GradeTableRow } from './gradeTableRow';

export type { GradeCell, GradeTableRow };

export const GRADE_TABLE_SOURCES = ['students', 'assessments', 'grades', 'absences'] as const;
export type GradeTableRecords = ClassRecords<(typeof GRADE_TABLE_SOURCES)[number]>;

/** Rows and means are computed on request. */
export interface GradeTable {
  schoolClass: SchoolClass;
  students: readonly Student[];
  assessments: readonly Assessment[];
  grades: readonly Grade[];
  /** A row keeps its identity from one table to the next until its content may have changed. */
  getRow: (student: Student) => GradeTableRow;
  getStudentEntries: (student: Student) => GradeEntry[];
  getAssessmentEntries: (assessment: Assessment) => GradeEntry[];
  getCell: (student: Student, assessment: Assessment) => GradeCell;
  getAverage: (student: Student) => Average;
  getMean: (assessment: Assessment) => number | null;
}

const getSortedAssessments = memoizeWeakly(sortAssessments);

export function buildGradeTable(records: GradeTableRecords): GradeTable {
  const { schoolClass, students, grades, absences } = records;
  const assessments = getSortedAssessments(records.assessments);

  const getRow = memoize((student: Student) =>
    getGradeTableRow(student, {
      schoolClass,
      assessments,
      absences,
      grades: listStudentGrades(grades, student.id),
    }),
  );
  const getAssessmentEntries = (assessment: Assessment): GradeEntry[] =>
    students
      .map((student) => getRow(student).getEntry(assessment))
      .filter((entry) => entry !== undefined);

  return {
    schoolClass,
    students,
    assessments,
    grades,
    getRow,
    getStudentEntries: (student) => getRow(student).entries,
    getAssessmentEntries,
    getCell: (student, assessment) => getRow(student).getCell(assessment),
    getAverage: (student) => getRow(student).average,
    getMean: (assessment) => weightedAverage(getAssessmentEntries(assessment)),
  };
}
