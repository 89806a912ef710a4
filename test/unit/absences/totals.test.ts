import fc from 'fast-check';

import { countAbsences } from '../../../src/domain/absences';
import { createRecord } from '../../support/records';

const ZERO = {
  excusedDays: 0,
  unexcusedDays: 0,
  excusedLessons: 0,
  unexcusedLessons: 0,
  lateCount: 0,
  lateMinutes: 0,
};

const createAbsence = (fields) => createRecord('absences', { studentId: 'jan', ...fields });

const countOnDay = (entries, day = {}) =>
  countAbsences(entries.map(createAbsence), () => ({
    periods: [1, 2, 5],
    cancelledPeriods: [],
    isHoliday: false,
    ...day,
  }));

describe('countAbsences', () => {
  test.each([
    ['a whole day counts as its lessons', [{}], {}, { unexcusedLessons: 3 }],
    ['a whole day without lessons counts as one day', [{}], { periods: [] }, { unexcusedDays: 1 }],
    [
      'a whole day never counts as both a day and lessons',
      [{ excused: true }, { periods: [1] }],
      { periods: [] },
      { excusedDays: 1 },
    ],
    [
      'listed periods count in a class without a timetable',
      [{ periods: [3, 4] }],
      { periods: [] },
      { unexcusedLessons: 2 },
    ],
    [
      'lateness is no missed lesson and counts once in a double period',
      [{ periods: [1, 2], lateMinutes: 10 }],
      {},
      { lateCount: 1, lateMinutes: 10 },
    ],
    [
      'the longer of two overlapping latenesses counts',
      [
        { periods: [1], lateMinutes: 5 },
        { periods: [1, 2], lateMinutes: 15 },
      ],
      {},
      { lateCount: 1, lateMinutes: 15 },
    ],
    [
      'overlapping entries count as a union in which excused wins',
      [{ periods: [1, 2] }, { periods: [2, 5], excused: true }],
      {},
      { unexcusedLessons: 1, excusedLessons: 2 },
    ],
    ['a cancelled lesson is not missed', [{}], { cancelledPeriods: [5] }, { unexcusedLessons: 2 }],
    [
      'lateness for a cancelled lesson does not count',
      [{ periods: [5], lateMinutes: 10 }],
      { cancelledPeriods: [5] },
      {},
    ],
    ['a wholly cancelled day counts as nothing', [{}], { cancelledPeriods: [1, 2, 5] }, {}],
    ['a holiday counts as nothing', [{}], { periods: [], isHoliday: true }, {}],
    ['a school event is no missed lesson', [{ periods: [1, 2], schoolEvent: true }], {}, {}],
  ])('%s', (_title, entries, day, expected) => {
    expect(countOnDay(entries, day)).toEqual({ ...ZERO, ...expected });
  });

  test('a range includes both of its ends and nothing beyond', () => {
    const absences = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'].map((date) =>
      createAbsence({ date }),
    );
    const getDay = () => ({ periods: [], cancelledPeriods: [], isHoliday: false });
    const totals = countAbsences(absences, getDay, { from: '2027-03-01', to: '2027-03-31' });
    expect(totals.unexcusedDays).toBe(2);
  });
});

describe('countAbsences against a day-by-day count', () => {
  const DATES = ['2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04', '2027-03-05'];
  const STUDENT_IDS = ['jan', 'mia'];
  const PERIODS = [1, 2, 3, 4];

  const dayArbitrary = fc.subarray(PERIODS).chain((periods) =>
    fc.record({
      periods: fc.constant(periods),
      cancelledPeriods: fc.subarray(periods),
      isHoliday: periods.length === 0 ? fc.boolean() : fc.constant(false),
    }),
  );
  const common = {
    studentId: fc.constantFrom(...STUDENT_IDS),
    date: fc.constantFrom(...DATES),
    excused: fc.boolean(),
  };
  const absenceArbitrary = fc
    .oneof(
      fc.record({
        ...common,
        periods: fc.oneof(fc.constant('day'), fc.subarray(PERIODS, { minLength: 1 })),
        schoolEvent: fc.constantFrom(false, false, null, true),
      }),
      fc.record({
        ...common,
        periods: fc.subarray(PERIODS, { minLength: 1, maxLength: 1 }),
        lateMinutes: fc.integer({ min: 0, max: 45 }),
      }),
    )
    .map(createAbsence);
  const absencesArbitrary = fc.array(absenceArbitrary, { maxLength: 30, size: 'max' });
  const calendarArbitrary = fc
    .array(dayArbitrary, { minLength: DATES.length, maxLength: DATES.length })
    .map((days) => (date) => days[DATES.indexOf(date)]);

  function addStudentDay(totals, records, day) {
    const addCell = (cell, unit) => {
      if (cell.length === 0 || cell.some((record) => record.schoolEvent)) return;
      const minutes = Math.max(...cell.map((record) => record.lateMinutes));
      if (minutes > 0) {
        totals.lateCount += 1;
        totals.lateMinutes += minutes;
      } else if (unit) {
        totals[(cell.some((record) => record.excused) ? 'excused' : 'unexcused') + unit] += 1;
      }
    };
    const wholeDay = records.filter((record) => record.periods === 'day');
    const countsAsDay = day.periods.length === 0 && wholeDay.length > 0;
    if (countsAsDay) addCell(wholeDay, 'Days');
    const isDayCancelled =
      day.periods.length > 0 && day.cancelledPeriods.length === day.periods.length;
    for (const period of PERIODS.filter((period) => !day.cancelledPeriods.includes(period))) {
      const listed = records.filter(({ periods }) => periods !== 'day' && periods.includes(period));
      if (listed.length === 0 && !day.periods.includes(period)) continue;
      addCell([...listed, ...(isDayCancelled ? [] : wholeDay)], countsAsDay ? null : 'Lessons');
    }
  }

  test('the totals of any range are equal', () => {
    const indexArbitrary = fc.nat(DATES.length - 1);
    fc.assert(
      fc.property(
        absencesArbitrary,
        calendarArbitrary,
        indexArbitrary,
        indexArbitrary,
        (absences, getDay, firstIndex, lastIndex) => {
          const expected = { ...ZERO };
          for (const date of DATES.slice(firstIndex, lastIndex + 1)) {
            if (getDay(date).isHoliday) continue;
            for (const id of STUDENT_IDS) {
              const records = absences.filter((it) => it.date === date && it.studentId === id);
              addStudentDay(expected, records, getDay(date));
            }
          }
          const range = { from: DATES[firstIndex], to: DATES[lastIndex] };
          expect(countAbsences(absences, getDay, range)).toEqual(expected);
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });

  test('neither duplicates nor the order of records change the totals', () => {
    fc.assert(
      fc.property(absencesArbitrary, calendarArbitrary, (absences, getDay) => {
        const duplicates = absences.map(({ id, ...fields }) => createAbsence(fields)).reverse();
        expect(countAbsences([...duplicates, ...absences], getDay)).toEqual(
          countAbsences(absences, getDay),
        );
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
