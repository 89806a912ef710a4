import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { MissingSettings } from '../../src/components/site/MissingSettings';
import { SiteGate } from '../../src/components/site/SiteGate';
import { listMissingVariables } from '../../src/config/firebaseSettings';
import { renderScreen } from '../support/render';
import { createTestSitePorts } from '../support/sitePorts';

const renderGate = (ports = {}) =>
  renderScreen(
    <SiteGate>
      <Text>Register</Text>
    </SiteGate>,
    { ports },
  );

it('shows the app at once on a phone', async () => {
  await renderGate();

  expect(screen.getByText('Register')).toBeOnTheScreen();
});

it('explains an unsupported browser instead of starting', async () => {
  await renderGate({
    tabLock: { ...createTestSitePorts().tabLock, getStatus: () => 'unsupported' },
  });

  expect(screen.getByText('Kladde cannot run here')).toBeOnTheScreen();
  expect(screen.queryByText('Register')).toBeNull();
});

it('does not install an update that the teacher postpones', async () => {
  const siteUpdate = { subscribe: jest.fn((_listener) => () => {}), install: jest.fn() };
  await renderGate({ siteUpdate });
  const [reportUpdate] = siteUpdate.subscribe.mock.lastCall;
  act(reportUpdate);

  await userEvent.press(screen.getByRole('button', { name: 'Later' }));

  expect(screen.queryByText('A new version of Kladde is ready.')).toBeNull();
  expect(siteUpdate.install).not.toHaveBeenCalled();
});

it('names exactly the missing Firebase settings', () => {
  const settings = { apiKey: '', appId: 'app', authDomain: 'example.org', projectId: ' ' };

  render(<MissingSettings variableNames={listMissingVariables(settings)} />);

  expect(screen.getAllByText(/^EXPO_PUBLIC_/).map(({ props }) => props.children)).toEqual([
    'EXPO_PUBLIC_FIREBASE_API_KEY',
    'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  ]);
});
