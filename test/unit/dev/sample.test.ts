import { generateSample, SAMPLE_SIZES } from '../../../dev/sample';
import { tableSchemas } from '../../../src/domain/records';
import { createEditContext } from '../../support/records';

const generateChanges = (today, options) =>
  [...generateSample(createEditContext(today), options)].flat();

const listFields = (changes, table) =>
  changes.filter((change) => change.table === table).map((change) => change.patch);

describe('a complete sample year', () => {
  const changes = generateChanges('2027-07-28', SAMPLE_SIZES.oneYear);

  it('has 10 classes, 280 students and about 20,000 records', () => {
    expect(listFields(changes, 'classes')).toHaveLength(10);
    expect(listFields(changes, 'students')).toHaveLength(280);
    expect(Math.round(changes.length / 1000)).toBe(20);
  });

  it('satisfies the record schemas', () => {
    const invalidChanges = changes.filter(
      ({ table, patch }) => !tableSchemas[table].safeParse(patch).success,
    );
    expect(invalidChanges).toEqual([]);
  });

  it('has no overlapping slots', () => {
    const cells = listFields(changes, 'slots').map(({ weekday, period }) => `${weekday}/${period}`);
    expect(new Set(cells).size).toBe(cells.length);
  });
});

it.each([
  ['a weekday', '2027-03-10'],
  ['a weekday without a slot', '2027-03-09'],
  ['a Sunday', '2027-03-14'],
  ['Christmas Day', '2026-12-25'],
  ['the first day of the school year', '2027-08-01'],
  ['the last day of a school year with a leap day', '2028-07-31'],
])('has a lesson today on %s', (_description, today) => {
  const lessons = listFields(generateChanges(today, SAMPLE_SIZES.oneClass), 'lessons');
  expect(lessons.map(({ date }) => date)).toContain(today);
});

it('archives the classes of earlier years', () => {
  const changes = generateChanges('2027-03-10', { ...SAMPLE_SIZES.oneClass, yearCount: 3 });
  expect(listFields(changes, 'classes')).toMatchObject([
    { schoolYear: '2024/25', archived: true },
    { schoolYear: '2025/26', archived: true },
    { schoolYear: '2026/27', archived: false },
  ]);
});

it('generates the same current year whatever the number of earlier years', () => {
  const generateValues = (yearCount) =>
    listFields(
      generateChanges('2027-03-10', { ...SAMPLE_SIZES.oneClass, yearCount }),
      'grades',
    ).map(({ value }) => value);
  const currentValues = generateValues(1);
  expect(generateValues(3).slice(-currentValues.length)).toEqual(currentValues);
});

it('derives the grades from the seed alone', () => {
  const generateValues = (seed) =>
    listFields(generateChanges('2027-03-10', { ...SAMPLE_SIZES.oneClass, seed }), 'grades').map(
      ({ value }) => value,
    );
  expect(generateValues(7)).toEqual(generateValues(7));
  expect(generateValues(7)).not.toEqual(generateValues(8));
});
