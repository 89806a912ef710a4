import {
  absenceDraftSchema,
  buildAbsenceChanges,
  createAbsenceDraft,
  createTeachingDayLookup,
  listAbsenceEntries,
  planAbsence,
} from '../../../src/domain/absences';
import { getSchoolYear } from '../../../src/domain/calendar';
import { createEditContext, createRecord } from '../../support/records';

const MONDAY = '2027-03-01';
const context = createEditContext();
const student = createRecord('students');
const year = {
  ...getSchoolYear('2026/27'),
  holidays: [{ name: 'Training day', from: '2027-03-08', to: '2027-03-08' }],
};
const slots = [1, 2, 5].map((period) => createRecord('slots', { weekday: 1, period }));
const getTeachingDay = createTeachingDayLookup({ slots, lessons: [] }, year);

const createAbsence = (fields) =>
  createRecord('absences', { studentId: student.id, date: MONDAY, ...fields });
const createDraft = (fields) => ({
  ...createAbsenceDraft({ studentId: student.id, date: MONDAY, periods: 'day' }),
  ...fields,
});
const createTarget = (fields) => ({ student, absences: [], year, getTeachingDay, ...fields });
const buildChanges = (draft, target) =>
  buildAbsenceChanges(context, planAbsence(draft, target), target);

describe('absenceDraftSchema', () => {
  test.each([
    [{ studentId: '' }, 'studentRequired'],
    [{ date: '' }, 'dateRequired'],
    [{ extent: 'days', endDate: '2027-02-28' }, 'endBeforeStart'],
    [{ extent: 'periods' }, 'periodRequired'],
    [{ lateMinutes: '301' }, 'lateMinutesInvalid'],
    [{ lateMinutes: '-5' }, 'lateMinutesInvalid'],
    [{ lateMinutes: '2,5' }, 'lateMinutesInvalid'],
    [{ lateMinutes: '1e2' }, 'lateMinutesInvalid'],
  ])('refuses %j as %s', (fields, expected) => {
    const { error } = absenceDraftSchema.safeParse(createDraft(fields));
    expect(error.issues.map((issue) => issue.message)).toEqual([expected]);
  });

  test.each(['', '0', ' 300 '])('accepts %j minutes late', (lateMinutes) => {
    expect(absenceDraftSchema.safeParse(createDraft({ lateMinutes })).success).toBe(true);
  });
});

describe('several days in one entry', () => {
  const draft = createDraft({ extent: 'days', date: '2027-03-04', endDate: '2027-03-09' });
  const listPlannedDates = (target) => planAbsence(draft, target).entries.map(({ date }) => date);

  test('skip weekends and holidays', () => {
    expect(listPlannedDates(createTarget({}))).toEqual(['2027-03-04', '2027-03-05', '2027-03-09']);
  });

  test("end with the student's last day in the class", () => {
    const target = createTarget({ student: { ...student, leftOn: '2027-03-05' } });
    expect(listPlannedDates(target)).toEqual(['2027-03-04', '2027-03-05']);
  });

  test('are refused if none is a school day', () => {
    const weekend = { ...draft, date: '2027-03-06', endDate: '2027-03-07' };
    expect(planAbsence(weekend, createTarget({})).error).toBe('noSchoolDay');
  });
});

test('an absence before the student joined is refused', () => {
  const target = createTarget({ student: { ...student, joinedOn: '2027-03-02' } });
  expect(planAbsence(createDraft({}), target).error).toBe('notEnrolled');
});

test('a cancelled lesson creates no absence record', () => {
  const lessons = [createRecord('lessons', { date: MONDAY, period: 5, status: 'cancelled' })];
  const target = createTarget({
    getTeachingDay: createTeachingDayLookup({ slots, lessons }, year),
  });
  const plan = planAbsence(createDraft({ extent: 'periods', periods: [5] }), target);
  expect(plan).toMatchObject({ entries: [], error: 'noLesson' });
});

describe('the overlap rule', () => {
  const secondPeriod = createDraft({ extent: 'periods', periods: [2] });

  test.each([
    [{ periods: [1, 2] }, 1],
    [{ periods: 'day' }, 1],
    [{ periods: [1] }, 0],
    [{ periods: [2], date: '2027-03-02' }, 0],
    [{ periods: [2], studentId: 'classmate' }, 0],
  ])('period 2 beside %j has %i overlaps', (fields, expected) => {
    const target = createTarget({ absences: [createAbsence(fields)] });
    expect(planAbsence(secondPeriod, target).overlaps).toHaveLength(expected);
  });

  test('an overlap that sync created does not block editing', () => {
    const absences = [createAbsence({ periods: [2] }), createAbsence({ periods: [2, 5] })];
    const [editedEntry] = listAbsenceEntries(absences);
    expect(planAbsence(secondPeriod, createTarget({ absences, editedEntry })).overlaps).toEqual([]);
  });

  test('replacing takes only the overlapping periods from the existing entry', () => {
    const changes = buildChanges(secondPeriod, createTarget({ absences: [createAbsence({})] }));
    expect(changes.map(({ patch }) => patch.periods)).toEqual([[1, 5], [2]]);
  });
});

describe('editing an entry', () => {
  const absences = [createAbsence({}), createAbsence({})];
  const [editedEntry] = listAbsenceEntries(absences);
  const target = createTarget({ absences, editedEntry });

  test('patches the edited field of every duplicate', () => {
    const changes = buildChanges({ ...createAbsenceDraft(editedEntry), reason: 'Ill' }, target);
    expect(changes.map(({ id, patch }) => [id, patch])).toEqual(
      absences.map(({ id }) => [id, { reason: 'Ill' }]),
    );
  });

  test('extending it to several days inserts only the new dates', () => {
    const draft = createDraft({ extent: 'days', date: '2027-02-26', endDate: '2027-03-02' });
    const dates = buildChanges(draft, target).map(({ patch }) => patch.date);
    expect(dates).toEqual(['2027-02-26', '2027-03-02']);
  });
});
