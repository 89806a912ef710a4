import fc from 'fast-check';

import { getSchoolYear } from '../../../src/domain/calendar';
import { toLocalDate } from '../../../src/domain/dates';
import { listMonthStarts, resolveRange } from '../../../src/domain/evaluation';
import { listTypeAverages } from '../../../src/domain/grading/averages';
import { createGradeRecords, evaluateRecords } from '../../support/evaluation';
import { createAbsence, createRecord } from '../../support/records';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const jan = createRecord('students', { firstName: 'Jan', lastName: 'Otto' });
const zoe = createRecord('students', { firstName: 'Zoe', lastName: 'Zander' });

describe('computeEvaluation', () => {
  test('counts only the absences in the range, split into excused and unexcused', () => {
    const absences = [
      createAbsence(jan, '2027-03-02', { excused: true }),
      createAbsence(zoe, '2027-03-31', { periods: [1, 2] }),
      createAbsence(jan, '2027-04-01'),
    ];
    const evaluation = evaluateRecords({ students: [jan, zoe], absences }, { range: MARCH });
    expect(evaluation.absences).toMatchObject({
      excusedDays: 1,
      unexcusedDays: 0,
      excusedLessons: 0,
      unexcusedLessons: 2,
    });
  });

  test('an absence entered on 1 March at 00:30 local time counts in March', () => {
    const absences = [createAbsence(jan, toLocalDate(new Date(2027, 2, 1, 0, 30)))];
    const evaluation = evaluateRecords({ students: [jan], absences }, { range: MARCH });
    expect(evaluation.absences.unexcusedDays).toBe(1);
  });

  test('the absence on the last day of a student who left stays', () => {
    const students = [{ ...zoe, leftOn: '2027-03-01' }];
    const { rows } = evaluateRecords({ students, absences: [createAbsence(zoe, '2027-03-01')] });
    expect(rows[0].absences.unexcusedDays).toBe(1);
  });

  test('a student who joined after the range has no row', () => {
    const students = [jan, { ...zoe, joinedOn: '2027-04-01' }];
    const { rows } = evaluateRecords({ students }, { range: MARCH });
    expect(rows.map((row) => row.student)).toEqual([jan]);
  });

  test('the overall average follows the shares of the class', () => {
    const gradeGroups = [
      { types: ['exam'], share: 50 },
      { types: ['oral', 'homework', 'other'], share: 50 },
    ];
    const { rows } = evaluateRecords({
      schoolClass: createRecord('classes', { gradeGroups }),
      students: [jan],
      ...createGradeRecords([
        ...Array(2).fill([jan, 4, { weight: 2 }]),
        ...Array(10).fill([jan, 2, { type: 'oral' }]),
      ]),
    });
    expect(rows[0].average.value).toBe(3);
  });

  test('a row has the report grades of the half-years in the range', () => {
    const reportGrades = [1, 2].map((term) =>
      createRecord('reportGrades', { studentId: jan.id, term, value: term + 2 }),
    );
    const { rows } = evaluateRecords({ students: [jan], reportGrades }, { range: MARCH });
    expect(rows[0].reportGrades).toEqual([{ term: 2, value: 4 }]);
  });

  test("a student's evaluation holds nothing of a classmate", () => {
    const evaluation = evaluateRecords(
      {
        students: [jan, zoe],
        ...createGradeRecords([
          [jan, 2],
          [zoe, 5],
        ]),
        absences: [createAbsence(zoe, '2027-03-02')],
        notes: [createRecord('notes', { studentId: zoe.id })],
        lessons: [createRecord('lessons', { note: 'Zoe was loud' })],
      },
      { student: jan },
    );
    expect(JSON.stringify(evaluation)).not.toMatch(new RegExp(`Zoe|${zoe.id}`));
  });

  test('the notes of a class come from students, grades, exams and lessons in the range', () => {
    const { assessments, grades } = createGradeRecords([
      [jan, 2, { date: '2027-03-02', note: 'exam' }],
    ]);
    const { notes } = evaluateRecords(
      {
        students: [{ ...jan, notes: 'standing' }],
        assessments,
        grades: [{ ...grades[0], comment: 'comment' }],
        lessons: [createRecord('lessons', { date: '2027-03-04', note: 'lesson' })],
        notes: ['2027-03-03', '2027-04-01'].map((date) =>
          createRecord('notes', { studentId: jan.id, date, text: date }),
        ),
      },
      { range: MARCH },
    );
    expect(notes.map(({ text }) => text).join()).toBe('standing,lesson,2027-03-03,comment,exam');
  });

  test('a missed exam is still to write and does not count as a grade', () => {
    const exam = createRecord('assessments');
    const { missedExams, average } = evaluateRecords(
      { students: [jan], assessments: [exam], absences: [createAbsence(jan, exam.date)] },
      { student: jan },
    );
    expect([missedExams, average.value]).toEqual([[exam], null]);
  });

  test('the note on a double period is listed once', () => {
    const lessons = [1, 2].map((period) => createRecord('lessons', { period, note: 'Fire drill' }));
    expect(evaluateRecords({ lessons }).notes).toHaveLength(1);
  });

  test('every average equals the exact fraction of its grades, rounded half up', () => {
    const gradeArbitrary = fc.record({
      student: fc.constantFrom(jan, zoe),
      quarters: fc.integer({ min: 4, max: 24 }),
      tenths: fc.integer({ min: 1, max: 100 }),
      type: fc.constantFrom('exam', 'oral', 'homework', 'other'),
      date: fc.constantFrom('2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'),
    });
    const computeExpected = (grades) => {
      const numerator = grades.reduce((sum, it) => sum + it.quarters * it.tenths * 25, 0);
      const denominator = grades.reduce((sum, it) => sum + it.tenths, 0);
      if (denominator === 0) return null;
      return Number(BigInt(2 * numerator + denominator) / BigInt(2 * denominator)) / 100;
    };
    fc.assert(
      fc.property(fc.array(gradeArbitrary, { maxLength: 40, size: 'max' }), (grades) => {
        const records = createGradeRecords(
          grades.map(({ student, quarters, tenths, type, date }) => [
            student,
            quarters / 4,
            { type, date, weight: tenths / 10 },
          ]),
        );
        const evaluation = evaluateRecords({ students: [jan, zoe], ...records }, { range: MARCH });
        const rows = evaluation.rows.map((row) => ({
          ...row,
          typeAverages: listTypeAverages(row.entries),
        }));
        for (const { student, average, typeAverages } of [evaluation, ...rows]) {
          const counted = grades.filter(
            (it) => it.date.startsWith('2027-03') && (!student || it.student === student),
          );
          expect(average.value).toBe(computeExpected(counted));
          expect(typeAverages.map((it) => it.average.value)).toEqual(
            typeAverages.map(({ type }) =>
              computeExpected(counted.filter((it) => it.type === type)),
            ),
          );
        }
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});

describe('range presets', () => {
  const year = { ...getSchoolYear('2026/27'), startDate: '2026-09-15', endDate: '2027-07-01' };
  const noRecords = { assessments: [], absences: [], notes: [] };

  test.each([
    [{ preset: 'schoolYear' }, '2026-09-15', '2027-07-01'],
    [{ preset: 'firstTerm' }, '2026-09-15', '2027-01-31'],
    [{ preset: 'secondTerm' }, '2027-02-01', '2027-07-01'],
    [{ preset: 'month', date: '2027-02-10' }, '2027-02-01', '2027-02-28'],
  ])('%j runs from %s to %s', (selection, from, to) => {
    expect(resolveRange(selection, year, noRecords)).toEqual({ from, to });
  });

  test('the school year includes entries that are dated outside of it', () => {
    const records = {
      ...noRecords,
      assessments: [{ date: '2027-07-02' }],
      absences: [{ date: '2026-09-14' }],
    };
    expect(resolveRange({ preset: 'schoolYear' }, year, records)).toEqual({
      from: '2026-09-14',
      to: '2027-07-02',
    });
  });

  test.each([
    ['firstTerm', '2026-09-14', '2027-01-31'],
    ['secondTerm', '2027-02-01', '2027-07-02'],
  ])('%s includes the grades dated beyond its end of the year', (preset, from, to) => {
    const assessments = [{ date: '2026-09-14' }, { date: '2027-07-02' }];
    expect(resolveRange({ preset }, year, { ...noRecords, assessments })).toEqual({ from, to });
  });

  test('the months of a year include its partial first and last month', () => {
    const starts = listMonthStarts(year);
    expect([starts.length, starts[0], starts.at(-1)]).toEqual([11, '2026-09-01', '2027-07-01']);
  });
});
