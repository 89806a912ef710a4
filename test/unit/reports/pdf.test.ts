import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';

import { EVALUATION_TOPICS, FIGURES_SCOPE } from '../../../src/domain/evaluation';
import {
  buildConferenceDocument,
  buildEvaluationDocument,
} from '../../../src/screens/evaluation/documents/evaluationDocuments';
import { splitBidiRuns } from '../../../src/services/export/pdf/bidiRuns';
import { renderPdf } from '../../../src/services/export/pdf/renderPdf';
import { createGradeRecords, evaluateRecords } from '../../support/evaluation';
import { readPdfPages } from '../../support/pdfText';
import { createRecord } from '../../support/records';
import { ENGLISH } from '../../support/reportFormat';

jest.setTimeout(60_000);

const fonts = {
  regular: readFileSync(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf')),
  bold: readFileSync(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf')),
};
const student = createRecord('students');

const readDocument = async (document) => readPdfPages((await renderPdf(document, fonts)).bytes);

function buildStudentDocument(records, scope = EVALUATION_TOPICS) {
  const evaluation = evaluateRecords({ students: [student], ...records }, { student });
  return buildEvaluationDocument(ENGLISH, evaluation, scope);
}

const buildNoteDocument = (text, scope?) =>
  buildStudentDocument({ notes: [createRecord('notes', { studentId: student.id, text })] }, scope);

const readNoteLines = async (text, scope?) =>
  (await readDocument(buildNoteDocument(text, scope))).flat();

describe('the conference sheet of a class of 32', () => {
  const students = Array.from({ length: 32 }, (_, index) =>
    createRecord('students', { lastName: `Student${index}` }),
  );
  const document = buildConferenceDocument(ENGLISH, evaluateRecords({ students }));
  let pages;
  beforeAll(async () => {
    pages = await readDocument(document);
  });

  test('is A4', async () => {
    const pdf = await PDFDocument.load((await renderPdf(document, fonts)).bytes);
    expect(Object.values(pdf.getPage(0).getSize()).sort()).toEqual([595.28, 841.89]);
  });

  test('states the range, the method and the date', () => {
    expect(pages[0]).toEqual(
      expect.arrayContaining([
        'Period | 1 Aug 2026 – 31 Jul 2027',
        'Method | Weighted average',
        'Created on | 03/05/2027',
      ]),
    );
  });

  test('has every student once, in order', () => {
    expect(pages.join().match(/Student\d+/g)).toEqual(students.map(({ lastName }) => lastName));
  });

  test('repeats the table head on each page', () => {
    expect(pages.map((lines) => lines.join().includes('Last name'))).toEqual([true, true]);
  });

  test('numbers its pages', () => {
    expect(pages.join().match(/Page \d of \d/g)).toEqual(['Page 1 of 2', 'Page 2 of 2']);
  });
});

test('2.25 at weight 7 and 2 at weight 3 average 2.18', async () => {
  const records = createGradeRecords([
    [student, 2.25, { weight: 7 }],
    [student, 2, { weight: 3 }],
  ]);
  const [lines] = await readDocument(buildStudentDocument(records));
  expect(lines).toContain('Overall average | 2.18 | 2');
});

test.each([
  'Işıl Yılmaz Doğan İnce',
  'Łukasz Żak',
  'Nguyễn Thị Phượng',
  'Γιώργος Παπαδόπουλος',
  'Олена Коваль',
  '<b>(x) \\ {{name}} &amp;',
])('%s is printed as typed', async (text) => {
  expect(await readNoteLines(text)).toContain(`04/01/2027 | ${text}`);
});

test('an Arabic name runs from right to left and Arabic digits from left to right', async () => {
  const name = 'محمد الخطيب';
  const line = (await readNoteLines(`${name} ٢٥`)).find((text) => text.startsWith('04/01/2027'));
  expect(line.split(' | ').slice(1).join('')).toBe(`٢٥ ${[...name].reverse().join('')}`);
});

test('a German sentence may begin with an Arabic name', () => {
  expect(splitBidiRuns('محمد علي fehlte.')).toEqual([
    { text: 'محمد علي', direction: 'rtl' },
    { text: ' fehlte.', direction: 'ltr' },
  ]);
});

test('characters that cannot be printed are reported', async () => {
  const { missingCharacters } = await renderPdf(buildNoteDocument('王 Wang क ⵣ'), fonts);
  expect(missingCharacters).toEqual(['王', 'क', 'ⵣ']);
});

test('a note longer than a page loses no word', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const lines = await readNoteLines(words.join(' '));
  expect(lines.join().match(/word\d+/g)).toEqual(words);
});

test('a word wider than the page is broken into lines', async () => {
  const parts = (await readNoteLines('W'.repeat(200))).join().match(/W{2,}/g);
  expect([parts.length > 3, parts.join('').length]).toEqual([true, 200]);
});

test('notes outside the scope are not in the file', async () => {
  expect((await readNoteLines('Confidential', FIGURES_SCOPE)).join()).not.toContain('Confidential');
});
