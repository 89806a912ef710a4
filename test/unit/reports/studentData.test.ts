import { listMentionDates, selectStudentRecords } from '../../../src/domain/evaluation';
import { getFileName } from '../../../src/domain/reports/document';
import { buildStudentDataDocument } from '../../../src/screens/evaluation/documents/studentDataDocument';
import { createRecord, createTableRecord } from '../../support/records';
import { ENGLISH } from '../../support/reportFormat';

const jan = createRecord('students', { firstName: 'Jan', lastName: 'Otto', notes: 'Asthma' });
const zoe = createRecord('students', { firstName: 'Zoe', lastName: 'Zander' });
const exam = createRecord('assessments', { title: 'Fractions', note: 'Zoe cheated' });

const ofJan = { studentId: jan.id };
const grade = createTableRecord('grades', {
  ...ofJan,
  assessmentId: exam.id,
  comment: 'Neat',
  version: 2,
  conflicts: [{ id: 'conflict', field: 'value', value: 3, editedAt: '2027-01-05T09:00:00.000Z' }],
});
const classRecords = [
  createTableRecord('students', jan),
  createTableRecord('students', zoe),
  createTableRecord('assessments', exam),
  grade,
  createTableRecord('grades', { studentId: zoe.id, assessmentId: exam.id, value: 6 }),
  createTableRecord('reportGrades', ofJan),
  createTableRecord('absences', { ...ofJan, periods: [1], lateMinutes: 5, reason: 'Bus' }),
  createTableRecord('notes', {
    ...ofJan,
    text: 'Withdrawn',
    deletedAt: '2027-01-06T10:00:00.000Z',
  }),
  createTableRecord('seatingPlans', {
    seats: [
      { row: 0, col: 0, studentId: zoe.id },
      { row: 1, col: 2, ...ofJan },
    ],
  }),
];

const buildDocument = (earlierRecords, student = jan) =>
  buildStudentDataDocument(
    ENGLISH,
    { schoolClass: createRecord('classes'), student, today: '2027-01-08' },
    { classRecords, records: selectStudentRecords(classRecords, jan.id), earlierRecords },
  );

test("the export lists all of a student's records and none of a classmate's", () => {
  const earlierGrade = createTableRecord('grades', {
    ...ofJan,
    id: grade.record.id,
    assessmentId: exam.id,
    value: 4,
  });
  const rows = buildDocument([earlierGrade]).tables.flatMap((table) => table.rows);
  expect(rows.map(([, entry, , state]) => `${state}: ${entry}`)).toEqual([
    'Current: Jan Otto · Asthma',
    'Earlier value: Fractions · Exam · weight 1 · Grade 4',
    'Current: Fractions · Exam · weight 1 · Grade 2 · Neat · on another device: 3',
    'Current: Report grade, 1st half · 2',
    'Current: Unexcused · Period 1 · 5 min late · Bus',
    'Deleted: Withdrawn',
    'Current: Rows · row 2, column 3',
  ]);
});

test('an export made offline says that earlier values are missing', () => {
  expect(buildDocument(null).facts).toContainEqual({
    label: 'Earlier values',
    value: expect.stringMatching(/^Not included/),
  });
});

test('a name cannot turn the file name into a path', () => {
  const document = buildDocument([], { ...jan, firstName: 'A/B\\C:', lastName: '"D"?' });
  expect(getFileName(document, 'pdf')).toBe('Stored personal data A B C D 2027-01-08.pdf');
});

test('only whole words count as mentions of a name', () => {
  const notes = [
    { date: '2027-01-04', text: 'Exam in January' },
    { date: '2027-01-05', text: 'Zoe took Jan’s pen.' },
    { date: '2027-01-06', text: 'Jans Heft fehlt' },
    { date: '2027-01-07', text: 'Jan did well', student: jan },
  ];
  expect(listMentionDates(notes, jan)).toEqual(['2027-01-05', '2027-01-06']);
});
