import { Bytes, Timestamp, type QueryDocumentSnapshot } from 'firebase/firestore/lite';

import type { RemoteHead, RemoteLogEntry, RemoteRecord, ServerTime } from '../../ports/remote';

const MICROSECONDS_PER_SECOND = 1_000_000;

export function toTimestamp(time: ServerTime): Timestamp {
  const seconds = Math.floor(time / MICROSECONDS_PER_SECOND);
  return new Timestamp(seconds, (time % MICROSECONDS_PER_SECOND) * 1000);
}

function toServerTime({ seconds, nanoseconds }: Timestamp): ServerTime {
  return seconds * MICROSECONDS_PER_SECOND + Math.floor(nanoseconds / 1000);
}

/** A value of another type becomes an empty payload, which sync quarantines as corrupt. */
function toPayload(value: unknown): Uint8Array {
  return value instanceof Bytes ? value.toUint8Array() : new Uint8Array();
}

export function parseHead(snapshot: QueryDocumentSnapshot): RemoteHead {
  const { seq, at, keyId } = snapshot.data();
  return { seq, at: toServerTime(at), keyId };
}

export function parseLogEntry(snapshot: QueryDocumentSnapshot): RemoteLogEntry {
  const { at, entries } = snapshot.data();
  return {
    seq: Number(snapshot.id),
    at: toServerTime(at),
    entries: Object.fromEntries(
      Object.entries(entries).map(([id, payload]) => [id, toPayload(payload)]),
    ),
  };
}

export function parseRecord(snapshot: QueryDocumentSnapshot): RemoteRecord {
  const { table, updatedAt, payload } = snapshot.data();
  return {
    id: snapshot.id,
    table: String(table),
    updatedAt: toServerTime(updatedAt),
    payload: toPayload(payload),
  };
}
