import { formatClassName, listYearsDueForErasure } from '../../../src/domain/classes';
import { addDaysToDate, getSchoolYearName } from '../../../src/domain/dates';
import { buildPromotion, suggestNextClassName } from '../../../src/domain/promotion';
import { buildRosterCopy } from '../../../src/domain/rosterCopy';
import { compareStudents, countDistinctStudents, isEnrolledOn } from '../../../src/domain/students';
import { CLASS_ID, createEditContext, createId, createRecord } from '../../support/records';

const elif = createRecord('students');
const zoe = createRecord('students', { firstName: 'Zoe', leftOn: '2027-01-29' });
const seats = [elif, zoe].map(({ id }, col) => ({ row: 0, col, studentId: id }));
const source = {
  schoolClass: createRecord('classes'),
  students: [elif, zoe],
  seatingPlans: [createRecord('seatingPlans', { seats })],
};

test('students sort in German dictionary order', () => {
  const students = ['Zander', 'Özdemir', 'Otto', 'Çelik'].map((lastName) => ({
    firstName: '',
    lastName,
  }));
  expect(students.sort(compareStudents).map(({ lastName }) => lastName)).toEqual([
    'Çelik',
    'Otto',
    'Özdemir',
    'Zander',
  ]);
});

test.each([
  [{ joinedOn: '2027-02-01' }, '2027-01-15', false],
  [{ joinedOn: '2027-02-01' }, '2027-02-01', true],
  [{ leftOn: '2027-01-29' }, '2027-01-29', true],
  [{ leftOn: '2027-01-29' }, '2027-01-30', false],
])('a student with %j is enrolled on %s: %s', (student, date, expected) => {
  expect(isEnrolledOn(student, date)).toBe(expected);
});

test.each([
  ['7b', 'Maths'],
  ['7b Maths', 'Maths'],
  ['7b Maths', ''],
])('class %j with subject %j reads 7b Maths', (name, subject) => {
  expect(formatClassName({ name, subject })).toBe('7b Maths');
});

test.each([
  ['2027-07-31', '2026/27'],
  ['2027-08-01', '2027/28'],
])('%s is in school year %s', (date, expectedName) => {
  expect(getSchoolYearName(date)).toBe(expectedName);
});

test('a week across the clock change has seven days', () => {
  expect(addDaysToDate('2027-03-22', 7)).toBe('2027-03-29');
});

test('only archived years before the previous one are due for erasure', () => {
  const classes = [
    createRecord('classes', { schoolYear: '2023/24' }),
    createRecord('classes', { schoolYear: '2024/25', archived: true }),
    createRecord('classes', { schoolYear: '2025/26', archived: true }),
  ];
  expect(listYearsDueForErasure(classes, '2027-01-08')).toEqual(['2024/25']);
});

test.each([
  ['7b', '8b'],
  ['9a/9b', '10a/10b'],
  ['Q1', 'Q2'],
  ['5.2', '6.2'],
  ['Chor', 'Chor'],
])('%s is followed by %s', (name, expectedName) => {
  expect(suggestNextClassName(name)).toBe(expectedName);
});

test('a promotion archives the class and seats the remaining students in its successor', () => {
  const changes = buildPromotion({ source, nextName: '8b' }, createEditContext());
  expect(changes).toMatchObject([
    { id: CLASS_ID, patch: { archived: true } },
    { table: 'classes', patch: { name: '8b', schoolYear: '2027/28', planSourceClassId: CLASS_ID } },
    { table: 'students', classId: changes[1].id, patch: { firstName: 'Elif' } },
    {
      table: 'seatingPlans',
      patch: { seats: [{ studentId: changes[2].id }, { studentId: null }] },
    },
  ]);
});

test('copying a roster into a class that has it already changes nothing', () => {
  expect(buildRosterCopy(source, createId(), source, createEditContext())).toEqual([]);
});

test('a copied roster holds a student who has yet to leave, with their last day', () => {
  const target = { students: [elif], seatingPlans: source.seatingPlans };
  expect(buildRosterCopy(source, createId(), target, createEditContext())).toMatchObject([
    { patch: { firstName: 'Zoe', leftOn: '2027-01-29' } },
  ]);
});

test('a student of two subjects counts once, and a namesake in another group again', () => {
  const classes = ['7b', '7b Physics', '9a'].map((name) => ({
    schoolClass: { name },
    students: [elif],
  }));
  expect(countDistinctStudents(classes, '2027-01-08')).toBe(2);
});
