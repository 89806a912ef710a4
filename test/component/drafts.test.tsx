import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField } from '../../src/components';
import { buildInsert, buildUpdate } from '../../src/domain/records/changes';
import { useFormDraft } from '../../src/hooks/useDraft';
import { useFeedback } from '../../src/hooks/useFeedback';
import { useSave } from '../../src/hooks/useSave';
import { useToday } from '../../src/hooks/useToday';
import { AbsenceSheet } from '../../src/screens/absences/AbsenceSheet';
import { ClassFormScreen } from '../../src/screens/classes/ClassFormScreen';
import { StudentSheet } from '../../src/screens/classes/StudentSheet';
import { OralMarkSheet } from '../../src/screens/grades/oral/OralMarkSheet';
import { GradingSettingsSheet } from '../../src/screens/grades/settings/GradingSettingsSheet';
import { ImportGradesScreen } from '../../src/screens/imports/ImportGradesScreen';
import { ImportStudentsScreen } from '../../src/screens/imports/ImportStudentsScreen';
import { PasteStudentsScreen } from '../../src/screens/imports/PasteStudentsScreen';
import { SessionGate } from '../../src/screens/session/SessionGate';
import { createAccountKeys, getActiveAccountItem } from '../../src/storage/keys';
import { getDrafts } from '../../src/store/drafts';
import { loadClassRecords, saveChanges } from '../../src/store/records/thunks';
import { signOut, wipeLocalAccount } from '../../src/store/session';
import { openDataSession } from '../../src/sync/dataSession';
import { createPickedFile } from '../support/devicePorts';
import { createDevice, PIN, RECOVERY_CODE, setUpDevice, UID } from '../support/keyDevice';
import { createPausableSql } from '../support/pausableSql';
import { CLASS_ID, createRecord } from '../support/records';
import { fillField, pressButton, pressControl, renderScreen } from '../support/render';
import { buildAuthUser } from '../support/sessionPorts';

const schoolClass = createRecord('classes', { gradeScale: 'percent' });
const student = createRecord('students');

const OralMarkForm = (props) => <OralMarkSheet {...props} student={student} />;

const ClosableGradeImport = ({ classId, onClose }) => (
  <>
    <ImportGradesScreen classId={classId} />
    <Button label="Close form" onPress={onClose} />
  </>
);

function ConfirmedForm() {
  const { confirm } = useFeedback();
  const save = useSave();
  const form = useForm({ defaultValues: { name: '' } });
  useFormDraft(['confirmed'], form);
  const submitForm = form.handleSubmit(async ({ name }) => {
    if (!(await confirm({ title: 'Rename?', message: name, confirmLabel: 'Rename' }))) return;
    await save(() => [buildUpdate('classes', schoolClass, { name })]);
  });
  return (
    <>
      <FormTextField control={form.control} name="name" label="Name" />
      <Button label="Save" onPress={() => submitForm()} />
    </>
  );
}

function FormOpener({ Form }) {
  const [isOpen, setIsOpen] = useState(false);
  const props = { classId: CLASS_ID, schoolClass, date: useToday() };
  if (isOpen) return <Form {...props} onClose={() => setIsOpen(false)} />;
  return <Button label="Open form" onPress={() => setIsOpen(true)} />;
}

async function unlockApp() {
  await fillField('PIN', PIN);
  await pressButton('Unlock');
  await screen.findByText('Open form');
}

async function renderForm(Form, otherPorts = {}) {
  const { ports: devicePorts, keys } = await setUpDevice();
  const user = buildAuthUser(`${UID}@example.org`);
  devicePorts.auth.setUser(user);
  await getActiveAccountItem(devicePorts).write({ ...user, role: 'teacher' });
  const { ports, store } = await renderScreen(
    <SessionGate>
      <FormOpener Form={Form} />
    </SessionGate>,
    { isLocked: true, ports: { ...devicePorts, ...otherPorts } },
  );
  await unlockApp();
  await act(() => store.dispatch(saveChanges([buildInsert('classes', CLASS_ID, schoolClass)])));
  await pressButton('Open form');

  const triggerAutoLock = async () => {
    await act(async () => ports.clock.advance(5 * 60_000));
    await screen.findByLabelText('PIN');
  };
  const loadClass = () => act(() => store.dispatch(loadClassRecords(CLASS_ID, ['students'])));
  return { ports, keys, store, triggerAutoLock, loadClass };
}

async function reopenForm() {
  await unlockApp();
  await pressButton('Open form');
}

