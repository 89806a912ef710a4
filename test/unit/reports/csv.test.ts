import fc from 'fast-check';
import Papa from 'papaparse';

import { EVALUATION_TOPICS } from '../../../src/domain/evaluation';
import { renderCsv } from '../../../src/domain/reports/csv';
import { buildEvaluationDocument } from '../../../src/screens/evaluation/documents/evaluationDocuments';
import { createGradeRecords, evaluateRecords } from '../../support/evaluation';
import { createRecord } from '../../support/records';
import { ENGLISH, GERMAN } from '../../support/reportFormat';

const student = createRecord('students', { firstName: 'Jörg', lastName: 'Müller' });
const gradeRecords = createGradeRecords([
  [student, 2, { weight: 2 }],
  [student, 3, { type: 'oral' }],
]);

function exportCsv(format, records, query = {}) {
  const evaluation = evaluateRecords({ students: [student], ...records }, query);
  const document = buildEvaluationDocument(format, evaluation, EVALUATION_TOPICS);
  return Buffer.from(renderCsv(document)).toString();
}

const exportNote = (format, text) =>
  exportCsv(format, { notes: [createRecord('notes', { studentId: student.id, text })] });

const readLastCell = (csv) =>
  Papa.parse(csv, { delimiter: ',', skipEmptyLines: true }).data.at(-1).at(-1);

test('the file starts with a byte-order mark', () => {
  expect(exportCsv(GERMAN, gradeRecords)[0]).toBe('\uFEFF');
});

test.each([
  ['\r\nMüller;Jörg;2,33;', GERMAN],
  ['\r\nMüller,Jörg,2.33,', ENGLISH],
])("a student's row begins with %j", (expected, format) => {
  expect(exportCsv(format, gradeRecords)).toContain(expected);
});

test('2.25 at weight 7 and 2 at weight 3 average 2.18', () => {
  const records = createGradeRecords([
    [student, 2.25, { weight: 7 }],
    [student, 2, { weight: 3 }],
  ]);
  expect(exportCsv(ENGLISH, records)).toContain('Overall average,2.18,2');
});

test('a German grade of 2-3 is written as a number, with an ISO date', () => {
  const csv = exportCsv(GERMAN, createGradeRecords([[student, 2.5]]), { student });
  expect(csv).toMatch(/\r\n2027-01-04;Exam;[^;]+;1;2,5\r\n/);
});

test.each(['=1+1', '+49 30 123', '- late again', '@home', ' =cmd()', '2-3', '1/2', '007'])(
  'the note %j is marked as text',
  (text) => {
    expect(readLastCell(exportNote(ENGLISH, text))).toBe(`'${text}`);
  },
);

test('quotes, delimiters and line breaks stay within their cell', () => {
  const text = 'He said "no"; then, later:\n<b>yes</b>';
  expect(readLastCell(exportNote(ENGLISH, text))).toBe(text);
});

test('no note yields a formula, at whichever delimiter the file is split', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'=+-@,;"\t\r\n a') });
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(ENGLISH, GERMAN), (text, format) => {
      expect(exportNote(format, text)).not.toMatch(/[,;\t\r\n]"*[=+\-@]/);
    }),
    { seed: 5, numRuns: 150 },
  );
});
