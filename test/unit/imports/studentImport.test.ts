import { detectClassList, listEntries } from '../../../src/domain/imports/classList';
import { parseDelimitedText } from '../../../src/domain/imports/delimitedText';
import {
  buildStudentImport,
  groupEntries,
  planImportByGroup,
  suggestGroups,
} from '../../../src/domain/imports/studentImport';
import { createEditContext, createId, createRecord } from '../../support/records';

const parseGroups = (rows) =>
  groupEntries(
    listEntries(detectClassList(parseDelimitedText(`Vorname;Nachname;Klasse\n${rows}`))),
  );
const createClass = (fields, students = []) => ({
  schoolClass: createRecord('classes', { id: createId(), ...fields }),
  students,
});
const listFirstNames = (additions) =>
  additions.map(({ entries }) => entries.map(({ firstName }) => firstName));
const mia = createRecord('students', { firstName: 'Mia', lastName: 'Roth' });

test('importing again adds only the new students', () => {
  const additions = planImportByGroup(parseGroups('MIA;ROTH;07B\nBen;Otto;7b'), [
    createClass({}, [mia]),
  ]);
  expect(listFirstNames(additions)).toEqual([['Ben']]);
});

test('a namesake of an existing student is added', () => {
  const additions = planImportByGroup(parseGroups('Mia;Roth;7b\nMia;Roth;7b'), [
    createClass({}, [mia]),
  ]);
  expect(listFirstNames(additions)).toEqual([['Mia']]);
});

test('a group fills each of its subjects', () => {
  const classes = [
    createClass({ subject: 'Maths' }),
    createClass({ subject: 'Physics' }),
    createClass({ name: '17b' }),
  ];
  expect(listFirstNames(planImportByGroup(parseGroups('Ben;Otto;7b'), classes))).toEqual([
    ['Ben'],
    ['Ben'],
  ]);
});

test('an unknown group becomes a class', () => {
  const changes = buildStudentImport(
    planImportByGroup(parseGroups('Ben;Otto;08a'), []),
    '2026/27',
    createEditContext(),
  );
  expect(changes).toMatchObject([
    { table: 'classes', patch: { name: '8a', schoolYear: '2026/27' } },
    { table: 'students', patch: { firstName: 'Ben', classId: changes[0].id } },
  ]);
});

test('the groups that the teacher already teaches are preselected', () => {
  const groups = suggestGroups(parseGroups('Ben;Otto;7a\nMia;Roth;7b'), [
    createRecord('classes', { name: '7b Maths' }),
  ]);
  expect(groups.map(({ name }) => name)).toEqual(['7b']);
});

test('nothing of a whole school is preselected for a new teacher', () => {
  expect(suggestGroups(parseGroups('Ben;Otto;7a\nMia;Roth;7b\n'.repeat(28)), [])).toEqual([]);
});
