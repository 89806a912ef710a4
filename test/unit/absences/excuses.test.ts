import {
  buildExcuseChanges,
  countAbsences,
  createTeachingDayLookup,
  listUnexcusedAbsences,
} from '../../../src/domain/absences';
import { getSchoolYear } from '../../../src/domain/calendar';
import { createRecord } from '../../support/records';

const jan = createRecord('students', { firstName: 'Jan' });
const slots = [
  [1, 1],
  [1, 2],
  [2, 3],
  [3, 4],
  [5, 1],
].map(([weekday, period]) => createRecord('slots', { weekday, period }));
const cancelledLesson = createRecord('lessons', {
  slotId: slots[2].id,
  date: '2027-03-09',
  status: 'cancelled',
});
const getTeachingDay = createTeachingDayLookup(
  { slots, lessons: [cancelledLesson] },
  getSchoolYear('2026/27'),
);

const createAbsence = (date, fields = {}) =>
  createRecord('absences', { studentId: jan.id, date, ...fields });
const listUnexcused = (absences, range?) =>
  listUnexcusedAbsences({ students: [jan], absences }, getTeachingDay, range);

test('one action excuses four lessons from Monday to Wednesday, and not Friday', () => {
  const absences = ['01', '02', '03', '05'].map((day) => createAbsence(`2027-03-${day}`));
  const [{ entries }] = listUnexcused(absences, { from: '2027-03-01', to: '2027-03-03' });

  const changes = buildExcuseChanges(entries, '');

  const updated = absences.map((absence) => ({
    ...absence,
    ...changes.find(({ id }) => id === absence.id)?.patch,
  }));
  expect(countAbsences(updated, getTeachingDay)).toMatchObject({
    excusedLessons: 4,
    unexcusedLessons: 1,
  });
});

test('an excuse keeps the earlier reason', () => {
  const [{ entries }] = listUnexcused([createAbsence('2027-03-01', { reason: 'Went home' })]);
  expect(buildExcuseChanges(entries, ' Flu ')[0].patch.reason).toBe('Went home; Flu');
});

test.each([
  ['lateness', [createAbsence('2027-03-01', { periods: [1], lateMinutes: 5 })]],
  ['a school event', [createAbsence('2027-03-01', { schoolEvent: true })]],
  ['a lesson that was cancelled afterwards', [createAbsence('2027-03-09', { periods: [3] })]],
  [
    'a lesson that another entry excuses',
    [createAbsence('2027-03-01', { periods: [1] }), createAbsence('2027-03-01', { excused: true })],
  ],
])('%s needs no excuse', (_title, absences) => {
  expect(listUnexcused(absences)).toEqual([]);
});
