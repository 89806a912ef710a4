import { encode } from 'iconv-lite';

import {
  detectClassList,
  findClassListSheet,
  listEntries,
} from '../../../src/domain/imports/classList';
import { swapNameOrder } from '../../../src/domain/imports/columnMapping';
import { parseDelimitedText } from '../../../src/domain/imports/delimitedText';
import { readSheets } from '../../../src/domain/imports/readSheets';
import { isImportable } from '../../../src/domain/imports/studentImport';
import { createPickedFile } from '../../support/devicePorts';
import { createWorkbook, formatCellXml } from '../../support/workbook';

const STUDENTS = [
  ['Elif', 'Özdemir'],
  ['Jörg', 'von Arx'],
  ['Anna Lena', 'Weiß'],
];

const formatList = (header, formatRow) =>
  [
    ...(header ? [header] : []),
    ...STUDENTS.map(([first, last], index) => formatRow(first, last, index + 1)),
  ].join('\n');
const CLEAN_LIST = formatList('Nachname;Vorname;Klasse', (first, last) => `${last};${first};7b`);

const listNames = (entries) =>
  entries.filter(isImportable).map(({ firstName, lastName }) => [firstName, lastName]);
const parsePaste = (text) => listEntries(detectClassList(parseDelimitedText(text)));
const readEntries = async (content) =>
  listEntries(
    detectClassList(findClassListSheet(await readSheets(createPickedFile('list', content)))),
  );

describe('a pasted list', () => {
  test.each([
    ['whole names', 'Elif Özdemir\nJörg von Arx\nAnna Lena Weiß'],
    ['last names before a comma', 'Özdemir, Elif\nvon Arx, Jörg\nWeiß, Anna Lena'],
    ['both spellings mixed', 'Elif Özdemir\nJörg von Arx\nWeiß, Anna Lena'],
    ['numbered lines', '1. Elif Özdemir\n2) Jörg von Arx\n3 Weiß, Anna Lena'],
    ['bullets and blank lines', '\n- Elif Özdemir\n\n•  Jörg  von Arx \r\n\n* Anna Lena Weiß\n'],
    ['trailing commas', 'Elif Özdemir,\nJörg von Arx,\nAnna Lena Weiß'],
    ['a title and a total', 'Klasse 7b\nElif Özdemir\nJörg von Arx\nAnna Lena Weiß\nGesamt: 3'],
    ['a heading above comma names', 'Name\nÖzdemir, Elif\nvon Arx, Jörg\nWeiß, Anna Lena'],
    ['columns with the last name first', formatList('', (first, last) => `${last}\t${first}`)],
    ['columns with the first name first', formatList('', (first, last) => `${first}\t${last}`)],
    [
      'a number column',
      formatList('', (first, last, number) => `${number}.\t${last}\t${first}\tw`),
    ],
    [
      'whole names beside other columns',
      formatList('', (first, last) => `${first} ${last}\tBerlin`),
    ],
    ['a single line', 'Elif Özdemir, Jörg von Arx, Anna Lena Weiß'],
    [
      'numbers before a comma',
      formatList('', (first, last, number) => `${number},${first} ${last}`),
    ],
    ['a class after a comma', formatList('', (first, last) => `${first} ${last}, 7b`)],
    ['a street after a comma', formatList('', (first, last) => `${first} ${last}, Lindenweg 3`)],
    ['a class in brackets', formatList('', (first, last) => `${first} ${last} (7b)`)],
    ['names with birth dates', formatList('', (first, last) => `${first} ${last} 05.06.2014`)],
    ['comma names with birth dates', formatList('', (first, last) => `${last}, ${first} *5.6.14`)],
    ['names with e-mail addresses', formatList('', (first, last) => `${first} ${last} <a@b.de>`)],
    ['a subject and a count', 'Mathe 7b\nElif Özdemir\nJörg von Arx\nAnna Lena Weiß\n3 Schüler'],
    ['decomposed accents', 'Elif Özdemir\nJörg von Arx\nAnna Lena Weiß'.normalize('NFD')],
  ])('is split from %s', (_, text) => {
    expect(listNames(parsePaste(text))).toEqual(STUDENTS);
  });

  test.each([
    ['Jan van der Meer', ['Jan', 'van der Meer']],
    ['Lea auf der Heide', ['Lea', 'auf der Heide']],
    ['Noah Ben Fischer', ['Noah Ben', 'Fischer']],
    ['anna lena weiß', ['anna lena', 'weiß']],
    ['Олена Коваль', ['Олена', 'Коваль']],
    ['Page, Elliot', ['Elliot', 'Page']],
    ['Kind 01', ['Kind', '01']],
    ['Sukarno', ['Sukarno', '']],
  ])('splits %s', (text, expectedName) => {
    expect(listNames(parsePaste(text))).toEqual([expectedName]);
  });

  test('can be swapped to last name first', () => {
    const { sheet, mapping } = detectClassList(
      parseDelimitedText('Özdemir Elif\nvon Arx Jörg\nWeiß Anna Lena'),
    );
    expect(listNames(listEntries({ sheet, mapping: swapNameOrder(mapping) }))).toEqual(STUDENTS);
  });
});

