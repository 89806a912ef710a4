import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ClassesScreen } from '../../src/screens/classes/ClassesScreen';
import { ClassFormScreen } from '../../src/screens/classes/ClassFormScreen';
import { ClassScreen } from '../../src/screens/classes/ClassScreen';
import { NewSchoolYearScreen } from '../../src/screens/classes/NewSchoolYearScreen';
import {
  ImportGradesScreen,
  ImportStudentsScreen,
  ImportTimetableScreen,
  PasteStudentsScreen,
} from '../../src/screens/imports';
import { YEAR } from '../support/calendar';
import { createPickedFile } from '../support/devicePorts';
import { CLASS_ID, createRecord } from '../support/records';
import { pressButton, renderScreen } from '../support/render';

const records = { classes: [createRecord('classes')], students: [createRecord('students')] };

async function renderImport(element, content) {
  const { ports } = await renderScreen(element, { records });
  ports.filePicker.queuedFiles.push(createPickedFile('file.csv', content));
  await pressButton('Choose file');
}

test('the class list counts the students', async () => {
  await renderScreen(<ClassesScreen />, { records });
  expect(await screen.findByText('1 student')).toBeOnTheScreen();
});

test('a class opens on its students', async () => {
  await renderScreen(<ClassScreen classId={CLASS_ID} />, { records });
  expect(await screen.findByText('Elif Özdemir')).toBeOnTheScreen();
});

test('a class name of 41 characters is refused', async () => {
  await renderScreen(<ClassFormScreen />);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'x'.repeat(41));
  await pressButton('Create class');
  expect(await screen.findByText('Enter a name of 1 to 40 characters')).toBeOnTheScreen();
});

test('a failed save is shown and keeps what was typed', async () => {
  const { session } = await renderScreen(<ClassFormScreen />);
  jest.spyOn(session.records, 'saveChanges').mockRejectedValue(new Error('SQLITE_FULL'));
  fireEvent.changeText(await screen.findByLabelText('Name'), '7b');
  await pressButton('Create class');
  expect(await screen.findByText(/This change was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('7b');
});

test('a new school year turns 7b into 8b', async () => {
  const { loadRecords } = await renderScreen(<NewSchoolYearScreen />, { records });
  await pressButton('Start 2027/28');
  await screen.findByText('School year 2027/28 started');
  expect(await loadRecords('classes')).toContainEqual(
    expect.objectContaining({ name: '8b', archived: false }),
  );
});

test('a pasted name that the class already has is not added again', async () => {
  await renderScreen(<PasteStudentsScreen classId={CLASS_ID} />, { records });
  fireEvent.changeText(screen.getByLabelText('Names, one per line'), 'Özdemir, Elif\nMia Roth');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add 1 student' })).toBeEnabled());
});

test('an empty class list file is refused with its cause', async () => {
  await renderImport(<ImportStudentsScreen />, '');
  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
});

test('a timetable file with one teacher needs no choice of code', async () => {
  await renderImport(<ImportTimetableScreen />, '1;"07b";"KLA";"M";"101";1;1;;');
  expect(await screen.findByRole('button', { name: 'Import 1 course' })).toBeEnabled();
});

test('the grade import lists a value outside the scale', async () => {
  await renderImport(
    <ImportGradesScreen classId={CLASS_ID} />,
    'Name;Test\nMia Roth;2\nBen Otto;9',
  );
  expect(await screen.findByText('Ben Otto, Test: 9')).toBeOnTheScreen();
});

test('a first timetable starts today if the class has past absences', async () => {
  const absences = [createRecord('absences', { studentId: records.students[0].id })];
  const { ports, loadRecords } = await renderScreen(<ImportTimetableScreen />, {
    records: { ...records, absences },
  });
  ports.filePicker.queuedFiles.push(createPickedFile('GPU001.txt', '1;7b;ABC;M;101;1;1'));
  await pressButton('Choose file');
  await pressButton('Import 1 course');
  await screen.findByText('Timetable imported');
  expect(await loadRecords('slots', CLASS_ID)).toMatchObject([{ validFrom: '2027-01-08' }]);
});

test('a timetable import that recounts an absence on the last day can be declined', async () => {
  const endDate = '2027-07-26';
  const absences = [createRecord('absences', { studentId: records.students[0].id, date: endDate })];
  const schoolYears = [createRecord('schoolYears', { ...YEAR, endDate })];
  const { ports, loadRecords } = await renderScreen(<ImportTimetableScreen />, {
    now: new Date(2027, 6, 27),
    records: { ...records, absences, schoolYears },
  });
  ports.filePicker.queuedFiles.push(createPickedFile('GPU001.txt', '1;7b;ABC;M;101;1;1'));
  await pressButton('Choose file');
  await pressButton('Import 1 course');
  await screen.findByText('Change past days?');
  await pressButton('Cancel');
  expect(await loadRecords('slots', CLASS_ID)).toEqual([]);
});

test('a second Enter during the save creates no second class', async () => {
  const { session } = await renderScreen(<ClassFormScreen />);
  const saveChanges = jest
    .spyOn(session.records, 'saveChanges')
    .mockReturnValue(new Promise(() => {}));
  fireEvent.changeText(await screen.findByLabelText('Name'), '7b');
  // fireEvent would also find the handler on an ancestor of the input.
  const pressEnter = () => act(async () => screen.getByLabelText('Name').props.onSubmitEditing?.());
  await pressEnter();
  await pressEnter();
  expect(saveChanges).toHaveBeenCalledTimes(1);
});

test('a note typed into the student form is saved when the screen is closed', async () => {
  const { loadRecords } = await renderScreen(<ClassScreen classId={CLASS_ID} />, { records });
  await pressButton('Edit Elif Özdemir');
  fireEvent.changeText(await screen.findByLabelText('Remark'), 'Needs extra time');
  screen.unmount();
  expect(await loadRecords('students', CLASS_ID)).toMatchObject([{ notes: 'Needs extra time' }]);
});
