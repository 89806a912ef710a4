import { base64 } from '@scure/base';

import type { SqlValue } from '../../ports/sql';

// expo-sqlite's worker returns a BLOB as a view of its WebAssembly memory. The next row overwrites
// that view, and posting it copies the whole memory. Bytes are therefore stored as tagged text.
const BYTES_PREFIX = '\u0001base64:';

export function encodeParameter(value: SqlValue): Exclude<SqlValue, Uint8Array> {
  return value instanceof Uint8Array ? BYTES_PREFIX + base64.encode(value) : value;
}

export function decodeRow(row: Record<string, SqlValue>): Record<string, SqlValue> {
  const decodedRow = { ...row };
  for (const [column, value] of Object.entries(row)) {
    if (typeof value === 'string' && value.startsWith(BYTES_PREFIX)) {
      decodedRow[column] = base64.decode(value.slice(BYTES_PREFIX.length));
    }
  }
  return decodedRow;
}