describe('a class list file', () => {
  test.each([
    [
      'WebUntis',
      formatList(
        'name\tlongName\tforeName\tbirthDate\tklasse.name',
        (first, last) => `Code\t${last}\t${first}\t05.06.2014\t7b`,
      ),
    ],
    [
      'SchILD',
      encode(
        formatList(
          '"Interne ID-Nummer";"Nachname";"Vorname"',
          (first, last, number) => `${number};"${last}";"${first}"`,
        ),
        'win1252',
      ),
    ],
    [
      'ASV',
      formatList(
        'Klasse;Familienname;Vornamen;Rufname',
        (first, last) => `7b;${last};${first} Maria;${first}`,
      ),
    ],
    [
      'IServ',
      formatList(
        'Account;Vorname;Nachname;Status',
        (first, last) => `account;${first};${last};deaktiviert`,
      ),
    ],
    [
      'Moodle',
      formatList(
        '\uFEFFVorname,Nachname,Gruppen',
        (first, last) => `${first},"${last}","7b, Chor"`,
      ),
    ],
    [
      'Google Classroom',
      formatList(
        'Last Name,First Name,Email Address,Essay\nDate,,,5-Oct-2026\nPoints,,,100',
        (first, last) => `${last},${first},a@example.org,80`,
      ),
    ],
    [
      'OneRoster',
      formatList(
        'sourcedId,role,givenName,familyName\nt,teacher,Tina,Beispiel',
        (first, last) => `s,student,${first},${last}`,
      ),
    ],
    [
      'Untis GPU010',
      formatList('', (first, last) => `"Code";"${last}";;;;;;"${first}";"";"07b";"1";;"20140605";`),
    ],
    [
      'a sheet with Name and Vorname',
      formatList('Nr.;Name;Vorname', (first, last, number) => `${number};${last};${first}`),
    ],
    [
      'a sheet with one name column',
      formatList('Name, Vorname;Note', (first, last) => `${last}, ${first};2,5`),
    ],
    ['upper-case headings', CLEAN_LIST.replace('Nachname;Vorname', ' NACHNAME ;VORNAME')],
    [
      'a title and empty rows',
      `Schüler\n;;\nStand 1.9., vorläufig\n\n${CLEAN_LIST.replaceAll('\n', '\n;;\n')}`,
    ],
    [
      'qualified headings',
      CLEAN_LIST.replace('Nachname;Vorname', 'Name des Schülers;Vorname (Kind)'),
    ],
    ['a heading merged across two columns', CLEAN_LIST.replace('Nachname;Vorname', 'Name;')],
    [
      'unquoted commas in names',
      formatList('Name,Klasse', (first, last) => `${last}, ${first},7b`),
    ],
    [
      'an empty Rufname column',
      formatList('Name;Vornamen;Rufname', (first, last) => `${last};${first};`),
    ],
    [
      'cells written as formulas',
      formatList('Name;Vorname', (first, last) => `="${last}";="${first}"`),
    ],
    [
      'two halves side by side',
      'Nr;Name;Vorname;;Nr;Name;Vorname\n1;Özdemir;Elif;;3;Weiß;Anna Lena\n2;von Arx;Jörg',
    ],
    ['a footer', `${CLEAN_LIST}\nKlassenleitung:;Frau Meier\nGesamt;3 Schüler`],
    ['a repeated header', `${CLEAN_LIST}\nNachname;Vorname;Klasse`],
    ['carriage returns', CLEAN_LIST.replaceAll('\n', '\r')],
    ['UTF-16', encode(CLEAN_LIST.replaceAll(';', '\t'), 'utf16le', { addBOM: true })],
    [
      'a workbook with a cover sheet',
      createWorkbook({
        Cover: [['Gymnasium am Park']],
        List: [['Klasse 7b'], [], ['Vorname', 'Nachname'], ...STUDENTS],
      }),
    ],
  ])('gives the same students from %s', async (_, content) => {
    expect(listNames(await readEntries(content))).toEqual(STUDENTS);
  });

  test('reads Windows-1252 bytes as Müller', async () => {
    const bytes = Buffer.concat([
      Buffer.from('Vorname;Nachname\nAnna;'),
      Buffer.from('4DFC6C6C6572', 'hex'),
    ]);
    expect(listNames(await readEntries(bytes))).toEqual([['Anna', 'Müller']]);
  });

  test.each([
    ['Anna Schröder', 'utf8'],
    ['Ömer Koch', 'utf8'],
    ['Jörg Muñoz', 'win1252'],
  ])('reports %s in %s, which is too short to decode, as garbled', async (name, encoding) => {
    expect(await readEntries(encode(name, encoding))).toMatchObject([
      { exclusionReason: 'misdecoded' },
    ]);
  });

  test.each(['macintosh', 'cp850'])(
    'reports the garbled names of a file in %s',
    async (encoding) => {
      expect(await readEntries(encode(CLEAN_LIST, encoding))).toContainEqual(
        expect.objectContaining({ exclusionReason: 'misdecoded' }),
      );
    },
  );

  test('does not take a student called Schüler for the header', async () => {
    expect(listNames(parsePaste('Otto;Ben\nSchüler;Mia\nWeiß;Anna'))).toEqual([
      ['Ben', 'Otto'],
      ['Mia', 'Schüler'],
      ['Anna', 'Weiß'],
    ]);
  });

  test('takes no students from an Untis timetable', async () => {
    const entries = await readEntries(
      '1;"07b";"KLA";"M";"101";1;1;;\n1;"07b";"KLA";"M";"101";1;2;;',
    );
    expect(listNames(entries)).toEqual([]);
  });

  test('joins a separate name prefix to the last name', async () => {
    expect(listNames(await readEntries('Nachname;Namenszusatz;Vorname\nArx;von;Jan'))).toEqual([
      ['Jan', 'von Arx'],
    ]);
  });

  test('flags a deactivated account', async () => {
    const entries = await readEntries(
      'Vorname;Nachname;Status\nMia;Roth;aktiviert\nBen;Otto;deaktiviert',
    );
    expect(entries.map(({ isDeactivated }) => isDeactivated)).toEqual([false, true]);
  });

  test('carries no address or birth date into its entries', async () => {
    const entries = await readEntries(
      'Vorname;Nachname;Adresse;Geburtsdatum\nMia;Roth;Lindenweg 3;05.06.2014',
    );
    expect(JSON.stringify(entries)).not.toMatch(/Lindenweg|2014/);
  });
});

