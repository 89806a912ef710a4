import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClassLessonsScreen } from '../../src/screens/lessons/ClassLessonsScreen';
import { LessonScreen } from '../../src/screens/lessons/LessonScreen';
import { WeekScreen } from '../../src/screens/lessons/WeekScreen';
import { SchoolYearScreen } from '../../src/screens/schoolYear/SchoolYearScreen';
import { BellTimesScreen } from '../../src/screens/timetable/BellTimesScreen';
import { TimetableScreen } from '../../src/screens/timetable/TimetableScreen';
import { TimetableTab } from '../../src/screens/timetable/TimetableTab';
import { TodayScreen } from '../../src/screens/today/TodayScreen';
import { createLesson, createSlot, YEAR } from '../support/calendar';
import { CLASS_ID, createId, createRecord } from '../support/records';
import { pressButton, renderScreen } from '../support/render';

const TODAY = '2027-03-10';
const maths = createRecord('classes');
const slot = createSlot(3, 1);
const elif = createRecord('students');
const lastLesson = createLesson(slot, '2027-03-03', { topic: 'Fractions', homework: 'Page 12' });

const renderWithClass = (element, records = {}, ports = {}) =>
  renderScreen(element, {
    now: new Date(2027, 2, 10, 8, 10),
    records: { classes: [maths], students: [elif], slots: [slot], ...records },
    ports,
  });
const renderLesson = (params = {}, records = {}) =>
  renderWithClass(<LessonScreen classId={CLASS_ID} date={TODAY} period="1" {...params} />, records);

describe('Today', () => {
  test('without a timetable it offers to create a class', async () => {
    const { getCurrentRoute, session } = await renderWithClass(<TodayScreen />, { slots: [] });
    await act(() => session.sync.syncNow());
    await screen.findByText('No timetable yet');
    await pressButton('Create class');
    expect(getCurrentRoute().name).toBe('ClassForm');
  });

  test('it does not report a missing timetable before the first download', async () => {
    await renderWithClass(<TodayScreen />, { slots: [] });
    await screen.findByTestId('first-download');
    expect(screen.queryByText('No timetable yet')).toBeNull();
  });

  test('the hero shows the lesson in progress', async () => {
    await renderWithClass(<TodayScreen />);
    expect(await screen.findByTestId('today-hero')).toHaveTextContent(/Now · 35 min left7b Maths/);
  });

  test('a mistyped date in the address shows today', async () => {
    await renderWithClass(<TodayScreen date="2027-02-31" />);
    expect(await screen.findByTestId('today-lessons')).toHaveTextContent(/10 March/);
  });
});

describe('Lesson', () => {
  test('a mark shows as busy until it is stored', async () => {
    const { session } = await renderLesson();
    jest.spyOn(session.records, 'saveChanges').mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Elif Özdemir: Present');
    expect(await screen.findByRole('button', { name: 'Elif Özdemir: Absent' })).toBeBusy();
  });

  test('a mark whose write failed is taken back', async () => {
    const { session } = await renderLesson();
    jest.spyOn(session.records, 'saveChanges').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Elif Özdemir: Present');
    await screen.findByTestId('snackbar');
    expect(await screen.findByRole('button', { name: 'Elif Özdemir: Present' })).not.toBeBusy();
  });

  test('a tap on a whole-day absence opens its options instead of removing it', async () => {
    const absences = [createRecord('absences', { studentId: elif.id, date: TODAY })];
    const { loadRecords } = await renderLesson({}, { absences });
    await pressButton('Elif Özdemir: Absent · Whole day');
    expect(await screen.findByRole('radio', { name: 'Absent' })).toBeChecked();
    expect(await loadRecords('absences', CLASS_ID)).toMatchObject([{ periods: 'day' }]);
  });

  test('a cancelled lesson takes no attendance', async () => {
    await renderLesson({}, { lessons: [createLesson(slot, TODAY, { status: 'cancelled' })] });
    await screen.findByText('This lesson is cancelled');
    expect(screen.queryByText('Elif Özdemir')).toBeNull();
  });

  test('the plan shows the last topic, its homework and who missed it', async () => {
    const absences = [createRecord('absences', { studentId: elif.id, date: lastLesson.date })];
    await renderLesson({ tab: 'plan' }, { lessons: [lastLesson], absences });
    await waitFor(() =>
      expect(screen.getByTestId('lesson-last')).toHaveTextContent(
        /FractionsHomework: Page 12Missed by Elif Özdemir/,
      ),
    );
  });

  test('a period without a lesson says so', async () => {
    await renderLesson({ period: '5' });
    expect(await screen.findByText('No lesson in this period')).toBeOnTheScreen();
  });
});

