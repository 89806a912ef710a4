import { readHolidayFile } from '../../../src/domain/calendar/holidayFile';
import { YEAR } from '../../support/calendar';

const createCalendar = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', 'SUMMARY:Frühjahr', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
const readText = (text) => readHolidayFile(Buffer.from(text), YEAR);

const SPRING = ['DTSTART;VALUE=DATE:20270301', 'DTEND;VALUE=DATE:20270313'];
const FILE = createCalendar(SPRING);
const EXPECTED = {
  holidays: [{ name: 'Frühjahr', from: '2027-03-01', to: '2027-03-12' }],
  skippedCount: 0,
};

test.each([
  ['an exclusive end date', SPRING],
  ['dates without a value type', ['DTSTART:20270301', 'DTEND:20270313']],
  ['a duration', ['DTSTART;VALUE=DATE:20270301', 'DURATION:P12D']],
  ['an end at midnight', ['DTSTART:20270301T000000', 'DTEND:20270313T000000']],
  ['an end at 23:59', ['DTSTART:20270301T000000', 'DTEND:20270312T235900']],
])('reads a holiday written with %s', async (_name, lines) => {
  expect(await readText(createCalendar(lines))).toEqual(EXPECTED);
});

test.each([
  ['a byte-order mark', Buffer.from(`\uFEFF${FILE}`)],
  ['UTF-16', Buffer.from(`\uFEFF${FILE}`, 'utf16le')],
  ['Windows-1252', Buffer.from(FILE, 'latin1')],
  ['LF line ends', Buffer.from(FILE.replaceAll('\r\n', '\n'))],
  ['CR line ends', Buffer.from(FILE.replaceAll('\r\n', '\r'))],
  ['blank lines', Buffer.from(`\n${FILE.replaceAll('\r\n', '\r\n\r\n')}`)],
  ['trailing spaces', Buffer.from(FILE.replaceAll('\r\n', '  \r\n'))],
  ['a folded line', Buffer.from(FILE.replace('Frühjahr', 'Früh\r\n jahr'))],
  ['two calendars', Buffer.from(FILE + FILE)],
])('reads a file with %s like the clean one', async (_name, bytes) => {
  expect(await readHolidayFile(bytes, YEAR)).toEqual(EXPECTED);
});

test('an event without an end lasts one day', async () => {
  const { holidays } = await readText(createCalendar(['DTSTART;VALUE=DATE:20270506']));
  expect(holidays).toMatchObject([{ from: '2027-05-06', to: '2027-05-06' }]);
});

test('a yearly event gives its date in the school year', async () => {
  const { holidays } = await readText(
    createCalendar(['DTSTART;VALUE=DATE:19901003', 'RRULE:FREQ=YEARLY']),
  );
  expect(holidays).toMatchObject([{ from: '2026-10-03', to: '2026-10-03' }]);
});

test.each([
  ['a meeting', ['DTSTART:20270120T180000', 'DTEND:20270120T200000']],
  ['another year', ['DTSTART;VALUE=DATE:20250301']],
  ['a cancelled event', ['DTSTART;VALUE=DATE:20270120', 'STATUS:CANCELLED']],
])('skips and counts %s', async (_name, lines) => {
  expect(await readText(createCalendar(SPRING, lines))).toEqual({ ...EXPECTED, skippedCount: 1 });
});

test.each([
  ['an empty file', '', 'notCalendar'],
  ['a class list', 'Name;Vorname\nWeiß;Anna', 'notCalendar'],
  ['a truncated file', FILE.slice(0, -30), 'damaged'],
  ['an event without a start', createCalendar([]), 'damaged'],
  ['31 February', createCalendar(['DTSTART;VALUE=DATE:20270231']), 'damaged'],
  ['a date with hyphens', createCalendar(['DTSTART;VALUE=DATE:2027-03-01']), 'damaged'],
  ['an end before the start', createCalendar([SPRING[0], 'DTEND:20270201']), 'damaged'],
  [
    'a rule that matches no date',
    createCalendar([SPRING[0], 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30']),
    'damaged',
  ],
  ['a calendar without events', createCalendar(), 'noHolidaysInYear'],
])('refuses %s', async (_name, text, error) => {
  expect(await readText(text)).toEqual({ error });
});
