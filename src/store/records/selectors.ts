import { weakMapMemoize } from '@reduxjs/toolkit';

import { compareClasses } from '../../domain/classes';
import {
  getPartitionKey,
  type AccountTable,
  type ClassRecords,
  type ClassTable,
  type Partition,
  type RecordBase,
  type RecordOf,
  type SchoolClass,
  type Student,
  type Table,
} from '../../domain/records';
import { excludeDeleted, excludeOrphans, PARENT_TABLES } from '../../domain/relations';
import { compareStudents } from '../../domain/students';
import type { RecordsState } from './reducer';

interface State {
  records: RecordsState;
}

// The caches are keyed weakly by the record arrays, so locking the app releases them too.
const listLiveRecords = weakMapMemoize(
  (records: readonly RecordBase[], table: Table): readonly RecordBase[] => {
    const liveRecords = excludeDeleted(records);
    if (table === 'students') return (liveRecords as Student[]).sort(compareStudents);
    if (table === 'classes') return (liveRecords as SchoolClass[]).sort(compareClasses);
    return liveRecords;
  },
);

const listOwnedRecords = weakMapMemoize(excludeOrphans<RecordBase>);

const listActiveClasses = weakMapMemoize((classes: readonly SchoolClass[]) =>
  classes.filter((schoolClass) => !schoolClass.archived),
);

const combineClassRecords = weakMapMemoize(
  (schoolClass: SchoolClass, tableNames: string, ...recordLists: unknown[]): object => ({
    schoolClass,
    ...Object.fromEntries(tableNames.split(',').map((table, index) => [table, recordLists[index]])),
  }),
);

/** The partitions that `selectClassRecords` reads for `tables` of each of `classIds`. */
export function listRequiredPartitions(
  classIds: readonly string[],
  tables: readonly ClassTable[],
): Partition[] {
  const requiredTables = [
    ...new Set(tables.flatMap((table) => [...(PARENT_TABLES[table] ?? []), table])),
  ];
  return [
    { table: 'classes', classId: null },
    ...classIds.flatMap((classId) => requiredTables.map((table) => ({ table, classId }))),
  ];
}

/** The live records of `table`, or undefined until it is loaded. */
export function selectAccountRecords<T extends AccountTable>(
  state: State,
  table: T,
): readonly RecordOf<T>[] | undefined {
  const records = state.records[getPartitionKey({ table, classId: null })];
  return records && (listLiveRecords(records, table) as readonly RecordOf<T>[]);
}

export function selectActiveClasses(state: State): readonly SchoolClass[] | undefined {
  const classes = selectAccountRecords(state, 'classes');
  return classes && listActiveClasses(classes);
}

function selectVisibleRecords(
  state: State,
  classId: string,
  table: ClassTable,
): readonly RecordBase[] | undefined {
  const storedRecords = state.records[getPartitionKey({ table, classId })];
  if (!storedRecords) return undefined;

  let records = listLiveRecords(storedRecords, table);
  for (const parentTable of PARENT_TABLES[table] ?? []) {
    const parents = selectVisibleRecords(state, classId, parentTable);
    if (!parents) return undefined;
    records = listOwnedRecords(records, parentTable, parents);
  }
  return records;
}

/** A class with its visible records. Undefined until all are loaded, and for an unknown class. */
export function selectClassRecords<T extends ClassTable>(
  state: State,
  classId: string,
  tables: readonly T[],
): ClassRecords<T> | undefined {
  const schoolClass = selectAccountRecords(state, 'classes')?.find(({ id }) => id === classId);
  const recordLists = tables.map((table) => selectVisibleRecords(state, classId, table));
  if (!schoolClass || recordLists.includes(undefined)) return undefined;
  return combineClassRecords(schoolClass, tables.join(), ...recordLists) as ClassRecords<T>;
}
