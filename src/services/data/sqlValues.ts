import type { SqlValue } from '../../ports/sql';

// Native SQLite binds and returns every value as it is. The browser's does not.

export function encodeParameter(value: SqlValue): SqlValue {
  return value;
}

export function decodeRow(row: Record<string, SqlValue>): Record<string, SqlValue> {
  return row;
}
