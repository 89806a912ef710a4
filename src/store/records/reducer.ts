import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { getClassId, getPartitionKey, type RecordBase } from '../../domain/records';
import type { RecordsChangedEvent } from '../../storage/recordRepository';
import { dataSessionClosed, recordsChanged } from '../dataSession';

/** The stored records of each loaded partition, by partition key. */
export type RecordsState = Readonly<Record<string, readonly RecordBase[]>>;

export const partitionLoaded = createAction<{ key: string; records: readonly RecordBase[] }>(
  'records/partitionLoaded',
);

/** Applies `event` to the loaded partitions. A partition that is not loaded stays unloaded. */
function applyEvent(state: RecordsState, event: RecordsChangedEvent): RecordsState {
  const drafts = new Map<string, Map<string, RecordBase>>();
  const getDraft = (key: string): Map<string, RecordBase> | undefined => {
    const records = state[key];
    if (records && !drafts.has(key)) {
      drafts.set(key, new Map(records.map((record) => [record.id, record])));
    }
    return drafts.get(key);
  };

  for (const reference of event.erased) {
    getDraft(getPartitionKey(reference))?.delete(reference.id);
  }
  for (const { table, record } of event.written) {
    getDraft(getPartitionKey({ table, classId: getClassId(record) }))?.set(record.id, record);
  }
  if (drafts.size === 0) return state;

  const nextState = { ...state };
  for (const [key, draft] of drafts) nextState[key] = [...draft.values()];
  return nextState;
}

// A plain reducer, because Immer would traverse and freeze thousands of records on each load.
export function recordsReducer(state: RecordsState = {}, action: UnknownAction): RecordsState {
  if (partitionLoaded.match(action))
    return { ...state, [action.payload.key]: action.payload.records };
  if (recordsChanged.match(action)) return applyEvent(state, action.payload);
  if (dataSessionClosed.match(action)) return {};
  return state;
}
