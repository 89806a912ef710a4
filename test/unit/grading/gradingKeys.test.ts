import fc from 'fast-check';

import { listGradeEntries } from '../../../src/domain/grading/entries';
import { parseGradeInput } from '../../../src/domain/grading/gradeChanges';
import {
  computeMinPoints,
  convertPointsToGrade,
  getGradingKey,
} from '../../../src/domain/grading/gradingKeys';
import { createGradeRecords } from './gradeRecords';

const upperSchoolKey = getGradingKey({}, '15-0');
const ihkKey = getGradingKey({}, '1-6');

describe('convertPointsToGrade', () => {
  it.each([
    [50, 15],
    [27.5, 7],
    [27.49, 6],
    [10, 1],
    [9.5, 0],
  ])('grades %d of 50 as %d by the upper-school key', (points, expected) => {
    expect(convertPointsToGrade(points, 50, upperSchoolKey)).toBe(expected);
  });

  it.each([
    [92, 1],
    [91.99, 2],
    [81, 2],
    [67, 3],
    [50, 4],
    [30, 5],
    [29.5, 6],
  ])('grades %d of 100 as %d by the IHK key', (points, expected) => {
    expect(convertPointsToGrade(points, 100, ihkKey)).toBe(expected);
  });

  it('returns the percentage on the percent scale', () => {
    expect(convertPointsToGrade(20, 30, getGradingKey({}, 'percent'))).toBe(66.67);
  });

  it('gives each grade from exactly its minimum points', () => {
    const property = fc.property(
      fc.integer({ min: 2, max: 2000 }).map((halves) => halves / 2),
      fc.constantFrom(...upperSchoolKey.thresholds),
      (maxPoints, { value, minPercent }) => {
        const minPoints = computeMinPoints(minPercent, maxPoints);

        expect(convertPointsToGrade(minPoints, maxPoints, upperSchoolKey)).toBe(value);
        expect(convertPointsToGrade(minPoints - 0.001, maxPoints, upperSchoolKey)).toBe(value - 1);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('an assessment entered as points', () => {
  it('is regraded by its current key', () => {
    const gradingKey = { scale: '1-6', thresholds: [{ value: 1, minPercent: 80 }] };
    const records = createGradeRecords([{ maxPoints: 50, gradingKey, points: 41, value: 2 }]);

    expect(listGradeEntries(records)[0].value).toBe(1);
  });

  it('counts zero points as the worst grade', () => {
    expect(parseGradeInput('0', { maxPoints: 50 }, '1-6')).toEqual({ points: 0, value: 6 });
  });

  it.each(['50,5', '-1', '2+', ''])('refuses "%s" as points of 50', (text) => {
    expect(parseGradeInput(text, { maxPoints: 50 }, '1-6')).toBeNull();
  });
});
