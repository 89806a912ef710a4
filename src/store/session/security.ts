import {
  disableBiometrics,
  enableBiometrics,
  KeyError,
  replaceRecoveryCode,
  saveDeviceKeys,
  unlockWithPin,
  updateLockSettings,
} from '../../storage/keys';
import type { AppThunk } from '../thunk';
import { releaseBiometricKeys } from './lock';
import { requireUid } from './selectors';
import { sessionActions } from './slice';
import { runTransition } from './transition';

/** Rejects with a `KeyError` for a wrong PIN, which counts towards the unlock delay. */
export function verifyPin(pin: string): AppThunk<Promise<void>> {
  return runTransition(async (_dispatch, getState, { ports }) => {
    await unlockWithPin(ports, requireUid(getState()), pin);
  });
}

/** Rejects with a `KeyError` if the check fails or is cancelled. */
export function verifyBiometrics(prompt: string): AppThunk<Promise<void>> {
  return runTransition(async (dispatch) => {
    await dispatch(releaseBiometricKeys(prompt));
  });
}

export function changePin(newPin: string): AppThunk<Promise<void>> {
  return runTransition((_dispatch, _getState, { ports, dataSession }) =>
    saveDeviceKeys(ports, dataSession.get().keys, newPin),
  );
}

/** Replaces the recovery code on the server. Rejects with a `KeyError` without a connection. */
export function activateRecoveryCode(recoveryCode: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { ports, dataSession }) => {
    if (!ports.network.isOnline()) throw new KeyError('serverUnavailable');
    await replaceRecoveryCode(ports, dataSession.get().keys, recoveryCode);
  };
}

export function setBiometricUnlock(
  usesBiometrics: boolean,
  prompt: string,
): AppThunk<Promise<void>> {
  return runTransition(async (dispatch, _getState, { ports, dataSession }) => {
    const { keys } = dataSession.get();
    if (usesBiometrics) await enableBiometrics(ports, keys, prompt);
    else await disableBiometrics(ports, keys.uid);
    dispatch(sessionActions.lockSettingsChanged({ usesBiometrics }));
  });
}

export function setAutoLockMinutes(autoLockMinutes: number | null): AppThunk<Promise<void>> {
  return runTransition(async (dispatch, getState, { ports }) => {
    await updateLockSettings(ports, requireUid(getState()), { autoLockMinutes });
    dispatch(sessionActions.lockSettingsChanged({ autoLockMinutes }));
  });
}
