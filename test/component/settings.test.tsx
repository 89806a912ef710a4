import { act, screen } from '@testing-library/react-native';

import { ConflictEntries } from '../../src/components/sync/ConflictEntries';
import { RecordHistory } from '../../src/components/sync/RecordHistory';
import { buildUpdate } from '../../src/domain/records/changes';
import { RemoteError } from '../../src/ports/remote';
import { RecentlyDeletedScreen } from '../../src/screens/sync/deleted/RecentlyDeletedScreen';
import { SettingsScreen } from '../../src/screens/settings/SettingsScreen';
import { ConflictsScreen } from '../../src/screens/sync/ConflictsScreen';
import { SyncStatusScreen } from '../../src/screens/sync/SyncStatusScreen';
import { readLockSettings } from '../../src/storage/keys';
import { preferencesChanged } from '../../src/store/preferences';
import { createMemoryRemote } from '../support/memoryRemote';
import { CLASS_ID, createRecord } from '../support/records';
import { pressButton, pressControl, renderScreen } from '../support/render';
import { openDevice, UID } from '../support/syncDevice';

const deletedAt = '2027-01-07T09:00:00.000Z';
const student = createRecord('students');
const assessment = createRecord('assessments', { title: 'Fractions' });
const grade = createRecord('grades', { studentId: student.id, assessmentId: assessment.id });
const records = {
  classes: [createRecord('classes')],
  students: [student],
  assessments: [assessment],
  grades: [grade],
};

function createRemoteFailingIn(method) {
  const remote = createMemoryRemote();
  const rejectRequest = () => Promise.reject(new RemoteError('unavailable'));
  return { openAccount: (uid) => ({ ...remote.openAccount(uid), [method]: rejectRequest }) };
}

const switchToGerman = (store) =>
  act(async () => store.dispatch(preferencesChanged({ language: 'de' })));

const editGrade = (patch) => [buildUpdate('grades', grade, patch)];

/** Renders the conflict between the local `olderChanges` and another device's `newerChanges`. */
async function renderConflict(
  olderChanges = editGrade({ value: 3 }),
  newerChanges = editGrade({ value: 1 }),
) {
  const view = await renderScreen(<ConflictsScreen />, { records });
  const { sync, records: repository } = view.session;
  await act(async () => {
    await sync.syncNow();
    const otherDevice = await openDevice(view.ports.remote);
    await otherDevice.sync();
    await repository.saveChanges(olderChanges);
    otherDevice.ports.clock.advance(60_000);
    await otherDevice.saveChanges(...newerChanges);
    await otherDevice.sync();
    await sync.syncNow();
  });
  return view;
}

describe('SettingsScreen', () => {
  it('stores the chosen auto-lock time', async () => {
    const { ports } = await renderScreen(<SettingsScreen />);
    await pressButton(/App lock/);
    await pressControl('radio', 'After 15 minutes without use');
    expect((await readLockSettings(ports, UID)).autoLockMinutes).toBe(15);
  });

  it('warns of pending changes before signing out', async () => {
    await renderScreen(<SettingsScreen />, { records });
    await pressButton('Sign out');
    expect(screen.getByText(/^4 changes have not been synced yet/)).toBeOnTheScreen();
  });

  it('uploads pending changes on "Sync now"', async () => {
    await renderScreen(<SettingsScreen />, { records });
    await pressButton('Sync now');
    expect(await screen.findByText('Synced')).toBeOnTheScreen();
  });

  it.each(['Change PIN', 'New recovery code'])('asks for the PIN before "%s"', async (name) => {
    await renderScreen(<SettingsScreen />);
    await pressButton(name);
    expect(screen.getByLabelText('Current PIN')).toBeOnTheScreen();
  });
});

