import { buildCascadingDelete, buildCascadingRestore } from '../../../src/domain/relations';
import { selectClassRecords } from '../../../src/store/records/selectors';
import { CLASS_ID, createId, createRecord, createTableRecord } from '../../support/records';

const DELETED_AT = '2027-01-08T09:00:00.000Z';

test('deleting a student takes their grades, absences and notes, and nobody else’s', () => {
  const student = createTableRecord('students');
  const children = ['grades', 'absences', 'notes'].map((table) =>
    createTableRecord(table, { studentId: student.record.id }),
  );
  const otherGrade = createTableRecord('grades', { studentId: createId() });
  const changes = buildCascadingDelete(student, [...children, otherGrade], DELETED_AT);
  expect(changes.map(({ id }) => id)).toEqual(
    [student, ...children].map(({ record }) => record.id),
  );
});

test('restoring a student leaves a grade deleted that was cleared earlier', () => {
  const student = createTableRecord('students', { deletedAt: DELETED_AT });
  const grade = createTableRecord('grades', {
    studentId: student.record.id,
    deletedAt: DELETED_AT,
  });
  const clearedGrade = createTableRecord('grades', {
    studentId: student.record.id,
    deletedAt: '2026-12-01T09:00:00.000Z',
  });
  expect(buildCascadingRestore(student, [grade, clearedGrade]).map(({ id }) => id)).toEqual([
    student.record.id,
    grade.record.id,
  ]);
});

test('a live absence of a deleted student is hidden', () => {
  const student = createRecord('students', { deletedAt: DELETED_AT });
  const records = {
    'classes/': [createRecord('classes')],
    [`students/${CLASS_ID}`]: [student],
    [`absences/${CLASS_ID}`]: [createRecord('absences', { studentId: student.id })],
  };
  expect(selectClassRecords({ records }, CLASS_ID, ['absences']).absences).toEqual([]);
});
