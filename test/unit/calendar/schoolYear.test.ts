import {
  appendWeekCycle,
  buildSchoolYearChanges,
  createHolidaySchema,
  createTermDatesSchema,
  getSchoolYear,
  getTermRange,
  getWeekNumber,
  getWeekParity,
  listChangedPastDates,
  listSchoolDays,
  mergeHolidays,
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
import { createEditContext, createRecord } from '../../support/records';

describe('school year', () => {
  test('a stored year replaces the default one', () => {
    const stored = { ...YEAR, startDate: '2026-09-14' };
    expect(getSchoolYear('2026/27', [stored])).toBe(stored);
  });

  test('the half-years cover the year without a gap', () => {
    expect([getTermRange(YEAR, 1), getTermRange(YEAR, 2)]).toEqual([
      { from: '2026-08-01', to: '2027-01-31' },
      { from: '2027-02-01', to: '2027-07-31' },
    ]);
  });

  test('school days skip weekends and holidays', () => {
    const year = { ...YEAR, holidays: [CHRISTMAS] };
    expect(listSchoolDays(year, { from: '2026-12-19', to: '2027-01-11' })).toEqual([
      '2026-12-21',
      '2026-12-22',
      '2027-01-11',
    ]);
  });

  test('a range after the end of the year has no school days', () => {
    const year = { ...YEAR, endDate: '2027-07-14' };
    expect(listSchoolDays(year, { from: '2027-09-01', to: '2027-09-30' })).toEqual([]);
  });

  test.each([
    [{ secondTermStartDate: '2026-07-01' }, 'beforeStart'],
    [{ endDate: '2027-01-15' }, 'beforeSecondTerm'],
    [{ endDate: '2072-07-31' }, 'outsideYear'],
    [{ startDate: '' }, 'missingDate'],
  ])('the dates %j are refused as %s', (dates, expected) => {
    const result = createTermDatesSchema('2026/27').safeParse({ ...YEAR, ...dates });
    expect(result.error.issues[0].message).toBe(expected);
  });
});

describe('week parity', () => {
  const createYear = (cycle, holidays = []) => ({
    ...YEAR,
    holidays,
    weekCycles: [{ validFrom: null, anchorDate: '2026-12-14', skipsHolidays: false, ...cycle }],
  });
  const oneWeekOff = { name: 'Christmas', from: '2026-12-23', to: '2027-01-03' };

  test('ISO weeks 53 and 1 are both odd', () => {
    const mondays = ['2026-12-28', '2027-01-04'];
    expect(mondays.map(getWeekNumber)).toEqual([53, 1]);
    expect(mondays.map((date) => getWeekParity(YEAR, date))).toEqual(['odd', 'odd']);
  });

  test('with 14 December 2026 as week A, 11 January 2027 is A although it is ISO-even', () => {
    expect(getWeekParity(YEAR, '2027-01-11')).toBe('even');
    expect(getWeekParity(createYear({}), '2027-01-11')).toBe('odd');
  });

  test('the alternation also runs backwards from the chosen week', () => {
    expect(getWeekParity(createYear({}), '2026-12-11')).toBe('even');
  });

  test('the alternation runs on through holidays unless it skips them', () => {
    expect(getWeekParity(createYear({}, [oneWeekOff]), '2027-01-04')).toBe('even');
  });

  test('skipping leaves out only the weeks that are wholly holidays', () => {
    const year = createYear({ skipsHolidays: true }, [oneWeekOff]);
    expect(['2026-12-21', '2027-01-04'].map((date) => getWeekParity(year, date))).toEqual([
      'even',
      'odd',
    ]);
  });

  test('a new cycle leaves the weeks before its start as they were', () => {
    const cycle = { validFrom: '2027-01-11', anchorDate: '2027-01-11', skipsHolidays: false };
    const year = { ...YEAR, weekCycles: appendWeekCycle(YEAR, cycle) };
    expect(['2027-01-04', '2027-01-11'].map((date) => getWeekParity(year, date))).toEqual([
      'odd',
      'odd',
    ]);
  });
});

describe('holidays', () => {
  const monday = createSlot(1, 1);
  const weekOff = { name: 'Winter', from: '2027-02-01', to: '2027-02-05' };

  test.each([
    [{ to: '2027-01-01' }, 'beforeStart'],
    [{ from: '2025-02-01', to: '2025-02-05' }, 'outsideYear'],
    [{ name: ' ' }, 'missingName'],
  ])('the holiday %j is refused as %s', (fields, expected) => {
    const result = createHolidaySchema(YEAR).safeParse({ ...weekOff, ...fields });
    expect(result.error.issues.map((issue) => issue.message)).toEqual([expected]);
  });

  test('adding the same holidays again doubles none', () => {
    expect(mergeHolidays([weekOff], [weekOff, CHRISTMAS])).toEqual([CHRISTMAS, weekOff]);
  });

  test('a new holiday moves the lessons planned in it, and those after it', () => {
    const records = createSchedule({
      slots: [monday],
      lessons: [
        createLesson(monday, '2027-02-01', { topic: 'A' }),
        createLesson(monday, '2027-02-08', { topic: 'B' }),
      ],
    });
    const changes = buildSchoolYearChanges(
      YEAR,
      { holidays: [weekOff] },
      [records],
      createEditContext(),
    );
    const result = applyChanges(records, changes);
    expect(listTopics(result, result.schoolYears[0])).toEqual(['02-08 A', '02-15 B']);
  });

  test('a past holiday reports the dates on which a class with entries loses lessons', () => {
    const absences = [createRecord('absences', { date: '2026-11-02' })];
    const records = createSchedule({ slots: [monday], absences });
    const patch = { holidays: [CHRISTMAS, weekOff] };
    expect(listChangedPastDates(YEAR, patch, [records], '2027-01-11')).toEqual([
      '2026-12-28',
      '2027-01-04',
    ]);
  });

  test('a holiday reports today once an absence is recorded for it', () => {
    const today = '2027-01-11';
    const absences = [createRecord('absences', { date: today })];
    const records = createSchedule({ slots: [monday], absences });
    const patch = { holidays: [{ name: 'Snow day', from: today, to: today }] };
    expect(listChangedPastDates(YEAR, patch, [records], today)).toEqual([today]);
  });

  test('a past holiday reports no date for a class without entries', () => {
    const records = createSchedule({ slots: [monday] });
    expect(listChangedPastDates(YEAR, { holidays: [CHRISTMAS] }, [records], '2027-01-11')).toEqual(
      [],
    );
  });
});