describe('unsubmitted input across the auto-lock', () => {
  it.each([
    ['the absence form', AbsenceSheet, /^Reason/],
    ['a pasted class list', PasteStudentsScreen, 'Names, one per line'],
    ['a new student', StudentSheet, 'First name'],
    ['the class form', ClassFormScreen, 'Subject'],
    ['a percentage', OralMarkForm, /^Percent/],
  ])('is restored in %s', async (_, Form, label) => {
    const { triggerAutoLock } = await renderForm(Form);
    await fillField(label, 'Typed text');
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findByLabelText(label)).toHaveDisplayValue('Typed text');
  });

  it('is restored in an import preview, together with its file', async () => {
    const { ports, triggerAutoLock } = await renderForm(ImportStudentsScreen);
    ports.filePicker.queuedFiles.push(createPickedFile('7b.csv', 'Vorname;Nachname\nMia;Roth'));
    await pressButton(/^Choose/);
    await fillField(/^First name.*2/, 'Mia Lena');
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findByLabelText(/^First name.*2/)).toHaveDisplayValue('Mia Lena');
  });

  it('is not applied to another grade file if the import is left while it loads', async () => {
    const { ports, store, triggerAutoLock } = await renderForm(ClosableGradeImport);
    await act(() => store.dispatch(saveChanges([buildInsert('students', student.id, student)])));
    const chooseFile = async (title) => {
      const text = `Surname;First name;${title}\n${student.lastName};${student.firstName};80`;
      ports.filePicker.queuedFiles.push(createPickedFile('grades.csv', text));
      await pressButton(/^(Choose file|Change)$/);
    };
    await chooseFile('Fractions');
    await pressControl('checkbox', /Fractions/);
    await triggerAutoLock();
    await unlockApp();
    for (const label of ['Open form', 'Close form']) fireEvent.press(screen.getByText(label));

    await pressButton('Open form');
    await chooseFile('Geometry');
    expect(await screen.findByText('Geometry')).toBeOnTheScreen();
  });

  it('keeps its date when the form is opened again on a later day', async () => {
    const { ports, triggerAutoLock } = await renderForm(AbsenceSheet);
    await fillField(/^Reason/, 'Dentist');
    const dateText = screen.getByText(/20\d\d/).props.children;
    await triggerAutoLock();
    await act(async () => ports.clock.advance(24 * 60 * 60_000));
    await reopenForm();
    expect(await screen.findByLabelText(/^Reason/)).toHaveDisplayValue('Dentist');
    expect(screen.getByText(/20\d\d/)).toHaveTextContent(dateText);
  });

  it('is restored if its submit was waiting for a confirmation', async () => {
    const { triggerAutoLock } = await renderForm(ConfirmedForm);
    await fillField('Name', '8b');
    await pressButton('Save');
    await screen.findByText('Rename?');
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('8b');
  });

  it('is not restored if its submit was being stored', async () => {
    const sql = createPausableSql();
    const { ports } = await renderForm(ConfirmedForm, { sql });
    const resumeCommits = sql.pauseCommits();
    await fillField('Name', '8b');
    await pressButton('Save');
    await pressButton('Rename');
    await act(async () => ports.clock.advance(5 * 60_000));
    resumeCommits();
    await reopenForm();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
  });

  it('is saved by the next submit', async () => {
    const { triggerAutoLock, loadClass } = await renderForm(GradingSettingsSheet);
    await pressControl('radio', 'Groups with shares');
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findAllByDisplayValue('50')).toHaveLength(2);
    await pressButton('Save');
    expect((await loadClass()).schoolClass.gradeGroups).toHaveLength(2);
  });

  it('does not overwrite a field that changed during the lock', async () => {
    const { ports, keys, triggerAutoLock, loadClass } = await renderForm(ClassFormScreen);
    await fillField('Subject', 'Physics');
    await triggerAutoLock();
    const session = await openDataSession(ports, keys);
    await session.records.saveChanges([buildUpdate('classes', schoolClass, { name: '8b' })]);
    await session.close();
    await reopenForm();
    await pressButton('Save');
    expect((await loadClass()).schoolClass).toMatchObject({ name: '8b', subject: 'Physics' });
  });

  it('is not held as plain text while the app is locked', async () => {
    const { store, triggerAutoLock } = await renderForm(StudentSheet);
    await fillField('First name', 'Jörg');
    await triggerAutoLock();
    expect(store.dispatch(getDrafts()).size).toBe(0);
  });

  it.each([
    ['another teacher after a sign-out', 'colleague', signOut()],
    ['the same address after the account was deleted', UID, wipeLocalAccount(UID)],
  ])('is not restored for %s', async (_, uid, leaveAccount) => {
    const { ports, store, triggerAutoLock } = await renderForm(StudentSheet);
    await fillField('First name', 'Jörg');
    await triggerAutoLock();
    await act(() => store.dispatch(leaveAccount));
    const device = { ...ports, keyServer: createDevice().keyServer };
    await createAccountKeys(device, { uid, pin: PIN, recoveryCode: RECOVERY_CODE });
    await act(async () => ports.auth.setUser(buildAuthUser(`${uid}@example.org`)));
    await reopenForm();
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('');
  });

  it('is announced, and survives another lock, while its form is closed', async () => {
    const { triggerAutoLock } = await renderForm(StudentSheet);
    await fillField('First name', 'Jörg');
    await triggerAutoLock();
    await unlockApp();
    expect(await screen.findByText(/^What you were entering was kept/)).toBeOnTheScreen();
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Jörg');
  });

  it('is not restored again after it was discarded', async () => {
    const { triggerAutoLock } = await renderForm(StudentSheet);
    await fillField('First name', 'Jörg');
    await triggerAutoLock();
    await reopenForm();
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Open form');
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('');
  });

  it('is not restored if the lock saved it', async () => {
    const { triggerAutoLock, loadClass } = await renderForm(StudentSheet);
    await fillField('First name', 'Jörg');
    await fillField('Remark', 'Sits in front');
    await triggerAutoLock();
    await reopenForm();
    expect(await screen.findByLabelText('First name')).toHaveDisplayValue('');
    expect((await loadClass()).students).toHaveLength(1);
  });
});
