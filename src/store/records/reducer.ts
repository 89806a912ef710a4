import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { memoize } from '../../domain/memoize';
import { getClassId, getPartitionKey, type RecordBase } from '../../domain/records';
import type { RecordsChangedEvent } from '../../storage/recordRepository';
import { dataSessionClosed, recordsChanged } from '../dataSession';

/** The stored records of each loaded partition, by partition key. */
export type RecordsState = Readonly<Record<string, readonly RecordBase[]>>;

export const partitionLoaded = createAction<{ key: string; records: readonly RecordBase[] }>(
  'records/partitionLoaded',
);

/** The new version of each changed record by its id, or null if it is erased. */
type RecordUpdates = Map<string, RecordBase | null>;

/** Keeps the order of `records`, and appends the new ones. */
function applyUpdates(records: readonly RecordBase[], updates: RecordUpdates): RecordBase[] {
  const remainingUpdates = new Map(updates);
  const nextRecords: RecordBase[] = [];
  for (const record of records) {
    const update = remainingUpdates.get(record.id);
    if (update === undefined) {
      nextRecords.push(record);
    } else {
      remainingUpdates.delete(record.id);
      if (update) nextRecords.push(update);
    }
  }
  return nextRecords.concat([...remainingUpdates.values()].filter((record) => record !== null));
}

/** Applies `event` to the loaded partitions. A partition that is not loaded stays unloaded. */
function applyEvent(state: RecordsState, event: RecordsChangedEvent): RecordsState {
  const updatesByKey = new Map<string, RecordUpdates>();
  const getUpdates = memoize((): RecordUpdates => new Map(), updatesByKey);
  for (const reference of event.erased) {
    getUpdates(getPartitionKey(reference)).set(reference.id, null);
  }
  for (const { table, record } of event.written) {
    getUpdates(getPartitionKey({ table, classId: getClassId(record) })).set(record.id, record);
  }

  const changedPartitions = [...updatesByKey].flatMap(([key, updates]) => {
    const records = state[key];
    return records ? [[key, applyUpdates(records, updates)] as const] : [];
  });
  if (changedPartitions.length === 0) return state;
  return { ...state, ...Object.fromEntries(changedPartitions) };
}

// A plain reducer, because Immer would traverse and freeze thousands of records on each load.
export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (partitionLoaded.match(action))
    return { ...state, [action.payload.key]: action.payload.records };
  if (recordsChanged.match(action)) return applyEvent(state, action.payload);
  if (dataSessionClosed.match(action)) return {};
  return state;
}