describe('section titles', () => {
  const listClassNames = (entries) =>
    entries
      .filter(isImportable)
      .map(({ lastName, className }) => `${lastName} ${className}`.trim());
  const EXPECTED_CLASS_NAMES = ['Otto 7a', 'Roth 7a', 'Lang 7b', 'Weiß 7b'];

  test.each([
    'Klasse 7#',
    'KLASSE: 7#',
    'Klasse 7 #',
    'Klasse;7#',
    'Klassenliste 7# (Frau Meier);',
    'Schuljahr 2026/27, Klasse 7#',
    'Klasse 7#\nRaum 12c',
    'Class 7#\nClass teacher: Ms Smith',
    '7#',
    '--- 7# ---',
    'Mathe 7#',
  ])('such as %j name the class of the rows below', (title) => {
    const [first, second] = ['a', 'b'].map((letter) => title.replace('#', letter));
    const text = `Name;Vorname\n${first}\nOtto;Ben\nRoth;Mia\n\n${second}\nLang;Zoe\nWeiß;Anna`;
    expect(listClassNames(parsePaste(text))).toEqual(EXPECTED_CLASS_NAMES);
  });

  test.each([
    ['plain names', 'Klasse 7a\nBen Otto\nMia Roth\nKlasse 7b\nZoe Lang\nWeiß, Anna'],
    ['no header', 'Klasse 7a\nOtto;Ben\nRoth;Mia\nKlasse 7b\nLang;Zoe\nWeiß;Anna'],
    ['a column of titles', '7a;;\n;Otto;Ben\n;Roth;Mia\n7b;;\n;Lang;Zoe\n;Weiß;Anna'],
    [
      'a header and a total in each section',
      'Klasse 7a\nNr;Name;Vorname\n1;Otto;Ben\n2;Roth;Mia\nKlasse 7a: 2 Schüler\n' +
        'Klasse 7b\nNr;Name;Vorname\n1;Lang;Zoe\nSeite 2\n2;Weiß;Anna\nKlasse 7b: 2 Schüler',
    ],
  ])('split a list with %s', (_, text) => {
    expect(listClassNames(parsePaste(text))).toEqual(EXPECTED_CLASS_NAMES);
  });

  test('may name courses', () => {
    const entries = parsePaste('Kurs Q1\nBen Otto\nMia Roth\nKurs Bio LK\nZoe Lang');
    expect(listClassNames(entries)).toEqual(['Otto Q1', 'Roth Q1', 'Lang Bio LK']);
  });

  test.each([
    ['one title above all names', 'Klasse 7a\nBen Otto\nMia Roth'],
    ['a house number', 'Name;Vorname;Adresse\nOtto;Ben;\nLang;;Lindenweg 3a\nRoth;Mia;'],
  ])('are not inferred from %s', (_, text) => {
    expect(listClassNames(parsePaste(text))).toEqual(['Otto', 'Roth']);
  });
});

