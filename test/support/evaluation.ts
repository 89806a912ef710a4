import { getSchoolYear, getYearRange } from '../../src/domain/calendar';
import { computeEvaluation, EVALUATION_TABLES } from '../../src/domain/evaluation';
import { createRecord } from './records';

const year = getSchoolYear('2026/27');

/** Builds one assessment and one grade for each `[student, value, assessmentFields]`. */
export function createGradeRecords(rows) {
  const assessments = rows.map(([, , fields]) => createRecord('assessments', fields));
  const grades = rows.map(([student, value], index) =>
    createRecord('grades', { studentId: student.id, assessmentId: assessments[index].id, value }),
  );
  return { assessments, grades };
}

/** Evaluates the whole class over the school year 2026/27, unless `query` says otherwise. */
export const evaluateRecords = (records, query = {}) =>
  computeEvaluation(
    {
      schoolClass: createRecord('classes'),
      ...Object.fromEntries(EVALUATION_TABLES.map((table) => [table, []])),
      ...records,
    },
    year,
    { student: null, range: getYearRange(year), today: '2027-05-03', ...query },
  );
