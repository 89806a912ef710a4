import { openDatabaseFile } from '../../storage/database/databaseFile';
import { getPinDelayMs, KeyError, unlockWithBiometrics, unlockWithPin } from '../../storage/keys';
import type { UnlockedKeys } from '../../storage/unlockedKeys';
import type { AppThunk } from '../thunk';
import { closeLocalData, openLocalData } from './localData';
import { requireUid, selectSessionPhase } from './selectors';
import { sessionActions, type LockCause } from './slice';
import { runTransition } from './transition';

/** Hides the screens. `SessionGate` dispatches `finishLocking` once they have saved their text. */
export function lockApp(cause: LockCause = 'user'): AppThunk {
  return (dispatch) => {
    dispatch(sessionActions.lockRequested(cause));
  };
}

export function finishLocking(): AppThunk<Promise<void>> {
  return runTransition(async (dispatch, getState) => {
    if (selectSessionPhase(getState()) !== 'locking') return;
    // The keys leave memory before the database closes, so a failure to close still locks.
    await Promise.allSettled([dispatch(closeLocalData())]);
    dispatch(sessionActions.phaseChanged('locked'));
  });
}

function unlockApp(releaseKeys: AppThunk<Promise<UnlockedKeys>>): AppThunk<Promise<void>> {
  return runTransition(async (dispatch, getState, { ports }) => {
    if (selectSessionPhase(getState()) !== 'locked') return;
    // Opening the file needs no key, so it overlaps with the key derivation.
    const databaseFile = openDatabaseFile(ports.sql, requireUid(getState()));
    const [keys, file] = await Promise.allSettled([dispatch(releaseKeys), databaseFile]);
    if (keys.status === 'fulfilled') return dispatch(openLocalData(keys.value, databaseFile));
    if (file.status === 'fulfilled') await file.value.database.close();
    throw keys.reason;
  });
}

/** Rejects with a `KeyError` for a wrong PIN. */
export function unlockByPin(pin: string): AppThunk<Promise<void>> {
  return unlockApp((_dispatch, getState, { ports }) =>
    unlockWithPin(ports, requireUid(getState()), pin),
  );
}

/** Rejects with a `KeyError` if the check fails or is cancelled. */
export function releaseBiometricKeys(prompt: string): AppThunk<Promise<UnlockedKeys>> {
  return async (dispatch, getState, { ports }) => {
    try {
      return await unlockWithBiometrics(ports, requireUid(getState()), prompt);
    } catch (error) {
      if (error instanceof KeyError && error.code === 'biometricsInvalidated') {
        dispatch(sessionActions.lockSettingsChanged({ usesBiometrics: false }));
      }
      throw error;
    }
  };
}

export function unlockByBiometrics(prompt: string): AppThunk<Promise<void>> {
  return unlockApp(releaseBiometricKeys(prompt));
}

export function readPinDelayMs(): AppThunk<Promise<number>> {
  return async (_dispatch, getState, { ports }) => getPinDelayMs(ports, requireUid(getState()));
}
