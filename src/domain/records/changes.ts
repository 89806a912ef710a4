import { getClassId, type FieldsOf, type RecordOf, type Table } from '.';

export type RecordPatch<T extends Table> = Partial<FieldsOf<T> & { deletedAt: string | null }>;

/** An edit of one record. The record is created if no record with `id` is stored. */
export interface RecordChange<T extends Table = Table> {
  table: T;
  id: string;
  classId: string | null;
  /** The edited fields. Only these compete with concurrent edits. `null` clears a field. */
  patch: RecordPatch<T>;
  /**
   * Initial values of the remaining fields, used only when the record is created.
   * A default is not an edit: it loses to any edit of its field, without a conflict.
   */
  defaults?: Partial<FieldsOf<T>>;
}

export function buildInsert<T extends Table>(
  table: T,
  id: string,
  fields: FieldsOf<T>,
): RecordChange {
  return { table, id, classId: getClassId(fields), patch: fields };
}

export function buildUpdate<T extends Table>(
  table: T,
  record: RecordOf<T>,
  patch: RecordPatch<T>,
): RecordChange {
  return { table, id: record.id, classId: getClassId(record), patch };
}

/** Edits a record with a derived id, which may be missing or soft-deleted. It is live afterwards. */
export function buildUpsert<T extends Table>(
  table: T,
  id: string,
  defaults: FieldsOf<T>,
  patch: RecordPatch<T>,
): RecordChange {
  return {
    table,
    id,
    classId: getClassId(defaults),
    patch: { ...patch, deletedAt: null },
    defaults,
  };
}

export function buildDelete<T extends Table>(
  table: T,
  record: RecordOf<T>,
  deletedAt: string,
): RecordChange {
  return { table, id: record.id, classId: getClassId(record), patch: { deletedAt } };
}
