import { parseDelimitedText } from '../../../src/domain/imports/delimitedText';
import { findDate } from '../../../src/domain/imports/findDate';
import {
  buildGradeImport,
  matchStudents,
  planGradeImport,
} from '../../../src/domain/imports/gradeImport';
import { listGradeSheets, parseGradeSheet } from '../../../src/domain/imports/gradeSheet';
import { parseWorkbook } from '../../../src/domain/imports/workbook';
import { createEditContext, createRecord } from '../../support/records';
import { createWorkbook } from '../../support/workbook';

const schoolClass = createRecord('classes');
const mia = createRecord('students', { firstName: 'Mia', lastName: 'Roth' });
const exam = createRecord('assessments', { title: 'KA 1' });
const examGrade = createRecord('grades', { assessmentId: exam.id, studentId: mia.id, value: 2 });

function importGrades(text, storedRecords = {}) {
  const records = { schoolClass, students: [mia], assessments: [], grades: [], ...storedRecords };
  const gradeSheet = parseGradeSheet(parseDelimitedText(text), schoolClass);
  const plan = planGradeImport(gradeSheet, matchStudents(gradeSheet.studentRows, records), records);
  const changes = buildGradeImport(plan, records, createEditContext());
  const listPatches = (table) =>
    changes.filter((change) => change.table === table).map(({ patch }) => patch);
  return { changes, listPatches, rejectedCells: plan.rejectedCells };
}

test('reads tendencies and decimal commas, and skips blank cells', () => {
  const { listPatches } = importGrades('Name;KA 1;KA 2;KA 3\nRoth, Mia;2+;;2,5');
  expect(listPatches('grades').map(({ value }) => value)).toEqual([1.75, 2.5]);
});

test('takes type, date and weight from the sheet', () => {
  const { listPatches } = importGrades(
    'Name;Klassenarbeit;Mündlich 12.1.\nDatum;05.10.2026;\nGewicht;2;0,5\nMia Roth;2;3',
  );
  expect(listPatches('assessments')).toMatchObject([
    { type: 'exam', date: '2026-10-05', weight: 2 },
    { type: 'oral', date: '2027-01-12', weight: 0.5 },
  ]);
});

test.each([
  ['labels to the right of the grades', 'KA 1;Name\n05.10.2026;Datum\n2;Gewicht\n3;Mia Roth'],
  ["a spreadsheet's serial number", 'Name;KA 1\nDatum;46300\nGewicht;2\nMia Roth;3'],
])('takes date and weight from rows with %s', (_, text) => {
  expect(importGrades(text).listPatches('assessments')).toMatchObject([
    { date: '2026-10-05', weight: 2 },
  ]);
});

test('does not take row numbers or averages for grades', () => {
  const { listPatches } = importGrades(
    'Nr.;Name;Test Schnittpunkte;Ø;Durchschnitt\n1;Mia Roth;2;2;2',
  );
  expect(listPatches('assessments')).toMatchObject([{ title: 'Test Schnittpunkte' }]);
});

test('lists every cell that is off the scale', () => {
  const { rejectedCells } = importGrades('Name;KA 1\nMia Roth;7\nBen Otto;krank\nZoe Lang;2');
  expect(rejectedCells).toMatchObject([
    { text: '7', reason: 'outsideScale' },
    { text: 'krank', reason: 'outsideScale' },
  ]);
});

test('adds an unknown student once', () => {
  expect(importGrades('Name;KA 1;KA 2\nBen Otto;2;3').listPatches('students')).toMatchObject([
    { firstName: 'Ben' },
  ]);
});

test('changes nothing when the same sheet is imported again', () => {
  expect(
    importGrades('Name;KA 1\nMia Roth;2', { assessments: [exam], grades: [examGrade] }).changes,
  ).toEqual([]);
});

