import { countAbsences } from '../../../src/domain/absences';
import { listAttentionReasons } from '../../../src/domain/evaluation';
import { createGradeRecords, evaluateRecords } from '../../support/evaluation';
import { createRecord } from '../../support/records';

const listKinds = ({ values = [], absences = {}, ...input }) =>
  listAttentionReasons({
    scale: '1-6',
    grades: values.map((value) => ({ value, weight: 1 })),
    average: null,
    absences: { ...countAbsences([], jest.fn()), ...absences },
    medianGradeCount: 0,
    lessonCount: 100,
    ...input,
  }).map((reason) => reason.kind);

test.each([
  [{}, []],
  [{ average: 4.49 }, []],
  [{ average: 4.5 }, ['failingAverage']],
  [{ scale: '15-0', average: 0 }, ['failingAverage']],
  [{ values: [2, 2, 3, 3, 3] }, ['fallingTrend']],
  [{ values: [2, 2, 3, 3, 2.75] }, []],
  [{ values: [1, 4, 4, 4] }, []],
  [{ values: [4, 4, 2, 2, 2] }, []],
  [{ scale: '15-0', values: [12, 12, 9, 9, 9] }, ['fallingTrend']],
  [{ scale: '15-0', values: [9, 9, 12, 12, 12] }, []],
  [{ scale: 'percent', values: [75.1, 75.1, 60.1, 60.1, 60.1] }, ['fallingTrend']],
  [{ values: [2, 2], medianGradeCount: 4 }, []],
  [{ values: [2, 2], medianGradeCount: 5 }, ['fewGrades']],
  [{ absences: { excusedLessons: 19 } }, []],
  [{ absences: { excusedLessons: 19, unexcusedLessons: 1 } }, ['missedLessons']],
  [{ absences: { excusedLessons: 3 }, lessonCount: 4 }, []],
  [{ absences: { excusedDays: 10 } }, ['missedDays']],
  [{ absences: { unexcusedLessons: 3 } }, []],
  [{ absences: { unexcusedLessons: 3, unexcusedDays: 1 } }, ['unexcusedAbsences']],
])('%j gives the reasons %j', (input, expected) => {
  expect(listKinds(input)).toEqual(expected);
});

test('the share of missed lessons counts only lessons between joining and today', () => {
  const student = createRecord('students', { joinedOn: '2027-03-01' });
  const absences = ['01', '08', '15', '22'].map((day) =>
    createRecord('absences', { studentId: student.id, date: `2027-03-${day}`, excused: true }),
  );
  const { rows } = evaluateRecords(
    { students: [student], slots: [createRecord('slots', { weekday: 1 })], absences },
    { today: '2027-03-31' },
  );
  expect(rows[0].attentionReasons).toEqual([
    { kind: 'missedLessons', missedCount: 4, lessonCount: 5 },
  ]);
});

test('a student who has left needs no attention', () => {
  const student = createRecord('students', { leftOn: '2027-01-31' });
  const { rows } = evaluateRecords({ students: [student], ...createGradeRecords([[student, 6]]) });
  expect(rows[0].attentionReasons).toEqual([]);
});