describe('planning', () => {
  test('the week plan lists the topics of its week', async () => {
    await renderWithClass(<WeekScreen date="2027-03-01" />, { lessons: [lastLesson] });
    expect(await screen.findByDisplayValue('Fractions')).toBeOnTheScreen();
  });

  test('the lessons of a class include the past ones', async () => {
    await renderWithClass(<ClassLessonsScreen classId={CLASS_ID} />, { lessons: [lastLesson] });
    fireEvent.press(await screen.findByRole('tab', { name: 'Past' }));
    expect(await screen.findByDisplayValue('Fractions')).toBeOnTheScreen();
  });
});

describe('timetable', () => {
  test('slots that overlap after a merge are both shown and flagged', async () => {
    const physics = createRecord('classes', { id: createId(), name: '9a', subject: 'Physics' });
    const slots = [slot, createSlot(3, 1, { classId: physics.id })];
    await renderWithClass(<TimetableScreen />, { classes: [maths, physics], slots });
    expect(
      await screen.findByLabelText(/7b Maths.*Overlap; 9a Physics.*Overlap/),
    ).toBeOnTheScreen();
  });

  test('the tab of a class adds a slot for that class', async () => {
    const { loadRecords } = await renderWithClass(<TimetableTab classId={CLASS_ID} />, {
      slots: [],
    });
    fireEvent.press(await screen.findByLabelText('Friday, period 12: free'));
    fireEvent.press(await screen.findByText('Save'));
    await screen.findByText('Timetable saved');
    expect(await loadRecords('slots', CLASS_ID)).toMatchObject([{ weekday: 5, period: 12 }]);
  });

  describe('on the last day of the year, with a whole-day absence', () => {
    const LAST_DAY = '2027-07-28';
    const year = createRecord('schoolYears', { ...YEAR, endDate: LAST_DAY });
    const absences = [createRecord('absences', { studentId: elif.id, date: LAST_DAY })];

    async function addSlot(cell, now = new Date(2027, 6, 28, 14)) {
      const result = await renderScreen(<TimetableTab classId={CLASS_ID} />, {
        now,
        records: {
          classes: [maths],
          students: [elif],
          slots: [slot],
          schoolYears: [year],
          absences,
        },
      });
      await pressButton(`${cell}: free`);
      await pressButton('Save');
      return result;
    }

    test.each([
      ['that day', undefined],
      ['a later day', new Date(2027, 7, 5)],
    ])('an edit on %s that recounts it can be declined', async (_, now) => {
      const { loadRecords } = await addSlot('Wednesday, period 2', now);
      await screen.findByText('Change past days?');
      await pressButton('Cancel');
      expect(await loadRecords('slots', CLASS_ID)).toHaveLength(1);
    });

    test('a confirmed edit is saved', async () => {
      const { loadRecords } = await addSlot('Wednesday, period 2');
      await pressButton('Change past days');
      await screen.findByText('Timetable saved');
      expect(await loadRecords('slots', CLASS_ID)).toHaveLength(2);
    });

    test('an edit of another weekday needs no confirmation', async () => {
      await addSlot('Monday, period 2');
      expect(await screen.findByText('Timetable saved')).toBeOnTheScreen();
    });
  });

  test('bell times list the length of each period and its break', async () => {
    await renderWithClass(<BellTimesScreen />);
    expect(await screen.findByText('45 min · 20 min break')).toBeOnTheScreen();
  });

  test('the school year refuses an oversized calendar file without reading it', async () => {
    const file = {
      name: 'all.ics',
      mimeType: 'text/calendar',
      sizeBytes: 3e6,
      readBytes: jest.fn(),
    };
    await renderWithClass(
      <SchoolYearScreen />,
      {},
      { filePicker: { pickFiles: async () => [file] } },
    );
    await pressButton('Read from .ics file');
    await screen.findByText(/larger than 2 MB/);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
