import fc from 'fast-check';

import { parseGrade, weightedAverage } from '../../../src/domain/grades';
import { formatAverage, formatDecimal, formatGrade } from '../../../src/domain/grading/format';
import { KEYPAD_ROWS } from '../../../src/domain/grading/scales';

describe('weightedAverage', () => {
  it('weights each grade', () => {
    expect(
      weightedAverage([
        { value: 2, weight: 2 },
        { value: 3, weight: 1 },
      ]),
    ).toBe(2.33);
  });

  it('is null without grades', () => {
    expect(weightedAverage([])).toBeNull();
  });

  it('rounds an exact half up where binary floats round it down', () => {
    expect(
      weightedAverage([
        { value: 2.25, weight: 7 },
        { value: 2, weight: 3 },
      ]),
    ).toBe(2.18);
  });

  it('is the exact fraction, rounded half up', () => {
    const grade = fc.record({
      valueHundredths: fc.oneof(
        fc.integer({ min: 0, max: 10_000 }),
        fc.integer({ min: 4, max: 24 }).map((quarters) => quarters * 25),
      ),
      weightTenths: fc.integer({ min: 1, max: 100 }),
    });
    const property = fc.property(fc.array(grade, { minLength: 1, maxLength: 100 }), (grades) => {
      const numerator = grades.reduce((sum, g) => sum + g.valueHundredths * g.weightTenths, 0);
      const denominator = grades.reduce((sum, g) => sum + g.weightTenths, 0);
      const remainder = numerator % denominator;
      const expectedHundredths =
        (numerator - remainder) / denominator + (2 * remainder >= denominator ? 1 : 0);

      const average = weightedAverage(
        grades.map((g) => ({ value: g.valueHundredths / 100, weight: g.weightTenths / 10 })),
      );

      expect(average).toBe(expectedHundredths / 100);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('parseGrade', () => {
  it.each([
    ['2,5', '1-6', 2.5],
    ['2.5', '1-6', 2.5],
    [' 2,50 ', '1-6', 2.5],
    ['1', '1-6', 1],
    ['6', '1-6', 6],
    ['2+', '1-6', 1.75],
    ['2-', '1-6', 2.25],
    ['2−', '1-6', 2.25],
    ['2-3', '1-6', 2.5],
    ['2–3', '1-6', 2.5],
    ['6+', '1-6', 5.75],
    ['0', '15-0', 0],
    ['07', '15-0', 7],
    ['15', '15-0', 15],
    ['87,5', 'percent', 87.5],
    ['100 %', 'percent', 100],
  ])('reads "%s" on %s as %d', (text, scale, expected) => {
    expect(parseGrade(text, scale)).toBe(expected);
  });

  it.each([
    ['', '15-0'],
    [' ', 'percent'],
    ['%', 'percent'],
    ['2x', '1-6'],
    ['1+', '1-6'],
    ['6-', '1-6'],
    ['2-4', '1-6'],
    ['2.3', '1-6'],
    ['0', '1-6'],
    ['7', '1-6'],
    ['17', '15-0'],
    ['-1', '15-0'],
    ['12.5', '15-0'],
    ['2+', '15-0'],
    ['1e1', '15-0'],
    ['0x0A', '15-0'],
    ['100.01', 'percent'],
    ['1,2,3', 'percent'],
  ])('refuses "%s" on %s', (text, scale) => {
    expect(parseGrade(text, scale)).toBeNull();
  });

  it.each([
    ['1-6', 'en'],
    ['1-6', 'de'],
    ['15-0', 'de'],
  ])('reads back every keypad grade of %s formatted in %s', (scale, language) => {
    const values = KEYPAD_ROWS[scale].flat().filter((value) => value !== null);

    const parsedValues = values.map((value) =>
      parseGrade(formatGrade(value, scale, language), scale),
    );

    expect(parsedValues).toEqual(values);
  });
});

describe('formatting', () => {
  it.each([
    [2.18, 'en', '2.18'],
    [12, 'en', '12.00'],
    [0, 'en', '0.00'],
    [2.3, 'de', '2,30'],
    [null, 'de', '—'],
  ])('formats the average %s in %s as %s', (average, language, expected) => {
    expect(formatAverage(average, language)).toBe(expected);
  });

  it.each([
    [0, 'en', '0'],
    [100, 'en', '100'],
    [27.5, 'de', '27,5'],
  ])('formats the decimal %s in %s as %s', (value, language, expected) => {
    expect(formatDecimal(value, language)).toBe(expected);
  });

  it.each([
    [1.75, '1-6', 'de', '2+'],
    [1.75, '1-6', 'en', '1.75'],
    [2.5, 'percent', 'de', '2,5'],
  ])('formats the grade %s on %s in %s as %s', (value, scale, language, expected) => {
    expect(formatGrade(value, scale, language)).toBe(expected);
  });
});
