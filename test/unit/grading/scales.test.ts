import { listGradeEntries } from '../../../src/domain/grading/entries';
import {
  countGradesBlockingScale,
  isFailing,
  normalizeGrade,
} from '../../../src/domain/grading/scales';
import { buildTrendSeries, computeDistribution } from '../../../src/domain/grading/statistics';
import { createRecord } from '../../support/records';
import { createGradeRecords } from './gradeRecords';

describe('normalizeGrade', () => {
  it.each([
    ['1-6', 1, 6],
    ['15-0', 15, 0],
    ['percent', 100, 0],
  ])('maps the best grade of %s to 1 and the worst to 0', (scale, best, worst) => {
    expect([normalizeGrade(best, scale), normalizeGrade(worst, scale)]).toEqual([1, 0]);
  });
});

describe('isFailing', () => {
  it.each([
    ['1-6', 4.49, 4.5],
    ['15-0', 4.5, 4.49],
    ['percent', 50, 49.99],
  ])('on %s passes %d and fails %d', (scale, passingValue, failingValue) => {
    expect([isFailing(passingValue, scale), isFailing(failingValue, scale)]).toEqual([false, true]);
  });
});

describe('countGradesBlockingScale', () => {
  const schoolClass = createRecord('classes', { gradeScale: '1-6' });

  it('is 0 for a class without grades', () => {
    expect(countGradesBlockingScale({ schoolClass, grades: [], reportGrades: [] }, '15-0')).toBe(0);
  });

  it('counts grades and report grades, even if their values exist on the new scale', () => {
    const grades = [createRecord('grades', { value: 2 })];
    const reportGrades = [createRecord('reportGrades', { value: 2, scale: '1-6' })];

    expect(countGradesBlockingScale({ schoolClass, grades, reportGrades }, '15-0')).toBe(2);
  });

  it('allows the scale that the grades were entered on', () => {
    const grades = [createRecord('grades', { value: 12, scale: '15-0' })];

    expect(countGradesBlockingScale({ schoolClass, grades, reportGrades: [] }, '15-0')).toBe(0);
  });
});

describe('computeDistribution', () => {
  const countByLabel = (values, scale) =>
    Object.fromEntries(
      computeDistribution(
        values.map((value) => ({ value })),
        scale,
      )
        .filter(({ count }) => count > 0)
        .map(({ label, count }) => [label, count]),
    );

  it('counts tendencies as their whole grade', () => {
    expect(countByLabel([1.75, 2, 2.25, 2.5, 6], '1-6')).toEqual({ 2: 3, 3: 1, 6: 1 });
  });

  it('counts zero points', () => {
    expect(countByLabel([0, 15], '15-0')).toEqual({ 0: 1, 15: 1 });
  });

  it('counts percentages in bands of ten, with 100 in the top band', () => {
    expect(countByLabel([100, 90, 89.9, 0], 'percent')).toEqual({
      '90–100': 2,
      '80–89': 1,
      '0–9': 1,
    });
  });
});

describe('buildTrendSeries', () => {
  it('orders the grades by the date of their assessment', () => {
    const records = createGradeRecords([
      { date: '2027-02-01', value: 1 },
      { date: '2026-10-01', value: 4 },
    ]);

    const series = buildTrendSeries(listGradeEntries(records));

    expect(series.map(({ value }) => value)).toEqual([4, 1]);
  });
});
