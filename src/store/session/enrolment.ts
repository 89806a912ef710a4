import {
  addStoredUid,
  createAccountKeys,
  downloadKeys,
  hasDeviceKeys,
  KeyError,
  saveDeviceKeys,
  unlockWithRecoveryCode,
} from '../../storage/keys';
import type { UnlockedKeys } from '../../storage/unlockedKeys';
import type { AppThunk } from '../thunk';
import { deleteLocalData, openLocalData } from './localData';
import { requireUid, selectSessionPhase } from './selectors';
import { sessionActions } from './slice';
import { runTransition } from './transition';

export interface Credentials {
  pin: string;
  recoveryCode: string;
}

/** Registers `uid` on this device. A database whose key is gone is unreadable and is deleted. */
function prepareDevice(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    if (await hasDeviceKeys(ports, uid)) return;
    await dispatch(deleteLocalData(uid));
    await addStoredUid(ports, uid);
  };
}

/**
 * Creates the account's first key and unlocks. If another device created a key first, it moves on
 * to enrolment instead and resolves with false.
 */
export function setUpAccount(credentials: Credentials): AppThunk<Promise<boolean>> {
  return runTransition(async (dispatch, getState, { ports }) => {
    const uid = requireUid(getState());
    await dispatch(prepareDevice(uid));
    try {
      await dispatch(openLocalData(await createAccountKeys(ports, { uid, ...credentials })));
      return true;
    } catch (error) {
      if (!(error instanceof KeyError && error.code === 'keyConflict')) throw error;
      dispatch(sessionActions.setUpConflicted());
      return false;
    }
  });
}

function recoverKeys(recoveryCode: string): AppThunk<Promise<UnlockedKeys>> {
  return async (_dispatch, getState, { ports }) => {
    const uid = requireUid(getState());
    const keys = (await hasDeviceKeys(ports, uid))
      ? await unlockWithRecoveryCode(ports, uid, recoveryCode)
      : await downloadKeys(ports, uid, recoveryCode);
    if (!keys) throw new KeyError('wrongRecoveryCode');
    return keys;
  };
}

/** Rejects with a `KeyError` unless `recoveryCode` opens the account's key. */
export function verifyRecoveryCode(recoveryCode: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(recoverKeys(recoveryCode));
  };
}

/** Enrols a new device, or resets a forgotten PIN and keeps the local data. Then unlocks. */
export function recoverAccount({ pin, recoveryCode }: Credentials): AppThunk<Promise<void>> {
  return runTransition(async (dispatch, getState, { ports }) => {
    if (selectSessionPhase(getState()) === 'unlocked') return;
    const keys = await dispatch(recoverKeys(recoveryCode));
    await dispatch(prepareDevice(keys.uid));
    await saveDeviceKeys(ports, keys, pin);
    await dispatch(openLocalData(keys));
  });
}
