import {
  buildBellTimeChanges,
  buildExtraLessons,
  buildLessonUpdate,
  buildStatusChanges,
  DEFAULT_BELL_TIMES,
  findBellTimeError,
  findUpcomingEntry,
  groupLessons,
  listAgenda,
  listLessons,
  listLessonsOn,
  shiftBellTimes,
} from '../../../src/domain/calendar';
import {
  applyChanges,
  CHRISTMAS,
  createLesson,
  createSchedule,
  createSlot,
  listTopics,
  YEAR,
} from '../../support/calendar';
import { CLASS_ID, createEditContext } from '../../support/records';

const MONDAY = '2027-01-11';
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const context = createEditContext();
const first = createSlot(1, 1);
const second = createSlot(1, 2);

const listDatesInJanuary = (overrides, year = YEAR) =>
  listLessons(createSchedule(overrides), year, JANUARY).map(({ date }) => date.slice(8));
const listBlocksOnMonday = (overrides) =>
  groupLessons(listLessonsOn(createSchedule(overrides), YEAR, MONDAY));

describe('generated lessons', () => {
  test('a slot for odd weeks generates lessons only in those', () => {
    const slots = [createSlot(1, 1, { weekPattern: 'odd' })];
    expect(listDatesInJanuary({ slots })).toEqual(['04', '18']);
  });

  test('a slot generates lessons from its first to its last valid date', () => {
    const slots = [createSlot(1, 1, { validFrom: '2027-01-11', validUntil: '2027-01-18' })];
    expect(listDatesInJanuary({ slots })).toEqual(['11', '18']);
  });

  test('no lesson is generated in holidays', () => {
    const year = { ...YEAR, holidays: [CHRISTMAS] };
    expect(listDatesInJanuary({ slots: [first] }, year)).toEqual(['11', '18', '25']);
  });

  test('the same slot created on two devices generates one lesson', () => {
    expect(listDatesInJanuary({ slots: [first, createSlot(1, 1)] })).toHaveLength(4);
  });

  test('the first edit stores the lesson under its derived id, with only that field as an edit', () => {
    const [{ primary }] = listBlocksOnMonday({ slots: [first] });
    const [change] = buildLessonUpdate(primary, { topic: 'Fractions', note: '' }, context);
    expect(change.id).toBe(createLesson(first, MONDAY).id);
    expect(change.patch).toEqual({ topic: 'Fractions', deletedAt: null });
  });
});

describe('stored lessons', () => {
  test.each([{ topic: 'A' }, { note: 'Fire drill' }, { status: 'held' }])(
    'a lesson with %j stays listed without its slot',
    (fields) => {
      expect(listDatesInJanuary({ lessons: [createLesson(first, MONDAY, fields)] })).toEqual([
        '11',
      ]);
    },
  );

  test('an empty lesson disappears with its slot', () => {
    expect(listDatesInJanuary({ lessons: [createLesson(first, MONDAY)] })).toEqual([]);
  });

  test('a lesson joins the slot that replaced its own', () => {
    const lessons = [createLesson(first, MONDAY, { topic: 'A' })];
    expect(
      listBlocksOnMonday({ slots: [createSlot(1, 1, { room: '202' })], lessons }),
    ).toMatchObject([{ room: '202', primary: { record: { topic: 'A' } } }]);
  });

  test('two records of one period are both listed', () => {
    const lessons = [
      createLesson(first, MONDAY, { topic: 'A' }),
      createLesson(createSlot(1, 1), MONDAY, { topic: 'B' }),
    ];
    expect(listTopics({ slots: [first], lessons }).sort()).toEqual(['01-11 A', '01-11 B']);
  });

  test('an extra lesson is listed on a Saturday', () => {
    const draft = { classId: CLASS_ID, date: '2027-01-16', periods: [3], room: '' };
    const records = applyChanges(createSchedule(), buildExtraLessons(draft, context));
    expect(listDatesInJanuary(records)).toEqual(['16']);
  });
});

describe('double periods', () => {
  test('consecutive periods form one block', () => {
    const blocks = listBlocksOnMonday({ slots: [createSlot(1, 10), second, first] });
    expect(blocks.map((block) => block.periods)).toEqual([[1, 2], [10]]);
  });

  test('a cancelled half is a block of its own', () => {
    const lessons = [createLesson(second, MONDAY, { status: 'cancelled' })];
    const blocks = listBlocksOnMonday({ slots: [first, second], lessons });
    expect(blocks.map((block) => block.status)).toEqual(['planned', 'cancelled']);
  });

  test('a status applies to both periods', () => {
    const records = createSchedule({ slots: [first, second] });
    const [block] = listBlocksOnMonday(records);
    const { lessons } = applyChanges(records, buildStatusChanges(block.lessons, 'held', context));
    expect(lessons.map((lesson) => lesson.status)).toEqual(['held', 'held']);
  });
});

describe('agenda', () => {
  const createSources = (overrides, storedYears = []) => ({
    classes: [createSchedule({ slots: [first, createSlot(1, 5)], ...overrides })],
    storedYears,
    bellTimes: DEFAULT_BELL_TIMES,
  });

  test.each([
    ['07:00', MONDAY, 1],
    ['08:44', MONDAY, 1],
    ['08:45', MONDAY, 5],
    ['12:30', '2027-01-18', 1],
  ])('at %s the upcoming lesson is on %s in period %i', (time, date, period) => {
    expect(findUpcomingEntry(createSources({}), MONDAY, time)).toMatchObject({
      date,
      periods: [period],
    });
  });

  test('a cancelled lesson is not upcoming', () => {
    const lessons = [createLesson(first, MONDAY, { status: 'cancelled' })];
    expect(findUpcomingEntry(createSources({ lessons }), MONDAY, '08:10').periods).toEqual([5]);
  });

  test('in holidays the upcoming lesson is the first one after them', () => {
    const sources = createSources({}, [{ ...YEAR, holidays: [CHRISTMAS] }]);
    expect(findUpcomingEntry(sources, '2026-12-23', '10:00').date).toBe(MONDAY);
  });

  test('a lesson at 08:00 on 22 March 2027 is at 08:00 after the clock change', () => {
    const range = { from: '2027-03-22', to: '2027-03-29' };
    expect(listAgenda(createSources({ slots: [first] }), range)).toMatchObject([
      { date: '2027-03-22', startTime: '08:00' },
      { date: '2027-03-29', startTime: '08:00' },
    ]);
  });
});

describe('bell times', () => {
  const earlier = shiftBellTimes(DEFAULT_BELL_TIMES, 1, { startTime: '07:45', endTime: '08:30' });

  test('later periods move with the edited one', () => {
    expect(earlier[2]).toEqual({ startTime: '09:40', endTime: '10:25' });
  });

  test.each([
    ['08:40', '09:25', 'overlapsPrevious'],
    ['09:00', '09:00', 'endsBeforeStart'],
    ['08:45', '09:30', undefined],
  ])('period 2 from "%s" to "%s" has the error %s', (startTime, endTime, expected) => {
    const bellTimes = shiftBellTimes(DEFAULT_BELL_TIMES, 2, { startTime, endTime });
    expect(findBellTimeError(bellTimes, 2)).toBe(expected);
  });

  test('new times reach current slots and leave ended ones', () => {
    const records = { slots: [createSlot(1, 1, { validUntil: '2026-12-31' }), first] };
    const { slots } = applyChanges(records, buildBellTimeChanges(earlier, records.slots, context));
    expect(slots.map((slot) => slot.startTime)).toEqual(['08:00', '07:45']);
  });
});
