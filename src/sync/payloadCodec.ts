import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Table } from '../domain/records';
import type { CryptoPort } from '../ports/crypto';
import type { EncryptedRecord } from '../ports/remote';
import type { StoredRecord } from '../storage/database/transaction';
import { decodeJson, encodeJson } from '../storage/json';
import type { QuarantinedDownload } from '../storage/quarantine';
import { recordStateSchema, type RecordState } from '../storage/replica/recordState';
import type { UnlockedKeys } from '../storage/unlockedKeys';

const PAYLOAD_FORMAT = 1;
const PADDING_BLOCK_BYTES = 256;
/** Each number, boolean and null counts with this many characters towards the padded length. */
const SCALAR_WIDTH = 8;
/** JSON allows trailing spaces. */
const PADDING_BYTE = 0x20;

const contentSchema = z.object({ classId: z.string().nullable(), state: recordStateSchema });

/** A payload is one format byte and the sealed, padded JSON of `contentSchema`. */
export interface PayloadCodec {
  encryptRecord(record: StoredRecord): Promise<EncryptedRecord>;
  decryptRecord(record: EncryptedRecord): Promise<StoredRecord | QuarantinedDownload>;
}

export async function createPayloadCodec(
  crypto: CryptoPort,
  { uid, keyId, userKey }: UnlockedKeys,
): Promise<PayloadCodec> {
  const cipher = await crypto.createCipher(userKey);
  const getAssociatedData = (format: number, table: string, id: string): Uint8Array =>
    encodeJson(['kladde/record', format, uid, table, id, keyId]);

  return {
    async encryptRecord({ reference: { table, id, classId }, state }) {
      const json = encodeJson({ classId, state });
      const plaintext = new Uint8Array(getPaddedLength(json.length, state)).fill(PADDING_BYTE);
      plaintext.set(json);
      const sealed = await cipher.encrypt(plaintext, getAssociatedData(PAYLOAD_FORMAT, table, id));
      return { id, table, payload: concatBytes(Uint8Array.of(PAYLOAD_FORMAT), sealed) };
    },

    async decryptRecord({ id, table, payload }) {
      try {
        // Every format keeps this envelope, so that a newer format is authenticated as well.
        const format = payload[0] ?? 0;
        const associatedData = getAssociatedData(format, table, id);
        const plaintext = await cipher.decrypt(payload.slice(1), associatedData);
        if (format > PAYLOAD_FORMAT) return { id, table, reason: 'newerFormat' };
        const { classId, state } = contentSchema.parse(decodeJson(plaintext));
        // A table of a newer release is stored and merged like a known one.
        return { reference: { table: table as Table, id, classId }, state };
      } catch {
        return { id, table, reason: 'corrupt' };
      }
    },
  };
}

/** Block padding alone would reveal a grade whose digits happen to cross a block boundary. */
function getPaddedLength(jsonLength: number, state: RecordState): number {
  let length = jsonLength;
  for (const { values, defaults = {} } of state.edits) {
    for (const value of [...Object.values(values), ...Object.values(defaults)]) {
      const isScalar = value === null || typeof value === 'number' || typeof value === 'boolean';
      if (isScalar) length += Math.max(0, SCALAR_WIDTH - String(value).length);
    }
  }
  return Math.ceil(length / PADDING_BLOCK_BYTES) * PADDING_BLOCK_BYTES;
}

/** Identifies one encryption by its authentication tag. */
export function getPayloadFingerprint(payload: Uint8Array): string {
  return bytesToHex(payload.subarray(-16));
}
