import { fireEvent, screen } from '@testing-library/react-native';

import { SeatingTab } from '../../src/screens/seating/SeatingTab';
import { CLASS_ID, createRecord } from '../support/records';
import { renderScreen } from '../support/render';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

const mia = createRecord('students', { firstName: 'Mia', lastName: 'Adler' });
const ben = createRecord('students', { firstName: 'Ben', lastName: 'Berg' });
const plan = createRecord('seatingPlans', {
  rows: 1,
  cols: 2,
  seats: [{ row: 0, col: 0, studentId: mia.id }],
});

const renderTab = (seatingPlans = [plan]) =>
  renderScreen(<SeatingTab classId={CLASS_ID} />, {
    records: { classes: [createRecord('classes')], students: [mia, ben], seatingPlans },
  });

it('seats a student from the tray with two taps', async () => {
  await renderTab();

  fireEvent.press(await screen.findByLabelText('Ben Berg'));
  fireEvent.press(screen.getByLabelText('Empty desk, row 1, seat 2'));

  expect(await screen.findByLabelText('Ben Berg, row 1, seat 2')).toBeOnTheScreen();
});

it('unseats the student whose desk is removed', async () => {
  await renderTab();

  fireEvent.press(await screen.findByText('Edit desks'));
  fireEvent.press(screen.getByLabelText('Mia Adler, row 1, seat 1'));

  expect(await screen.findByText('Without a seat (2)')).toBeOnTheScreen();
});

it('makes another layout the active one', async () => {
  await renderTab([plan, createRecord('seatingPlans', { name: 'Exam', active: false })]);

  fireEvent.press(await screen.findByText('Exam'));
  fireEvent.press(screen.getByText('Set as active'));

  expect(await screen.findByText('Exam (active)')).toBeOnTheScreen();
});
