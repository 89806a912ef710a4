import {
  ACCOUNT_TABLES,
  CLASS_TABLES,
  type AccountTable,
  type Material,
  type RecordBase,
  type RecordOf,
  type Table,
} from '../../domain/records';
import { excludeDeleted } from '../../domain/relations';
import { loadClassRecords, readStoredRecords } from '../records/thunks';
import type { AppThunk } from '../thunk';

interface TaggedRecord {
  table: Table;
  record: RecordBase;
}

export interface BackupContent {
  materials: Material[];
  /** Each loads one group of records, so that only one class at a time is held as plain objects. */
  groupLoaders: (() => Promise<TaggedRecord[]>)[];
}

function tagRecords(table: Table, records: readonly RecordBase[]): TaggedRecord[] {
  return records.map((record) => ({ table, record }));
}

function readTable<T extends AccountTable>(table: T): AppThunk<Promise<RecordOf<T>[]>> {
  return (_dispatch, _getState, { dataSession }) =>
    dataSession.get().records.loadPartition({ table, classId: null });
}

/** Every record of the account, including archived and soft-deleted ones. */
export function listAccountContent(): AppThunk<Promise<BackupContent>> {
  return async (dispatch) => {
    const otherTables = ACCOUNT_TABLES.filter((table) => !['classes', 'materials'].includes(table));
    const classes = await dispatch(readTable('classes'));
    return {
      materials: await dispatch(readTable('materials')),
      groupLoaders: [
        ...otherTables.map(
          (table) => async () => tagRecords(table, await dispatch(readTable(table))),
        ),
        ...classes.map((schoolClass) => async () => [
          ...tagRecords('classes', [schoolClass]),
          ...(await dispatch(readStoredRecords(schoolClass.id))),
        ]),
      ],
    };
  };
}

/** One class with its school year and the materials of its lessons, without deleted records. */
export function listClassContent(classId: string): AppThunk<Promise<BackupContent>> {
  return async (dispatch) => {
    const { schoolClass, ...tables } = await dispatch(loadClassRecords(classId, CLASS_TABLES));
    const materialIds = new Set(tables.lessons.flatMap((lesson) => lesson.materialIds));
    const materials = excludeDeleted(await dispatch(readTable('materials')));
    const schoolYears = excludeDeleted(await dispatch(readTable('schoolYears'))).filter(
      ({ name }) => name === schoolClass.schoolYear,
    );
    const group = [
      ...tagRecords('schoolYears', schoolYears),
      ...tagRecords('classes', [schoolClass]),
      ...CLASS_TABLES.flatMap((table) => tagRecords(table, tables[table])),
    ];
    return {
      materials: materials.filter(({ id }) => materialIds.has(id)),
      groupLoaders: [async () => group],
    };
  };
}
