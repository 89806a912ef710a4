import { createSecretCode } from '../../../src/storage/keys';
import { createStore } from '../../../src/store';
import { readStoredRecords, saveChanges } from '../../../src/store/records/thunks';
import {
  selectSessionPhase,
  sendSignInLink,
  setUpAccount,
  startSession,
} from '../../../src/store/session';
import { createTestPorts } from '../../support/ports';
import { CLASS_ID } from '../../support/records';
import { buildAuthUser, nodeCrypto } from '../../support/sessionPorts';
import { buildStudentInsert } from '../../support/syncDevice';

export const EMAIL = 'anna@example.org';
export const OTHER_EMAIL = 'ben@example.org';
export const CREDENTIALS = { pin: '471108', recoveryCode: createSecretCode(nodeCrypto) };

/** Starts the app without screens. Starting again with the same `ports` is a restart. */
export function startApp(ports = createTestPorts()) {
  const store = createStore(ports);
  const { dispatch, getState } = store;
  const stop = dispatch(startSession());

  const waitForState = (predicate) =>
    new Promise<void>((resolve) => {
      const checkState = () => predicate(getState()) && resolve();
      store.subscribe(checkState);
      checkState();
    });
  const waitForPhase = (phase) => waitForState((state) => selectSessionPhase(state) === phase);

  return {
    ports,
    dispatch,
    getState,
    stop,
    waitForState,
    waitForPhase,
    getPhase: () => selectSessionPhase(getState()),
    async requestLink(email) {
      await dispatch(sendSignInLink(email, 'en'));
      return ports.auth.sentLinks.at(-1);
    },
    async signIn(email, expectedPhase) {
      ports.auth.setUser(buildAuthUser(email));
      await waitForPhase(expectedPhase);
    },
    saveStudent: (firstName) => dispatch(saveChanges([buildStudentInsert(firstName)])),
    listFirstNames: async () =>
      (await dispatch(readStoredRecords(CLASS_ID))).map(({ record }) => record.firstName),
  };
}

/** Returns an app that is signed in as `EMAIL`, set up and unlocked. */
export async function startUnlockedApp() {
  const app = startApp();
  await app.signIn(EMAIL, 'settingUp');
  await app.dispatch(setUpAccount(CREDENTIALS));
  return app;
}

/** Returns another device that talks to the same server as `ports`. */
export function startOtherDevice({ keyServer, remote }) {
  return startApp({ ...createTestPorts(), keyServer, remote });
}
