import { countAbsences, createTeachingDayLookup } from '../../../src/domain/absences';
import {
  buildNewTimetable,
  buildSlotEdit,
  DEFAULT_BELL_TIMES,
  findBlockingSlot,
  findOverlap,
  getSlotGroup,
  listLessons,
} from '../../../src/domain/calendar';
import {
  applyChanges,
  createLesson,
  createSchedule,
  createSlot,
  YEAR,
} from '../../support/calendar';
import { CLASS_ID, createEditContext, createId, createRecord } from '../../support/records';

const TODAY = '2027-01-08';
const context = createEditContext(TODAY);
const otherClass = createRecord('classes', { id: createId(), name: '8a' });
const pastAbsences = [createRecord('absences', { date: '2026-11-02' })];

const createTimetable = (classes, overrides = {}) => ({
  classes,
  year: YEAR,
  bellTimes: DEFAULT_BELL_TIMES,
  today: TODAY,
  date: TODAY,
  isDateChosen: false,
  ...overrides,
});
const createValues = (overrides = {}) => ({
  classId: CLASS_ID,
  weekday: 1,
  period: 2,
  weekPattern: 'all',
  room: '101',
  subject: 'Maths',
  isDouble: false,
  ...overrides,
});
const createOtherSchedule = (slotFields) =>
  createSchedule({
    schoolClass: otherClass,
    slots: [createSlot(1, 2, { classId: otherClass.id, ...slotFields })],
  });

describe('overlap rule', () => {
  const isBlocked = (slotFields, values) => {
    const timetable = createTimetable([createSchedule(), createOtherSchedule(slotFields)]);
    return !!findBlockingSlot(timetable, [], createValues(values));
  };

  test.each([
    ['all', 'all', true],
    ['all', 'odd', true],
    ['even', 'all', true],
    ['odd', 'odd', true],
    ['odd', 'even', false],
  ])('%s weeks against %s weeks in one cell: blocked is %s', (existing, added, expected) => {
    expect(isBlocked({ weekPattern: existing }, { weekPattern: added })).toBe(expected);
  });

  test('the second half of a double period is checked too', () => {
    expect(isBlocked({}, { period: 1, isDouble: true })).toBe(true);
  });

  test('a slot does not block its own edit', () => {
    const slots = [createSlot(1, 2)];
    const timetable = createTimetable([createSchedule({ slots })]);
    expect(findBlockingSlot(timetable, slots, createValues({ room: '202' }))).toBeUndefined();
  });

  test.each([
    [{ validUntil: '2026-10-31' }, { validFrom: '2026-11-01', validUntil: null }],
    [{ validFrom: '2027-02-01' }, { validFrom: null, validUntil: '2027-01-31' }],
  ])('beside a slot with %j a new one gets %j', (validity, expected) => {
    const timetable = createTimetable([createSchedule(), createOtherSchedule(validity)]);
    expect(buildSlotEdit(timetable, [], createValues(), context)).toMatchObject([
      { patch: expected },
    ]);
  });

  test('slots that overlap after a merge are both flagged', () => {
    const slots = [createSlot(1, 2), ...createOtherSchedule({}).slots];
    expect(slots.map((slot) => findOverlap(slot, slots, YEAR))).toEqual([slots[1], slots[0]]);
  });
});