describe('a file that cannot be imported', () => {
  test('is refused above 5 MB without being read', async () => {
    const readBytes = jest.fn();
    await expect(readSheets({ sizeBytes: 5 * 1024 * 1024 + 1, readBytes })).rejects.toMatchObject({
      code: 'fileTooLarge',
    });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['20,001 rows', 'tooManyRows', () => 'Roth;Mia\n'.repeat(20_001)],
    ['only separators', 'emptyFile', () => ';;\n\n'],
    ['an HTML table', 'unsupportedFormat', () => '<table><tr><td>Mia Roth'],
    ['RTF', 'unsupportedFormat', () => '{\\rtf1 Mia Roth}'],
    ['a PDF', 'unsupportedFormat', () => '%PDF-1.7\n1 0 obj'],
    [
      'a truncated workbook',
      'unsupportedFormat',
      () => createWorkbook({ List: STUDENTS }).slice(0, 300),
    ],
    [
      'a workbook that unpacks to 51 MB',
      'workbookTooLarge',
      () => createWorkbook({ List: ' '.repeat(51 * 1024 * 1024) }),
    ],
    [
      'a cell in the last row',
      'tooManyRows',
      () => createWorkbook({ List: `<row r="1048576">${formatCellXml('A1048576', 1)}</row>` }),
    ],
    [
      'a cell in the last column',
      'workbookTooLarge',
      () => createWorkbook({ List: `<row r="9">${formatCellXml('XFD9', 1)}</row>` }),
    ],
  ])('with %s fails as %s', async (_, code, createContent) => {
    await expect(readEntries(createContent())).rejects.toMatchObject({ code });
  });

  test('names the row of an unclosed quote', async () => {
    await expect(
      readEntries('Nachname;Vorname\nRoth;Mia\n"Otto;Ben\nLang;Zoe'),
    ).rejects.toMatchObject({ code: 'unclosedQuote', rowNumber: 3 });
  });
});