describe('SyncStatusScreen', () => {
  it('says what is waiting and why', async () => {
    const remote = createRemoteFailingIn('commitBatch');
    await renderScreen(<SyncStatusScreen />, { records, ports: { remote } });
    await pressButton('Sync now');
    const expectedText = /7b Maths · Fractions · 2\sServer not reached \(1 attempt\)/;
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('ConflictsScreen', () => {
  it('takes the older value in one tap', async () => {
    const { loadRecords } = await renderConflict();
    await pressButton('Use the older value');
    await screen.findByText('No conflicts to review');
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([{ value: 3 }]);
  });

  it('keeps the older value as a comment when the current one is confirmed', async () => {
    const { loadRecords } = await renderConflict();
    await pressButton('Keep the current value');
    await screen.findByText('No conflicts to review');
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([
      { value: 1, conflicts: [{ value: 3 }] },
    ]);
  });

  it('restores a grade that lost against a deletion', async () => {
    const { loadRecords } = await renderConflict(editGrade({ value: 3 }), editGrade({ deletedAt }));
    await pressButton('Use the older value');
    await screen.findByText('No conflicts to review');
    expect(await loadRecords('grades', CLASS_ID)).toMatchObject([{ value: 3 }]);
  });

  it('restores the grades of a student whose edit lost against a deletion', async () => {
    const { loadRecords } = await renderConflict(
      [buildUpdate('students', student, { notes: 'Sits in front' })],
      [buildUpdate('students', student, { deletedAt }), ...editGrade({ deletedAt })],
    );
    await pressButton('Use the older value');
    await screen.findByText('The older value counts now');
    expect(await loadRecords('grades', CLASS_ID)).toHaveLength(1);
  });

  it('writes both grades as the grade table does', async () => {
    const { store } = await renderConflict(editGrade({ value: 1.75 }), editGrade({ value: 3.25 }));
    await switchToGerman(store);
    expect(await screen.findByTestId('conflict-other-value')).toHaveTextContent('2+');
    expect(screen.getByTestId('conflict-current-value')).toHaveTextContent('3-');
  });

  it('leads to the student of the grade', async () => {
    const { getCurrentRoute } = await renderConflict();
    await pressButton(/Grade: Elif Özdemir/);
    expect(getCurrentRoute()).toMatchObject({ name: 'Student', params: { studentId: student.id } });
  });
});

describe('ConflictEntries', () => {
  it('shows losing rich text without its markup', async () => {
    const conflict = {
      id: '1',
      field: 'content',
      value: '<p>Group work</p>',
      editedAt: grade.createdAt,
    };
    await renderScreen(
      <ConflictEntries
        table="lessons"
        record={createRecord('lessons', { conflicts: [conflict] })}
      />,
    );
    expect(screen.getByText('Older value: Group work')).toBeOnTheScreen();
  });
});

describe('RecordHistory', () => {
  it('lists each uploaded state of an absence, newest first', async () => {
    const absence = createRecord('absences', { studentId: student.id });
    const { session } = await renderScreen(<RecordHistory table="absences" record={absence} />, {
      records: { absences: [absence] },
    });
    await act(async () => {
      await session.sync.syncNow();
      await session.records.saveChanges([buildUpdate('absences', absence, { excused: true })]);
    });
    await pressButton('Show history');
    const states = (await screen.findAllByText(/Whole day/)).map(({ props }) => props.children);
    expect(states).toEqual(['Whole day · Excused', 'Whole day · Unexcused']);
  });

  it('writes a grade as the grade table does', async () => {
    const { session, store } = await renderScreen(<RecordHistory table="grades" record={grade} />, {
      records: { ...records, grades: [{ ...grade, value: 1.75 }] },
    });
    await act(() => session.sync.syncNow());
    await pressButton('Show history');
    await switchToGerman(store);
    expect(await screen.findByText('2+')).toBeOnTheScreen();
  });

  it('says that it needs the server', async () => {
    const remote = createRemoteFailingIn('listLogEntries');
    await renderScreen(<RecordHistory table="grades" record={grade} />, { ports: { remote } });
    await pressButton('Show history');
    expect(await screen.findByText(/available when you are online/)).toBeOnTheScreen();
  });
});

describe('RecentlyDeletedScreen', () => {
  const deletedRecords = {
    ...records,
    students: [{ ...student, deletedAt }],
    grades: [{ ...grade, deletedAt }],
  };

  it('restores a student with their grades', async () => {
    const { loadRecords } = await renderScreen(<RecentlyDeletedScreen />, {
      records: deletedRecords,
    });
    await pressButton('Restore Student: Elif Özdemir');
    await screen.findByText('Nothing deleted');
    expect(await loadRecords('grades', CLASS_ID)).toHaveLength(1);
  });

  it('restores the class of an undone import with its students', async () => {
    const { loadRecords } = await renderScreen(<RecentlyDeletedScreen />, {
      records: { ...deletedRecords, classes: [createRecord('classes', { deletedAt })] },
    });
    await pressButton('Restore Class: 7b Maths');
    await screen.findByText('Nothing deleted');
    expect(await loadRecords('students', CLASS_ID)).toHaveLength(1);
  });

  it('erases a student with their grades', async () => {
    const { session } = await renderScreen(<RecentlyDeletedScreen />, { records: deletedRecords });
    await act(() => session.sync.syncNow());
    await pressButton('Erase all');
    await pressButton('Erase for good');
    await screen.findByText('Nothing deleted');
    expect(await session.records.loadPartition({ table: 'grades', classId: CLASS_ID })).toEqual([]);
  });

  it('does not restore an absence over a newer entry for the same day', async () => {
    const absences = [deletedAt, null].map((time) =>
      createRecord('absences', { studentId: student.id, deletedAt: time }),
    );
    const { loadRecords } = await renderScreen(<RecentlyDeletedScreen />, {
      records: { ...records, absences },
    });
    await pressButton('Restore Absence: Elif Özdemir');
    await screen.findByText(/already has another entry/);
    expect(await loadRecords('absences', CLASS_ID)).toHaveLength(1);
  });
});
