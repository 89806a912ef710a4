import { listBlocks } from '../../../src/domain/calendar';
import {
  buildAllPresentChanges,
  buildLessonDeletion,
  getLessonAttendance,
} from '../../../src/domain/lessonAttendance';
import { applyChanges, createSchedule, createSlot, YEAR } from '../../support/calendar';
import { createEditContext, createRecord } from '../../support/records';

const DATE = '2027-01-15';
const schedule = createSchedule({ slots: [createSlot(5, 1), createSlot(5, 2)] });
const [block] = listBlocks(schedule, YEAR, { from: DATE, to: DATE });
const zoe = createRecord('students', { firstName: 'Zoe', leftOn: DATE });

const createAbsence = (fields) =>
  createRecord('absences', { studentId: zoe.id, date: DATE, periods: [1, 2], ...fields });
const getAttendance = (absences, students = [zoe]) =>
  getLessonAttendance({ students, absences }, block);

function markAllPresent(absences) {
  const records = { ...schedule, students: [zoe], absences };
  return applyChanges(records, buildAllPresentChanges(records, block, createEditContext()));
}

test('a student who joins on 1 February is not in the lesson of 15 January', () => {
  const emil = createRecord('students', { firstName: 'Emil', joinedOn: '2027-02-01' });
  expect(getAttendance([], [emil, zoe]).roster).toEqual([zoe]);
});

test('an absence on the last day in the class stays', () => {
  expect(getAttendance([createAbsence({})]).missingStudents).toEqual([zoe]);
});

test('a whole-day absence shows in the lesson', () => {
  expect(getAttendance([createAbsence({ periods: 'day' })]).missingStudents).toEqual([zoe]);
});

test('an absence in another period does not show', () => {
  expect(getAttendance([createAbsence({ periods: [5] })]).missingStudents).toEqual([]);
});

test('a late student has not missed the lesson', () => {
  expect(getAttendance([createAbsence({ lateMinutes: 10 })])).toMatchObject({
    missingStudents: [],
    lateCount: 1,
  });
});

test('marking all present sets both periods to held', () => {
  expect(markAllPresent([]).lessons).toMatchObject([{ status: 'held' }, { status: 'held' }]);
});

test('marking all present removes a quick mark', () => {
  expect(markAllPresent([createAbsence({})]).absences).toEqual([]);
});

test.each([{ periods: 'day' }, { excused: true }, { reason: 'Dentist' }, { lateMinutes: 5 }])(
  'marking all present keeps an entry with %j',
  (fields) => {
    const absences = [createAbsence(fields)];
    expect(markAllPresent(absences).absences).toEqual(absences);
  },
);

test('deleting an extra lesson deletes its marks and keeps a whole-day absence', () => {
  const ben = createRecord('students', { firstName: 'Ben' });
  const wholeDay = createAbsence({ studentId: ben.id, periods: 'day' });
  const records = createSchedule({
    students: [ben, zoe],
    lessons: [createRecord('lessons', { date: DATE, period: 7 })],
    absences: [wholeDay, createAbsence({ periods: [7] })],
  });
  const [extra] = listBlocks(records, YEAR, { from: DATE, to: DATE });
  const changes = buildLessonDeletion(records, extra, createEditContext());
  expect(applyChanges(records, changes)).toMatchObject({ lessons: [], absences: [wholeDay] });
});
