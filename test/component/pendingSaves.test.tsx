import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../src/components';
import { useDeleteRecord } from '../../src/hooks/useDeleteRecord';
import { GradesTab } from '../../src/screens/grades/GradesTab';
import { LessonScreen } from '../../src/screens/lessons/LessonScreen';
import { finishLocking, lockApp } from '../../src/store/session';
import { openDataSession } from '../../src/sync/dataSession';
import { createSlot } from '../support/calendar';
import { createPausableSql } from '../support/pausableSql';
import { CLASS_ID, createRecord } from '../support/records';
import { pressButton, pressControl, renderScreen } from '../support/render';

const mia = createRecord('students', { firstName: 'Mia', lastName: 'Adler' });
const ben = createRecord('students', { firstName: 'Ben', lastName: 'Berg' });
const rollCall = <LessonScreen classId={CLASS_ID} date="2027-03-10" period="1" />;

async function renderWithPausedCommits(element) {
  const sql = createPausableSql();
  const { ports, store, session, loadRecords } = await renderScreen(element, {
    now: new Date(2027, 2, 10, 8, 10),
    records: {
      classes: [createRecord('classes')],
      students: [mia, ben],
      slots: [createSlot(3, 1)],
      assessments: [createRecord('assessments', { title: 'Fractions' })],
    },
    ports: { sql },
  });
  const resumeCommits = sql.pauseCommits();

  /** Locks the app, lets the commits finish, and returns the live records stored in `table`. */
  async function lockAndLoad(table) {
    await act(async () => store.dispatch(lockApp()));
    screen.unmount();
    const locking = store.dispatch(finishLocking());
    await act(async () => {});
    resumeCommits();
    await locking;
    const reopened = await openDataSession(ports, session.keys);
    const records = await reopened.records.loadPartition({ table, classId: CLASS_ID });
    await reopened.close();
    return records.filter(({ deletedAt }) => deletedAt === null);
  }
  return { session, loadRecords, resumeCommits, lockAndLoad };
}

describe('the roll call, while a mark is being stored', () => {
  test('a second tap makes the student present again', async () => {
    const { resumeCommits, loadRecords } = await renderWithPausedCommits(rollCall);
    await pressButton('Mia Adler: Present');
    await pressButton('Mia Adler: Absent');
    resumeCommits();
    await screen.findByRole('button', { name: 'Mia Adler: Present', busy: false });
    expect(await loadRecords('absences', CLASS_ID)).toEqual([]);
  });

  test('a state from the options replaces the mark', async () => {
    const { resumeCommits, loadRecords } = await renderWithPausedCommits(rollCall);
    await pressButton('Mia Adler: Present');
    await pressButton('Late or excused: Mia Adler');
    await pressControl('radio', 'Excused');
    resumeCommits();
    await screen.findByRole('button', { name: 'Mia Adler: Excused', busy: false });
    expect(await loadRecords('absences', CLASS_ID)).toMatchObject([{ excused: true }]);
  });

  test('"Mark all present" removes the mark', async () => {
    const { resumeCommits, loadRecords } = await renderWithPausedCommits(rollCall);
    await pressButton('Mia Adler: Present');
    await pressButton('Mark all present');
    resumeCommits();
    await screen.findByText('Everybody is present');
    expect(await loadRecords('absences', CLASS_ID)).toEqual([]);
  });

  test('a lock stores the marks that follow it', async () => {
    const { lockAndLoad } = await renderWithPausedCommits(rollCall);
    await pressButton('Mia Adler: Present');
    await pressButton('Ben Berg: Present');
    await pressButton('Mia Adler: Absent');
    expect(await lockAndLoad('absences')).toMatchObject([{ studentId: ben.id }]);
  });
});

describe('the roll call, after a mark has failed', () => {
  async function failFirstOfTwoMarks() {
    const result = await renderWithPausedCommits(rollCall);
    result.resumeCommits();
    jest
      .spyOn(result.session.records, 'saveChanges')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Mia Adler: Present');
    await pressButton('Ben Berg: Present');
    await screen.findByText('Ben Berg: Absent');
    return result;
  }

  test('the error outlasts the message of the next mark', async () => {
    await failFirstOfTwoMarks();
    expect(screen.getByText('Not saved: Mia Adler')).toBeOnTheScreen();
  });

  test('a retry stores the mark and removes the error', async () => {
    const { loadRecords } = await failFirstOfTwoMarks();
    await pressButton('Try again');
    await screen.findByRole('button', { name: 'Mia Adler: Absent', busy: false });
    expect(await loadRecords('absences', CLASS_ID)).toHaveLength(2);
    expect(screen.queryByText(/^Not saved/)).toBeNull();
  });
});

test('a lock waits for a save that has to read records first', async () => {
  function DeleteButton({ student }) {
    const deleteRecord = useDeleteRecord();
    const deleteStudent = () => deleteRecord({ table: 'students', record: student });
    return <Button label={`Delete ${student.firstName}`} onPress={deleteStudent} />;
  }
  const { lockAndLoad } = await renderWithPausedCommits(
    <>
      <DeleteButton student={mia} />
      <DeleteButton student={ben} />
    </>,
  );
  await pressButton('Delete Mia');
  await pressButton('Delete Ben');
  expect(await lockAndLoad('students')).toEqual([]);
});

test('a lock stores the correction of a grade that is still being stored', async () => {
  const { lockAndLoad } = await renderWithPausedCommits(<GradesTab classId={CLASS_ID} />);
  for (const label of [/^Mia Adler, Fractions/, '2', /^Mia Adler, Fractions/, '3']) {
    const control = await screen.findByLabelText(label);
    await act(async () => fireEvent.press(control));
  }
  expect(await lockAndLoad('grades')).toMatchObject([{ value: 3 }]);
});
