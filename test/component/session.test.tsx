import { act, screen, waitFor } from '@testing-library/react-native';

import { AutoSaveField, Text } from '../../src/components';
import { useSave } from '../../src/hooks/useSave';
import { SessionGate } from '../../src/screens/session/SessionGate';
import { enableBiometrics, getActiveAccountItem } from '../../src/storage/keys';
import { readStoredRecords } from '../../src/store/records/thunks';
import { lockApp } from '../../src/store/session';
import { CLASS_ID } from '../support/records';
import { fillField, pressButton, pressControl, renderScreen } from '../support/render';
import { buildAuthUser } from '../support/sessionPorts';
import { buildStudentInsert } from '../support/syncDevice';
import { createDevice, PIN, RECOVERY_CODE, setUpDevice, UID } from '../support/keyDevice';

const USER = buildAuthUser(`${UID}@example.org`);

function Register() {
  const save = useSave();
  return (
    <>
      <Text>Register</Text>
      <AutoSaveField
        label="Name"
        value=""
        onSave={(name) => save(() => [buildStudentInsert(name)], { undoMessage: `${name} added` })}
      />
    </>
  );
}

const renderGate = (ports = createDevice()) =>
  renderScreen(
    <SessionGate>
      <Register />
    </SessionGate>,
    { isLocked: true, ports },
  );

async function renderLockedGate({ usesBiometrics = false } = {}) {
  const { ports, keys } = await setUpDevice();
  ports.auth.setUser(USER);
  await getActiveAccountItem(ports).write({ ...USER, role: 'teacher' });
  if (usesBiometrics) await enableBiometrics(ports, keys, 'Unlock');
  return renderGate(ports);
}

async function typeNewPin() {
  await fillField('New PIN', PIN);
  await fillField('Repeat PIN', PIN);
}

async function unlockApp() {
  await fillField('PIN', PIN);
  await pressButton('Unlock');
  await screen.findByText('Register');
}

describe('SessionGate', () => {
  it('refuses a malformed address without sending a link', async () => {
    const { ports } = await renderGate();
    await fillField('E-mail address', 'anna.example.org');
    await pressButton('Send sign-in link');
    expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
    expect(ports.auth.sentLinks).toEqual([]);
  });

  it('asks for the address of a link that was requested elsewhere', async () => {
    const { ports } = await renderGate();
    await ports.auth.sendSignInLink(USER.email);
    await act(async () => ports.auth.openLink(ports.auth.sentLinks[0]));
    expect(await screen.findByText('Confirm your e-mail address')).toBeOnTheScreen();
  });

  it('sets up a phone with a six-digit PIN, biometrics and a printed code', async () => {
    const { ports } = await renderGate();
    await act(async () => ports.auth.setUser(USER));
    await typeNewPin();
    await pressControl('switch', 'Unlock with fingerprint or face');
    await pressButton('Continue');
    await pressButton('Print');
    const [codeSuffix] = /\w{4}-\w{4}$/m.exec(ports.textPrinter.printedTexts[0]);
    await pressButton('I have stored the code');
    await fillField('Last 8 characters', codeSuffix);
    await pressButton('Finish set-up');
    await screen.findByText('Register');
    await waitFor(() => expect(ports.biometricStorage.items.size).toBe(1));
  });

  it('adds a second device with the recovery code', async () => {
    const { keyServer } = (await setUpDevice()).ports;
    const { ports } = await renderGate(createDevice(keyServer));
    await act(async () => ports.auth.setUser(USER));
    await fillField('Recovery code', RECOVERY_CODE.toLowerCase());
    await pressButton('Continue');
    await typeNewPin();
    await pressButton('Open Kladde');
    expect(await screen.findByText('Register')).toBeOnTheScreen();
  });

  it('continues a first sign-in when the network returns', async () => {
    const { ports } = await renderGate();
    ports.keyServer.isReachable = false;
    await act(async () => ports.auth.setUser(USER));
    await screen.findByText('Connect once to sign in.');
    ports.keyServer.isReachable = true;
    await act(async () => ports.network.setOnline(true));
    expect(await screen.findByText('Choose a PIN')).toBeOnTheScreen();
  });

  it('reports unreadable secure storage', async () => {
    const ports = createDevice();
    ports.secureStorage.getItem = () => Promise.reject(new Error('keystore is busy'));
    await renderGate(ports);
    expect(await screen.findByText(/cannot use this device’s storage/)).toBeOnTheScreen();
  });

  it('unlocks with biometrics on start', async () => {
    await renderLockedGate({ usesBiometrics: true });
    expect(await screen.findByText('Register')).toBeOnTheScreen();
  });

  it('does not start a biometric check after "Lock now"', async () => {
    const { store, ports } = await renderLockedGate({ usesBiometrics: true });
    await screen.findByText('Register');
    const getItem = jest.spyOn(ports.biometricStorage, 'getItem');
    await act(async () => store.dispatch(lockApp()));
    await fillField('PIN', PIN);
    expect(getItem).not.toHaveBeenCalled();
  });

  it('shows no message of a save that completes after the lock', async () => {
    const { store } = await renderLockedGate();
    await unlockApp();
    await fillField('Name', 'Jörg');
    await act(async () => store.dispatch(lockApp()));
    await screen.findByLabelText('PIN');
    expect(screen.queryByText('Jörg added')).toBeNull();
  });

  it('offers a sign-out when the database cannot be opened', async () => {
    const { ports } = await renderLockedGate();
    jest.spyOn(ports.sql, 'openDatabase').mockRejectedValue(new Error('SQLITE_CANTOPEN'));
    await fillField('PIN', PIN);
    await pressButton('Unlock');
    await screen.findByText(/cannot use this device/);
    await pressButton('Use another account');
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('saves pending text before it locks by itself', async () => {
    const { ports, store } = await renderLockedGate();
    await unlockApp();
    await fillField('Name', 'Jörg');
    await act(async () => ports.clock.advance(5 * 60_000));
    expect(screen.queryByText('Register')).toBeNull();
    await unlockApp();
    expect(await store.dispatch(readStoredRecords(CLASS_ID))).toMatchObject([
      { record: { firstName: 'Jörg' } },
    ]);
  });
});
