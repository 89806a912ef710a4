import { toLocalDate } from '../../domain/dates';
import {
  CLASS_TABLES,
  getPartitionKey,
  type ClassRecords,
  type ClassTable,
  type Partition,
  type TableRecord,
} from '../../domain/records';
import type { RecordChange } from '../../domain/records/changes';
import type { EditContext } from '../../domain/records/ids';
import type { DataSession } from '../../sync/dataSession';
import type { AppThunk } from '../thunk';
import { partitionLoaded } from './reducer';
import { listRequiredPartitions, selectActiveClasses, selectClassRecords } from './selectors';

const loadsBySession = new WeakMap<DataSession, Map<string, Promise<void>>>();

/** Loads each of `partitions` into the state once per session. */
export function loadPartitions(partitions: readonly Partition[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { dataSession }) => {
    const session = dataSession.current;
    if (!session) return;
    const loads = loadsBySession.get(session) ?? new Map<string, Promise<void>>();
    loadsBySession.set(session, loads);

    const loadPartition = async (partition: Partition, key: string): Promise<void> => {
      try {
        const records = await session.records.loadPartition(partition);
        // The app may have been locked during the read.
        if (dataSession.current === session) dispatch(partitionLoaded({ key, records }));
      } catch (error) {
        loads.delete(key);
        throw error;
      }
    };

    await Promise.all(
      partitions.map((partition) => {
        const key = getPartitionKey(partition);
        if (!loads.has(key)) loads.set(key, loadPartition(partition, key));
        return loads.get(key);
      }),
    );
  };
}

/** Loads the records from which the lessons of all active classes are listed. */
export function loadAgendaRecords(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const accountTables = ['classes', 'schoolYears', 'bellSchedules'] as const;
    await dispatch(loadPartitions(accountTables.map((table) => ({ table, classId: null }))));
    const classIds = selectActiveClasses(getState())?.map(({ id }) => id) ?? [];
    await dispatch(loadPartitions(listRequiredPartitions(classIds, ['slots', 'lessons'])));
  };
}

/** The imperative counterpart of `useClassRecords`. */
export function loadClassRecords<T extends ClassTable>(
  classId: string,
  tables: readonly T[],
): AppThunk<Promise<ClassRecords<T>>> {
  return async (dispatch, getState) => {
    await dispatch(loadPartitions(listRequiredPartitions([classId], tables)));
    const classRecords = selectClassRecords(getState(), classId, tables);
    if (!classRecords) throw new Error(`No class is stored with classId ${classId}.`);
    return classRecords;
  };
}

/** Reads every record of a class, including soft-deleted ones, without keeping it in the state. */
export function readStoredRecords(classId: string): AppThunk<Promise<TableRecord[]>> {
  return async (_dispatch, _getState, { dataSession }) => {
    const { records } = dataSession.get();
    const tables = await Promise.all(
      CLASS_TABLES.map(async (table) => {
        const partitionRecords = await records.loadPartition({ table, classId });
        return partitionRecords.map((record) => ({ table, record }) as TableRecord);
      }),
    );
    return tables.flat();
  };
}

export function createEditContext(): AppThunk<EditContext> {
  return (_dispatch, _getState, { ports, dataSession }) => {
    const now = ports.clock.getNow();
    return {
      now: now.toISOString(),
      today: toLocalDate(now),
      createId: () => ports.crypto.createUuid(),
      deriveId: dataSession.get().records.deriveId,
    };
  };
}

/** Stores `changes` atomically and resolves with the changes that undo them. */
export function saveChanges(changes: readonly RecordChange[]): AppThunk<Promise<RecordChange[]>> {
  return (_dispatch, _getState, { dataSession }) => dataSession.get().records.saveChanges(changes);
}
