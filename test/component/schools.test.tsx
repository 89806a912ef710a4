import { fireEvent, screen } from '@testing-library/react-native';

import { SchoolError } from '../../src/ports/schoolPorts';
import { BackupScreen } from '../../src/screens/backup/BackupScreen';
import { AdminHomeScreen, SchoolAdminScreen } from '../../src/screens/schools/admin';
import { DeleteAccountScreen } from '../../src/screens/schools/DeleteAccountScreen';
import { InviteSheet } from '../../src/screens/schools/InviteSheet';
import { PrivacyScreen } from '../../src/screens/schools/PrivacyScreen';
import { SchoolSignInButton } from '../../src/screens/schools/SchoolSignInButton';
import { createPickedFile } from '../support/devicePorts';
import { CLASS_ID, createRecord } from '../support/records';
import { pressButton, pressControl, renderScreen } from '../support/render';
import { createTestSchoolPorts } from '../support/schoolPorts';

const getSchoolOverview = () => ({ schoolName: 'Goethe School', teachers: [], invites: [] });
const refuseWith = (code) => () => Promise.reject(new SchoolError(code));

function renderWithFunctions(element, handlers) {
  const { functions } = createTestSchoolPorts();
  Object.assign(functions.handlers, handlers);
  return renderScreen(element, { ports: { functions } });
}

test('school sign-in reports that the chosen provider is down', async () => {
  const startSsoSignIn = jest.fn(refuseWith('provider-unavailable'));
  const listSsoProviders = () => [
    { id: 'north', name: 'North School' },
    { id: 'south', name: 'South School' },
  ];
  await renderWithFunctions(<SchoolSignInButton />, { listSsoProviders, startSsoSignIn });
  await pressButton('Sign in with your school');
  await pressButton(/^Your school/);
  await pressControl('radio', 'South School');

  expect(await screen.findByText(/sign-in is not responding/)).toBeOnTheScreen();
  expect(startSsoSignIn).toHaveBeenCalledWith({ providerId: 'south' });
});

test('School Admin offers a new sign-in when the old one has expired', async () => {
  await renderWithFunctions(<AdminHomeScreen onOpenRegister={() => {}} />, {
    getSchoolOverview: refuseWith('sign-in-required'),
  });
  expect(await screen.findByRole('button', { name: 'Sign in with your school' })).toBeEnabled();
});

test('an invite whose e-mail fails is revoked and stays in the form', async () => {
  const revokeInvite = jest.fn();
  const { ports } = await renderWithFunctions(<SchoolAdminScreen />, {
    getSchoolOverview,
    revokeInvite,
    createInvites: ({ emails }) => emails.map((email) => ({ id: email, email, token: 'token' })),
  });
  jest.spyOn(ports.auth, 'sendSignInLink').mockRejectedValueOnce(new Error('quota exceeded'));
  await pressButton('Invite teachers');
  fireEvent.changeText(screen.getByLabelText('E-mail addresses'), 'a@example.org b@example.org');
  await pressButton('Send 2 invites');

  expect(await screen.findByDisplayValue('a@example.org')).toBeOnTheScreen();
  expect(revokeInvite.mock.calls).toEqual([[{ inviteId: 'a@example.org' }]]);
});

test('an invite names the account that would join', async () => {
  await renderWithFunctions(<InviteSheet token="token" onClose={() => {}} />, {
    getInvite: () => ({ schoolName: 'Goethe School', email: 'invited@example.org' }),
  });
  expect(await screen.findByText('teacher@example.org')).toBeOnTheScreen();
});

test('deleting the account needs the acknowledgement', async () => {
  await renderScreen(<DeleteAccountScreen />);
  const getButton = () => screen.getByRole('button', { name: 'Delete account and records' });
  expect(getButton()).toBeDisabled();
  await pressControl('checkbox', /I understand/);
  expect(getButton()).toBeEnabled();
});

test('the privacy notice names the processing outside the EU', async () => {
  await renderScreen(<PrivacyScreen />);
  expect(screen.getByText('Sign-in uses servers in the USA')).toBeOnTheScreen();
});

test('Backup refuses a file of another type', async () => {
  const { ports } = await renderScreen(<BackupScreen />);
  ports.filePicker.queuedFiles.push(createPickedFile('7b.csv', 'Özdemir;Elif'));
  await pressButton('Choose file');
  expect(await screen.findByText(/not a Kladde backup/)).toBeOnTheScreen();
});

test('a class file is shared under the name of its class', async () => {
  const { ports } = await renderScreen(<BackupScreen classId={CLASS_ID} />, {
    records: { classes: [createRecord('classes')] },
  });
  await pressButton('Create class file');
  await pressButton('Save class file');
  expect(ports.share.sharedFiles).toMatchObject([{ name: 'Kladde 7b Maths 2027-01-08.kladde' }]);
});
