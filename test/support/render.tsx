import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Suspense } from 'react';

import { AppProviders } from '../../src/components/AppProviders';
import { ModalHost } from '../../src/components/overlays/ModalLayer';
import { buildInsert } from '../../src/domain/records/changes';
import { createStore } from '../../src/store';
import { attachDataSession, detachDataSession } from '../../src/store/dataSession';
import { mirrorPendingFiles } from '../../src/store/pendingFiles';
import { sessionActions } from '../../src/store/session';
import { mirrorSyncStatus } from '../../src/store/sync/thunks';
import { DEFAULT_LOCK_SETTINGS } from '../../src/storage/keys';
import { openDataSession } from '../../src/sync/dataSession';
import { createTestKeys } from './dataPorts';
import { createTestPorts } from './ports';
import { buildAuthUser } from './sessionPorts';

const Stack = createNativeStackNavigator();
const openStores = [];

// Registered after Testing Library's own hook, so the screens have unmounted by then.
afterEach(() =>
  Promise.all(openStores.splice(0).map((store) => store.dispatch(detachDataSession()))),
);

function toInsert(table, { id, ownerId, createdAt, updatedAt, version, ...fields }) {
  return buildInsert(table, id, fields);
}

async function unlockStore(store, ports, records) {
  const keys = createTestKeys();
  const account = { ...buildAuthUser('teacher@example.org'), uid: keys.uid };
  ports.auth.setUser(account);
  const session = await openDataSession(ports, keys);
  await session.records.saveChanges(
    Object.entries(records).flatMap(([table, rows]) => rows.map((row) => toInsert(table, row))),
  );
  store.dispatch(
    sessionActions.accountEntered({
      account,
      phase: 'unlocked',
      lockSettings: DEFAULT_LOCK_SETTINGS,
    }),
  );
  store.dispatch(attachDataSession(session));
  store.dispatch(mirrorSyncStatus());
  store.dispatch(mirrorPendingFiles());
  return session;
}

/**
 * Renders `element` with the real store and encrypted storage on sql.js.
 *
 * - `records`: lists from `createRecord`, by table. They are pending until `session.sync.syncNow()`.
 * - `ports`: replaces individual test ports. `now`: the start of the test clock.
 * - `isLocked`: opens no account. `hasOwnNavigator`: adds no navigation container.
 */
export async function renderScreen(element, options = {}) {
  const { records = {}, now, isLocked = false, hasOwnNavigator = false } = options;
  const ports = { ...createTestPorts(now), ...options.ports };
  const store = createStore(ports);
  openStores.push(store);
  const session = isLocked ? null : await unlockStore(store, ports, records);

  const navigationActions = [];
  render(
    <AppProviders ports={ports} store={store}>
      {hasOwnNavigator ? (
        element
      ) : (
        <NavigationContainer onUnhandledAction={(action) => navigationActions.push(action)}>
          <ModalHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject">{() => <Suspense>{element}</Suspense>}</Stack.Screen>
            </Stack.Navigator>
          </ModalHost>
        </NavigationContainer>
      )}
    </AppProviders>,
  );
  await act(async () => {});

  return {
    ports,
    store,
    session,
    navigationActions,
    /** The name and params of the route that the screen last asked for. */
    getCurrentRoute() {
      const { name, params } = navigationActions.at(-1)?.payload ?? {};
      return name === 'Tabs' ? { name: params.screen, params: params.params } : { name, params };
    },
    /** Reads the stored records of a table, without the soft-deleted ones. */
    async loadRecords(table, classId = null) {
      const storedRecords = await session.records.loadPartition({ table, classId });
      return storedRecords.filter((record) => record.deletedAt === null);
    },
  };
}

/** Presses the control once it appears, and lets the promises that the press starts settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
