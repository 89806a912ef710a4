import type { CryptoPort } from '../ports/crypto';
import { createRowCipher } from '../storage/database/rowCipher';
import type { UnlockedKeys } from '../storage/unlockedKeys';
import { selectSessionPhase } from './session/selectors';
import type { AppThunk } from './thunk';

const ROW_NAME = 'drafts';

/**
 * Holds the input of the forms that a lock has closed. It is never written to the device, because
 * a pasted or imported list can contain addresses and birth dates.
 */
export class DraftStore {
  /** The JSON values of the unlocked account, by form key. Empty while the app is locked. */
  readonly values = new Map<string, unknown>();
  private readonly ciphertextsByUid = new Map<string, Uint8Array>();

  constructor(private readonly crypto: CryptoPort) {}

  async encryptDrafts(keys: UnlockedKeys): Promise<void> {
    const entries = [...this.values];
    this.values.clear();
    if (entries.length === 0) return;
    const cipher = await createRowCipher(this.crypto, keys);
    this.ciphertextsByUid.set(keys.uid, await cipher.encryptRow(ROW_NAME, entries));
  }

  async decryptDrafts(keys: UnlockedKeys): Promise<void> {
    const ciphertext = this.ciphertextsByUid.get(keys.uid);
    if (!ciphertext) return;
    this.ciphertextsByUid.delete(keys.uid);
    const cipher = await createRowCipher(this.crypto, keys);
    const entries = await cipher.decryptRow<[string, unknown][]>(ROW_NAME, ciphertext);
    for (const [key, value] of entries) this.values.set(key, value);
  }
}

export function getDrafts(): AppThunk<Map<string, unknown>> {
  return (_dispatch, _getState, { drafts }) => drafts.values;
}

/** Keeps the result of `getValue` under `key` if the app is locking and the result is defined. */
export function keepDraftOnLock(key: string, getValue: () => unknown): AppThunk {
  return (_dispatch, getState, { drafts }) => {
    const value = selectSessionPhase(getState()) === 'locking' ? getValue() : undefined;
    if (value !== undefined) drafts.values.set(key, value);
  };
}
