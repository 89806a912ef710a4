import {
  buildAttendanceChanges,
  getAbsenceStates,
  listAbsenceEntries,
} from '../../../src/domain/absences';
import { createEditContext, createRecord } from '../../support/records';

const DATE = '2027-01-04';
const context = createEditContext();
const student = createRecord('students');
const createAbsence = (fields) =>
  createRecord('absences', { studentId: student.id, date: DATE, ...fields });

describe('the settled state', () => {
  test('a student without an entry in the periods is present', () => {
    const absences = [createAbsence({ periods: [1] }), createAbsence({ date: '2027-01-05' })];
    expect(getAbsenceStates(absences, DATE, [2]).get(student.id)).toBeUndefined();
  });

  test('a whole-day entry covers every period', () => {
    expect(getAbsenceStates([createAbsence({})], DATE, [7]).get(student.id).kind).toBe('absent');
  });

  test('excused and the longer lateness win', () => {
    const absences = [
      createAbsence({ periods: [1], lateMinutes: 15 }),
      createAbsence({ periods: [1], lateMinutes: 5, excused: true }),
    ];
    expect(getAbsenceStates(absences, DATE, [1]).get(student.id)).toMatchObject({
      kind: 'late',
      lateMinutes: 15,
      excused: true,
    });
  });

  test('duplicates form one entry of the list', () => {
    const absences = [[5], [1, 2], [2, 1]].map((periods) => createAbsence({ periods }));
    expect(listAbsenceEntries(absences).map((entry) => entry.periods)).toEqual([[1, 2], [5]]);
  });
});

describe('buildAttendanceChanges', () => {
  const getPatches = (absences, mark, dayPeriods = [1, 2, 5]) =>
    buildAttendanceChanges(
      context,
      { absences, student, date: DATE, periods: [1, 2], dayPeriods },
      mark,
    ).map((change) => change.patch);

  test('marking a present student writes one unexcused absence', () => {
    expect(getPatches([], {})).toMatchObject([{ periods: [1, 2], excused: false, lateMinutes: 0 }]);
  });

  test('duplicates are edited together, and only in the changed field', () => {
    const duplicates = [createAbsence({ periods: [1, 2] }), createAbsence({ periods: [1, 2] })];
    expect(getPatches(duplicates, { excused: true, lateMinutes: 0, schoolEvent: false })).toEqual([
      { excused: true },
      { excused: true },
    ]);
  });

  test('marking present deletes all duplicates', () => {
    const duplicates = [createAbsence({ periods: [1, 2] }), createAbsence({ periods: [2] })];
    expect(getPatches(duplicates, null)).toEqual([
      { deletedAt: context.now },
      { deletedAt: context.now },
    ]);
  });

  test('marking present keeps the other lessons of a whole-day absence', () => {
    expect(getPatches([createAbsence({})], null)).toEqual([{ periods: [5] }]);
  });

  test('a lesson split off a whole-day absence inherits its excuse and reason', () => {
    const wholeDay = createAbsence({ excused: true, reason: 'Dentist' });
    expect(getPatches([wholeDay], { lateMinutes: 20 })).toMatchObject([
      { periods: [5] },
      { periods: [1, 2], excused: true, reason: 'Dentist', lateMinutes: 20 },
    ]);
  });

  test('a whole-day absence is edited in place if the day has no other lesson', () => {
    expect(getPatches([createAbsence({})], { excused: true }, [1, 2])).toEqual([{ excused: true }]);
  });
});
