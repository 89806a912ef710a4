import { createId, createRecord } from '../../support/records';

export const STUDENT_ID = createId();

/** Builds a class with one assessment per item of `results`. An item without `value` has no grade. */
export function createGradeRecords(results, classFields = {}) {
  const records = {
    schoolClass: createRecord('classes', classFields),
    assessments: [],
    grades: [],
  };
  for (const { value, points, scale, studentId = STUDENT_ID, ...assessmentFields } of results) {
    const assessment = createRecord('assessments', assessmentFields);
    records.assessments.push(assessment);
    if (value === undefined) continue;
    records.grades.push(
      createRecord('grades', { assessmentId: assessment.id, studentId, value, points, scale }),
    );
  }
  return records;
}
