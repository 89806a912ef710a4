import fc from 'fast-check';
import Fraction from 'fraction.js';

import { computeAverage } from '../../../src/domain/grading/averages';
import { listGradeEntries } from '../../../src/domain/grading/entries';
import { ASSESSMENT_TYPES } from '../../../src/domain/grading/scales';
import { createGradeRecords } from './gradeRecords';

const EQUAL_GROUPS = [
  { types: ['exam'], share: 50 },
  { types: ['oral', 'homework', 'other'], share: 50 },
];
const TWO_EXAMS_AND_TEN_ORAL_MARKS = [
  ...Array(2).fill({ type: 'exam', value: 4, weight: 2 }),
  ...Array(10).fill({ type: 'oral', value: 2 }),
];

function averageResults(results, classFields = {}, range = undefined) {
  const records = createGradeRecords(results, classFields);
  return computeAverage(listGradeEntries(records, range), records.schoolClass);
}

describe('the weighted method', () => {
  it('is the default', () => {
    expect(averageResults(TWO_EXAMS_AND_TEN_ORAL_MARKS)).toMatchObject({
      method: 'weighted',
      value: 2.57,
    });
  });

  it('does not count a blank as a zero', () => {
    expect(averageResults([{ value: 12 }, {}], { gradeScale: '15-0' }).value).toBe(12);
  });

  it('does not count a zero as a blank', () => {
    expect(averageResults([{ value: 12 }, { value: 0 }], { gradeScale: '15-0' }).value).toBe(6);
  });

  it('reports exact sums', () => {
    const { groups } = averageResults([
      { value: 3, weight: 0.1 },
      { value: 1.25, weight: 0.2 },
    ]);

    expect(groups).toMatchObject([{ weightedSum: 0.55, weightSum: 0.3, value: 1.83 }]);
  });

  it('counts only assessments within the range, both ends included', () => {
    const results = [
      { date: '2027-02-28', value: 6 },
      { date: '2027-03-01', value: 1 },
      { date: '2027-03-31', value: 2 },
      { date: '2027-04-01', value: 6 },
    ];

    expect(averageResults(results, {}, { from: '2027-03-01', to: '2027-03-31' }).value).toBe(1.5);
  });

  it('ignores a grade that was entered on another scale', () => {
    const results = [
      { value: 1, scale: '1-6' },
      { value: 14, scale: '15-0' },
    ];

    expect(averageResults(results, { gradeScale: '15-0' }).value).toBe(14);
  });
});

describe('the groups method', () => {
  it('gives each group its share', () => {
    expect(
      averageResults(TWO_EXAMS_AND_TEN_ORAL_MARKS, { gradeGroups: EQUAL_GROUPS }),
    ).toMatchObject({ method: 'groups', value: 3, groups: [{ value: 4 }, { value: 2 }] });
  });

  it('leaves out an empty group', () => {
    const average = averageResults([{ type: 'oral', value: 2 }], { gradeGroups: EQUAL_GROUPS });

    expect(average.value).toBe(2);
  });

  it('has no value without grades', () => {
    expect(averageResults([], { gradeGroups: EQUAL_GROUPS }).value).toBeNull();
  });

  it('is the exact fraction, rounded once', () => {
    const result = fc.record({
      type: fc.constantFrom(...ASSESSMENT_TYPES),
      value: fc.integer({ min: 4, max: 24 }).map((quarters) => quarters / 4),
      weight: fc.integer({ min: 1, max: 100 }).map((tenths) => tenths / 10),
    });
    const computeExactMean = (terms) =>
      terms
        .reduce((sum, { value, weight }) => sum.add(value.mul(String(weight))), new Fraction(0))
        .div(terms.reduce((sum, { weight }) => sum.add(String(weight)), new Fraction(0)));

    const property = fc.property(
      fc.array(result, { minLength: 1, maxLength: 40 }),
      fc.integer({ min: 1, max: 89 }),
      (results, examShare) => {
        const gradeGroups = [
          { types: ['exam'], share: examShare },
          { types: ['oral', 'other'], share: 90 - examShare },
          { types: ['homework'], share: 10 },
        ];
        const groupTerms = gradeGroups.flatMap(({ types, share }) => {
          const terms = results
            .filter(({ type }) => types.includes(type))
            .map(({ value, weight }) => ({ value: new Fraction(String(value)), weight }));
          return terms.length > 0 ? [{ value: computeExactMean(terms), weight: share }] : [];
        });

        const expected = computeExactMean(groupTerms).round(2).valueOf();

        expect(averageResults(results, { gradeGroups }).value).toBe(expected);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