test('keeps a stored grade that differs, and lists the cell', () => {
  expect(
    importGrades('Name;KA 1\nMia Roth;4', { assessments: [exam], grades: [examGrade] }),
  ).toMatchObject({ changes: [], rejectedCells: [{ reason: 'alreadyGraded' }] });
});

test('does not guess between namesakes', () => {
  const namesake = createRecord('students', { firstName: 'Mia', lastName: 'Roth' });
  expect(importGrades('Name;KA 1\nMia Roth;2', { students: [mia, namesake] })).toMatchObject({
    changes: [],
    rejectedCells: [{ reason: 'ambiguousStudent' }],
  });
});

test('reads workbook cells that are formatted as percentages', async () => {
  const [sheet] = await parseWorkbook(
    createWorkbook({
      Grades: [
        ['Name', 'Test'],
        ['Mia Roth', 0.855],
        ['Ben Otto', 0.07],
      ],
    }),
  );
  expect(
    parseGradeSheet(sheet, { ...schoolClass, gradeScale: 'percent' }).columns[0].cells,
  ).toEqual(['85.5', '7']);
});

test('refuses a sheet without a header', () => {
  expect(() => listGradeSheets([parseDelimitedText('Mia Roth;2;3')])).toThrow('noGradeHeader');
});

test.each([
  ['2026-10-05', '2026-10-05'],
  ['5.10.26', '2026-10-05'],
  ['KA 5.10.', '2026-10-05'],
  ['2026/10/05', '2026-10-05'],
  ['5-Oct-2026', '2026-10-05'],
  ['Test 2. März 2027', '2027-03-02'],
  ['5 Marks 2026', null],
  ['5/10/2026', null],
  ['31.02.2027', null],
])('reads the date %s as %s', (text, expectedDate) => {
  expect(findDate(text, '2026/27')).toBe(expectedDate);
});

test('matches a name that is written last name first without a comma', () => {
  expect(importGrades('Name;KA 1\nRoth Mia;2').listPatches('students')).toEqual([]);
});

test.each([
  ['2x', 2],
  ['×3', 3],
  ['2-fach', 2],
  ['25 %', 0.25],
])('reads the weight %s as %d', (text, weight) => {
  const { listPatches } = importGrades(`Name;KA 1\nFaktor;${text}\nMia Roth;2`);
  expect(listPatches('assessments')).toMatchObject([{ weight }]);
});

test('reports a weight that it cannot read', () => {
  const sheet = parseDelimitedText('Name;KA 1\nGewicht;doppelt\nMia Roth;2');
  expect(parseGradeSheet(sheet, schoolClass).columns).toMatchObject([
    { unreadableWeight: 'doppelt' },
  ]);
});

test.each(['Notendurchschnitt', 'Halbjahresnote', 'Fehltage'])(
  'does not take %s for an assessment',
  (title) => {
    expect(importGrades(`Name;${title}\nMia Roth;2`).changes).toEqual([]);
  },
);

test('does not take the one low result in a column of points for a grade', () => {
  expect(importGrades('Name;Punkte\nMia Roth;5\nBen Otto;31\nZoe Lang;40').changes).toEqual([]);
});

test('does not take group work for an exam', () => {
  expect(importGrades('Name;Gruppenarbeit\nMia Roth;2').listPatches('assessments')).toMatchObject([
    { type: 'other' },
  ]);
});

describe('a column of an exam that takes points', () => {
  const assessments = [{ ...exam, maxPoints: 50 }];

  test('is listed instead of being read as grades', () => {
    expect(importGrades('Name;KA 1\nMia Roth;2', { assessments })).toMatchObject({
      changes: [],
      rejectedCells: [{ reason: 'takesPoints' }],
    });
  });

  test('is compared with the grade that the current key gives', () => {
    const grades = [{ ...examGrade, points: 50 }];
    expect(importGrades('Name;KA 1\nMia Roth;1', { assessments, grades }).rejectedCells).toEqual(
      [],
    );
  });
});
