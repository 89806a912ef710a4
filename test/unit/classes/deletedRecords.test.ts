import {
  listDeletedEntries,
  listErasedRecords,
  wouldOverlapAbsence,
} from '../../../src/domain/deletedRecords';
import { createTableRecord } from '../../support/records';

const MONDAY = '2027-01-04T09:00:00.000Z';
const TUESDAY = '2027-01-05T09:00:00.000Z';

const listEntries = (storedRecords) => listDeletedEntries(storedRecords).map(({ entry }) => entry);

describe('listDeletedEntries', () => {
  it('lists only deleted records, newest first', () => {
    const note = createTableRecord('notes', { deletedAt: MONDAY });
    const material = createTableRecord('materials', { deletedAt: TUESDAY });
    expect(listEntries([note, createTableRecord('students'), material])).toEqual([material, note]);
  });

  it('lists a deleted student without their grades', () => {
    const student = createTableRecord('students', { deletedAt: TUESDAY });
    const grades = [MONDAY, TUESDAY].map((deletedAt) =>
      createTableRecord('grades', { studentId: student.record.id, deletedAt }),
    );
    expect(listEntries([student, ...grades])).toEqual([student]);
  });

  it('omits the slots that a timetable change removed', () => {
    expect(listEntries([createTableRecord('slots', { deletedAt: MONDAY })])).toEqual([]);
  });
});

describe('listErasedRecords', () => {
  it('takes every child of a student, whenever it was deleted', () => {
    const student = createTableRecord('students', { deletedAt: TUESDAY });
    const children = [MONDAY, TUESDAY, null].map((deletedAt) =>
      createTableRecord('notes', { studentId: student.record.id, deletedAt }),
    );
    const otherNote = createTableRecord('notes');
    expect(listErasedRecords([student], [student, ...children, otherNote])).toEqual([
      ...children,
      student,
    ]);
  });

  it('lists a grade once when its student and its assessment are both erased', () => {
    const [student, assessment] = [createTableRecord('students'), createTableRecord('assessments')];
    const grade = createTableRecord('grades', {
      studentId: student.record.id,
      assessmentId: assessment.record.id,
    });
    expect(listErasedRecords([student, assessment], [grade])).toHaveLength(3);
  });
});

describe('wouldOverlapAbsence', () => {
  const createAbsence = (periods, deletedAt = null) =>
    createTableRecord('absences', { studentId: 'student', periods, deletedAt });

  it.each([
    [[2, 3], true],
    ['day', true],
    [[3], false],
  ])('is, for periods 1 and 2 beside an absence in %j, %s', (periods, expected) => {
    const deletedAbsence = createAbsence([1, 2], MONDAY);
    expect(wouldOverlapAbsence(deletedAbsence, [deletedAbsence, createAbsence(periods)])).toBe(
      expected,
    );
  });
});
