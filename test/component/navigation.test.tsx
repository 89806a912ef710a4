import { act, screen } from '@testing-library/react-native';

import { buildUpdate } from '../../src/domain/records/changes';
import { AppNavigator } from '../../src/navigation/AppNavigator';
import { NavigationStateCache } from '../../src/navigation/navigationStateCache';
import { preferencesChanged } from '../../src/store/preferences';
import { createRecord } from '../support/records';
import { pressButton, pressControl, renderScreen } from '../support/render';

const renderNavigator = (stateCache = new NavigationStateCache()) =>
  renderScreen(<AppNavigator stateCache={stateCache} />, {
    hasOwnNavigator: true,
    records: { classes: [createRecord('classes')] },
  });

async function openLibraryAndUnmount() {
  const stateCache = new NavigationStateCache();
  await renderNavigator(stateCache);
  await pressControl('tab', 'Library');
  screen.unmount();
  return stateCache;
}

test('a class opens from its tab, and the back button returns there', async () => {
  await renderNavigator();
  await pressControl('tab', 'Classes');
  await pressButton(/7b Maths/);
  await screen.findByText('No students yet');
  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Classes' })).toBeSelected();
});

test.each(['Today', 'Classes', 'Library', 'Settings'])(
  'the student search opens from %s',
  async (tabName) => {
    await renderNavigator();
    await pressControl('tab', tabName);
    await pressButton('Find a student');

    expect(await screen.findByLabelText('Name or class')).toBeOnTheScreen();
  },
);

test('the student search opens from a class', async () => {
  await renderNavigator();
  await pressControl('tab', 'Classes');
  await pressButton(/7b Maths/);
  await screen.findByText('No students yet');
  await pressButton('Find a student');

  expect(await screen.findByLabelText('Name or class')).toBeOnTheScreen();
});

test('a screen shows the changes that were saved while it was covered', async () => {
  const { session, loadRecords } = await renderNavigator();
  await pressControl('tab', 'Classes');
  await pressButton(/7b Maths/);
  await screen.findByText('No students yet');
  const [schoolClass] = await loadRecords('classes');
  await act(() =>
    session.records.saveChanges([buildUpdate('classes', schoolClass, { name: '8a' })]),
  );
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /8a Maths/ })).toBeOnTheScreen();
});

test('the navigator resumes where it was unmounted', async () => {
  await renderNavigator(await openLibraryAndUnmount());
  expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
});

test('the navigator opens Today once its state is cleared', async () => {
  const stateCache = await openLibraryAndUnmount();
  stateCache.clearState();
  await renderNavigator(stateCache);
  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

test('the tabs follow the language preference', async () => {
  const { store } = await renderNavigator();
  await act(async () => store.dispatch(preferencesChanged({ language: 'de' })));
  expect(await screen.findByRole('tab', { name: 'Bibliothek' })).toBeOnTheScreen();
});
