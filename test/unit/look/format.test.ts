import { getFormat } from '../../../src/i18n/format';

test.each([
  ['en', '01/03/2027'],
  ['de', '01.03.2027'],
])('a local date keeps its day in %s', (language, expected) => {
  expect(getFormat(language).formatDate('2027-03-01', 'short')).toBe(expected);
});

test.each([
  ['en', 1, '1 KB'],
  ['en', 25 * 1024 * 1024, '25 MB'],
  ['de', 1.5 * 1024 * 1024, '1,5 MB'],
])('in %s, %d bytes read as %s', (language, byteCount, expected) => {
  expect(getFormat(language).formatFileSize(byteCount)).toBe(expected);
});
