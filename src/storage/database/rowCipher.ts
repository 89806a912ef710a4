import type { CryptoPort } from '../../ports/crypto';
import { decodeJson, encodeJson } from '../json';
import type { UnlockedKeys } from '../unlockedKeys';

/** Encrypts JSON values. `rowName` is authenticated, so a ciphertext opens only in its own row. */
export interface RowCipher {
  encryptRow(rowName: string, value: unknown): Promise<Uint8Array>;
  decryptRow<Value>(rowName: string, ciphertext: Uint8Array): Promise<Value>;
}

export async function createRowCipher(crypto: CryptoPort, keys: UnlockedKeys): Promise<RowCipher> {
  const cipher = await crypto.createCipher(keys.databaseKey);
  const getAssociatedData = (rowName: string): Uint8Array =>
    encodeJson(['kladde/row', 1, keys.uid, rowName]);
  return {
    encryptRow: (rowName, value) => cipher.encrypt(encodeJson(value), getAssociatedData(rowName)),
    decryptRow: async <Value>(rowName: string, ciphertext: Uint8Array) =>
      decodeJson(await cipher.decrypt(ciphertext, getAssociatedData(rowName))) as Value,
  };
}