describe('editing a slot', () => {
  const editSlots = (records, values, overrides = {}) => {
    const timetable = createTimetable([records], overrides);
    return applyChanges(records, buildSlotEdit(timetable, records.slots, values, context)).slots;
  };

  test('a double period is two slots with their bell times', () => {
    expect(editSlots(createSchedule(), createValues({ isDouble: true }))).toMatchObject([
      { period: 2, startTime: '08:50', subject: null },
      { period: 3, startTime: '09:55', subject: null },
    ]);
  });

  test('without past entries a slot is corrected in place', () => {
    const slot = createSlot(1, 2);
    const timetable = createTimetable([createSchedule({ slots: [slot] })]);
    expect(buildSlotEdit(timetable, [slot], createValues({ room: '202' }), context)).toEqual([
      { table: 'slots', id: slot.id, classId: CLASS_ID, patch: { room: '202' } },
    ]);
  });

  test('with past entries a new slot starts today', () => {
    const records = createSchedule({ absences: pastAbsences });
    expect(editSlots(records, createValues())).toMatchObject([{ validFrom: TODAY }]);
  });

  test('with past entries a removed slot ends yesterday', () => {
    const records = createSchedule({ slots: [createSlot(1, 2)], absences: pastAbsences });
    expect(editSlots(records, null)).toMatchObject([{ validUntil: '2027-01-07' }]);
  });

  test('an edit from a chosen date splits the slot there', () => {
    const records = createSchedule({ slots: [createSlot(1, 2)] });
    const chosen = { date: '2027-02-01', isDateChosen: true };
    expect(editSlots(records, createValues({ room: '202' }), chosen)).toMatchObject([
      { room: '202', validFrom: '2027-02-01' },
      { room: '101', validUntil: '2027-01-31' },
    ]);
  });

  test('saving an unchanged form writes nothing', () => {
    const records = createSchedule({ slots: [createSlot(1, 2)], absences: pastAbsences });
    expect(
      buildSlotEdit(createTimetable([records]), records.slots, createValues(), context),
    ).toEqual([]);
  });

  test('three equal slots in a row are a double and a single period', () => {
    const slots = [3, 4, 5].map((period) => createSlot(1, period));
    const groups = slots.map((slot) => getSlotGroup(slot, slots).map(({ period }) => period));
    expect(groups).toEqual([[3, 4], [3, 4], [5]]);
  });
});

describe('with an absence recorded today', () => {
  const TOMORROW = '2027-01-09';
  const friday = createSlot(5, 2);
  const wholeDay = createRecord('absences', { date: TODAY, periods: 'day' });
  const doublePeriod = createValues({ weekday: 5, isDouble: true });
  const getTotals = (records) =>
    countAbsences(records.absences, createTeachingDayLookup(records, YEAR));

  test.each([
    ['adding a period', { absences: [wholeDay, ...pastAbsences] }, doublePeriod],
    ['removing the slot', { absences: [wholeDay, ...pastAbsences] }, null],
    ['editing a class without earlier entries', { absences: [wholeDay] }, doublePeriod],
    [
      'removing the slot of a cancelled lesson',
      {
        absences: [{ ...wholeDay, periods: [2] }],
        lessons: [createLesson(friday, TODAY, { status: 'cancelled', topic: '' })],
      },
      null,
    ],
  ])('%s keeps the totals', (_, entries, values) => {
    const records = createSchedule({ slots: [friday], ...entries });
    const changes = buildSlotEdit(createTimetable([records]), [friday], values, context);
    expect(getTotals(applyChanges(records, changes))).toEqual(getTotals(records));
  });

  test.each([
    [null, TODAY],
    [TOMORROW, TOMORROW],
  ])("another class's slot with validFrom %s is edited from %s", (validFrom, expected) => {
    const slots = [createSlot(1, 2, { validFrom })];
    const classes = [
      createSchedule({ slots, absences: pastAbsences }),
      createSchedule({ schoolClass: otherClass, absences: [wholeDay] }),
    ];
    const timetable = createTimetable(classes, { date: TOMORROW });
    const changes = buildSlotEdit(timetable, slots, createValues({ room: '202' }), context);
    expect(applyChanges(classes[0], changes).slots).toContainEqual(
      expect.objectContaining({ room: '202', validFrom: expected }),
    );
  });
});

describe('a new timetable from a date', () => {
  const drafts = [{ weekday: 2, period: 3, room: '7', weekPattern: 'all' }];
  const buildChanges = (records) =>
    buildNewTimetable(
      { records, year: YEAR, bellTimes: DEFAULT_BELL_TIMES, from: '2027-02-01' },
      drafts,
      context,
    );
  const before = createSchedule({ slots: [createSlot(1, 1), createSlot(5, 6)] });
  const after = applyChanges(before, buildChanges(before));

  test('leaves every earlier lesson as it was', () => {
    const listEarlier = (records) =>
      listLessons(records, YEAR, { from: YEAR.startDate, to: '2027-01-31' }).map(
        ({ date, period, slot }) => [date, period, slot.id, slot.room],
      );
    expect(listEarlier(after)).toEqual(listEarlier(before));
  });

  test('generates only the new lessons from that date', () => {
    expect(listLessons(after, YEAR, { from: '2027-02-01', to: '2027-02-07' })).toMatchObject([
      { date: '2027-02-02', period: 3 },
    ]);
  });

  test('changes nothing when applied again', () => {
    expect(buildChanges(after)).toEqual([]);
  });
});
