import { DEFAULT_BELL_TIMES, getSchoolYear } from '../../../src/domain/calendar';
import { parseDelimitedText } from '../../../src/domain/imports/delimitedText';
import {
  buildTimetableImport,
  listOverlappedClasses,
  suggestAssignments,
} from '../../../src/domain/imports/timetableImport';
import { listCourses, parseUntisTimetable } from '../../../src/domain/imports/untisTimetable';
import { CLASS_ID, createEditContext, createRecord } from '../../support/records';

const UNTIS_EXPORT = `11;"07b";"KLA";"M";"101";1;1;;
11;"07b";"KLA";"M";"101";1;2;;
12;"08b";"KLA";"INF";"EDV";2;5;;
12;"08a";"KLA";"INF";"EDV";2;5;;
13;"Q1";"KLA";"M-LK";;4;3;;
14;;"KLA";"Bereitschaft";;5;1;;
15;"07b";"ZED";"D";"101";1;3;;`;

const parseExport = (text) => parseUntisTimetable(parseDelimitedText(text));
const listOwnCourses = (text = UNTIS_EXPORT) =>
  listCourses(parseExport(text).rows.filter(({ teacherCode }) => teacherCode === 'KLA'));

function createImport(classFields, records = {}, from = null) {
  const schoolClass = createRecord('classes', classFields);
  return {
    assignments: suggestAssignments(listOwnCourses().courses, [schoolClass]),
    classes: [{ schoolClass, students: [], seatingPlans: [], slots: [], lessons: [], ...records }],
    year: getSchoolYear('2026/27'),
    bellTimes: DEFAULT_BELL_TIMES,
    from,
  };
}

test('offers every teacher code of the file', () => {
  expect(parseExport(UNTIS_EXPORT).teacherCodes).toEqual(['KLA', 'ZED']);
});

test('joins coupled classes, which gives four slots in three courses', () => {
  expect(listOwnCourses().courses).toMatchObject([
    {
      name: '7b',
      subject: 'M',
      slots: [
        { weekday: 1, period: 1 },
        { weekday: 1, period: 2 },
      ],
    },
    { name: '8a/8b', subject: 'INF', slots: [{ weekday: 2, period: 5, room: 'EDV' }] },
    { name: 'Q1', subject: 'M-LK', slots: [{ weekday: 4, period: 3, room: '' }] },
  ]);
});

test('reads the same courses with commas, a title and blank rows', () => {
  expect(listOwnCourses(`Stundenplan\n\n${UNTIS_EXPORT.replaceAll(';', ',')}`)).toEqual(
    listOwnCourses(),
  );
});

test.each([
  ['14;;"KLA";"Bereitschaft";;5;1', ['noClass']],
  ['11;"7b";"KLA";"M";;6;1', ['outsideGrid']],
  ['11;"7b";"KLA";"M";;1;1\n12;"7a";"KLA";"M";;1;1', ['sharedPeriod', 'sharedPeriod']],
])('lists %j as skipped', (text, expectedReasons) => {
  expect(listOwnCourses(text).skippedPeriods.map(({ reason }) => reason)).toEqual(expectedReasons);
});

test('names the rows that it cannot read', () => {
  expect(parseExport(`${UNTIS_EXPORT}\n16;"9c";"KLA";"M";;Mo;2`).unreadableRowNumbers).toEqual([8]);
});

test('does not take an unreadable first lesson for a heading', () => {
  expect(parseExport(`16;"9c";"KLA";"M";;Mo;2\n${UNTIS_EXPORT}`).unreadableRowNumbers).toEqual([1]);
});

test('reads a period that is written as an ordinal', () => {
  expect(parseExport('11;"7b";"KLA";"M";;1;3.').rows).toMatchObject([{ period: 3 }]);
});

test('refuses a file that is no timetable', () => {
  expect(() => parseExport('Nachname;Vorname\nRoth;Mia')).toThrow('noTimetableRows');
});

test('assigns a course to the class whose subject it abbreviates', () => {
  expect(createImport({ subject: 'Maths' }).assignments.map(({ classId }) => classId)).toEqual([
    CLASS_ID,
    null,
    null,
  ]);
});

test('ends a replaced slot on the day before the new timetable', () => {
  const slot = createRecord('slots', { weekday: 3 });
  const changes = buildTimetableImport(
    createImport({}, { slots: [slot] }, '2027-02-01'),
    createEditContext(),
  );
  expect(changes.find(({ id }) => id === slot.id).patch).toEqual({ validUntil: '2027-01-31' });
});

test('reports an overlap with a class outside the import', () => {
  const timetableImport = createImport({ name: '5c' }, { slots: [createRecord('slots')] });
  expect(listOverlappedClasses(timetableImport)).toMatchObject([{ name: '5c' }]);
});

test('starts a second subject of a group with its students', () => {
  const timetableImport = createImport(
    { subject: 'Physics' },
    { students: [createRecord('students')] },
  );
  const changes = buildTimetableImport(timetableImport, createEditContext());
  expect(changes.filter(({ table }) => table === 'students')).toMatchObject([
    { classId: changes[0].id, patch: { firstName: 'Elif' } },
  ]);
});
