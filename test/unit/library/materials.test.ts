import {
  EMPTY_FILTER,
  addTags,
  buildFileFields,
  buildLinkFields,
  countLessonsUsing,
  filterMaterials,
  getFileName,
  listTags,
  listUpcomingMaterialIds,
  parseWebUrl,
  sortMaterials,
} from '../../../src/domain/materials';
import { materialSchema } from '../../../src/domain/records/material';
import { createRecord } from '../../support/records';

const createMaterial = (overrides) => createRecord('materials', overrides);
const createLesson = (overrides) => createRecord('lessons', overrides);
const getTitles = (materials) => materials.map(({ title }) => title);

describe('parseWebUrl', () => {
  test.each([
    ['https://example.org/a?b=1#c', 'https://example.org/a?b=1#c'],
    [' http://example.org ', 'http://example.org'],
    ['HTTPS://example.org/Path', 'https://example.org/Path'],
    ['www.example.org/brüche', 'https://www.example.org/brüche'],
    ['example.org:8080', 'https://example.org:8080'],
  ])('reads %j as %j', (text, expected) => {
    expect(parseWebUrl(text)).toBe(expected);
  });

  test.each([
    '',
    'fractions',
    'https://',
    'https://example.org/two words',
    'javascript:alert(1)',
    'javascript://example.org/%0Aalert(1)',
    'data:text/html,<p>',
    'file:///home/teacher/notes.txt',
    'ftp://example.org',
    'teacher@example.org',
  ])('refuses %j', (text) => {
    expect(parseWebUrl(text)).toBeNull();
  });
});

describe('material fields', () => {
  const buildFields = (name, mimeType = 'application/octet-stream') =>
    buildFileFields('id', { name, mimeType, bytes: new Uint8Array(3) });

  test('the schema refuses a link that is not http or https', () => {
    expect(materialSchema.safeParse(createMaterial({ url: 'javascript:alert(1)' })).success).toBe(
      false,
    );
  });

  test('a link without a title is named after its host', () => {
    expect(buildLinkFields('https://www.example.org/fractions', ' ').title).toBe('example.org');
  });

  test.each([
    ['Exam.PDF', 'application/octet-stream', 'pdf'],
    ['Fractions.docx', 'application/octet-stream', 'worksheet'],
    ['Board.jpg', 'image/jpeg', 'image'],
    ['Song.mp3', 'audio/mpeg', 'other'],
  ])('%s with the MIME type %s has the type %s', (name, mimeType, expected) => {
    expect(buildFields(name, mimeType).type).toBe(expected);
  });

  test('a renamed file keeps its extension', () => {
    const material = createMaterial({ ...buildFields('Scan 1.2.pdf'), title: 'Fractions' });
    expect(getFileName(material)).toBe('Fractions.pdf');
  });

  test.each(['README', '.profile', `${'long '.repeat(80)}.pdf`])(
    'the file name %j gives a valid material',
    (name) => {
      expect(materialSchema.safeParse(buildFields(name)).success).toBe(true);
    },
  );
});

describe('addTags', () => {
  test('splits at commas and drops blanks', () => {
    expect(addTags(['Maths'], ' Year  7, , Exam ', [])).toEqual(['Maths', 'Year 7', 'Exam']);
  });

  test('takes the spelling of a known tag', () => {
    expect(addTags(['Maths'], 'maths, fractions', ['Fractions'])).toEqual(['Maths', 'Fractions']);
  });
});

describe('the catalogue', () => {
  const materials = [
    createMaterial({ title: 'Brüche üben', type: 'worksheet', tags: ['Maths', 'Year 7'] }),
    createMaterial({ title: 'Größen', type: 'pdf', tags: ['Maths'] }),
    createMaterial({ title: 'Cells', type: 'pdf', tags: ['Biology', 'Year 7'] }),
  ];

  test.each([
    [{ query: 'UBEN bruche' }, ['Brüche üben']],
    [{ query: 'grossen' }, ['Größen']],
    [{ query: 'biology' }, ['Cells']],
    [{ query: '.*' }, []],
    [{ type: 'pdf' }, ['Größen', 'Cells']],
    [{ tags: ['Maths', 'Year 7'] }, ['Brüche üben']],
    [{ type: 'pdf', tags: ['Year 7'] }, ['Cells']],
  ])('the filter %j finds %j', (filter, expected) => {
    expect(getTitles(filterMaterials(materials, { ...EMPTY_FILTER, ...filter }))).toEqual(expected);
  });

  test('lists each tag once, in order', () => {
    expect(listTags(materials)).toEqual(['Biology', 'Maths', 'Year 7']);
  });

  test('sorts the newest material first', () => {
    const newest = createMaterial({ title: 'Zebras', createdAt: '2027-01-08T08:00:00.000Z' });
    expect(sortMaterials([...materials, newest])[0]).toBe(newest);
  });
});

describe('materials in lessons', () => {
  test('a deleted lesson is no use of a material', () => {
    const lessons = [
      createLesson({ materialIds: ['a'] }),
      createLesson({ materialIds: ['b'] }),
      createLesson({ materialIds: ['a'], deletedAt: '2027-01-05T08:00:00.000Z' }),
    ];
    expect(countLessonsUsing(lessons, 'a')).toBe(1);
  });

  test('the coming week excludes past, later and cancelled lessons', () => {
    const lessons = [
      createLesson({ date: '2027-01-15', materialIds: ['nextWeek', 'today'] }),
      createLesson({ date: '2027-01-07', materialIds: ['past'] }),
      createLesson({ date: '2027-01-08', materialIds: ['today'] }),
      createLesson({ date: '2027-01-11', materialIds: ['cancelled'], status: 'cancelled' }),
      createLesson({ date: '2027-01-18', materialIds: ['later'] }),
    ];
    expect(listUpcomingMaterialIds(lessons, '2027-01-08')).toEqual(['today', 'nextWeek']);
  });
});
