import { z } from 'zod';

import { tableSchemas, type RecordBase, type Table } from '../records';
import { idSchema } from '../records/fields';
import {
  deriveRecordId,
  NATURAL_KEY_FIELDS,
  type DerivedIdTable,
  type DeriveId,
} from '../records/ids';

const recordSchema = z.looseObject({
  id: idSchema,
  updatedAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
  version: z.int(),
  /** Set by a restore: the edit time of the restored content and the version it was stored as. */
  restored: z.object({ updatedAt: z.iso.datetime(), version: z.int() }).nullish(),
});

/** A record of any table, with all its fields. */
export type AnyRecord = z.infer<typeof recordSchema>;

export const backupRecordSchema = z
  .object({
    table: z.enum(Object.keys(tableSchemas) as Table[]),
    /** A derived id depends on the account's key, so another account has to derive it anew. */
    hasDerivedId: z.boolean(),
    record: recordSchema,
  })
  .refine(({ table, record }) => tableSchemas[table].safeParse(record).success);
export type BackupRecord = z.infer<typeof backupRecordSchema>;

/** Returns the id that the natural key of `record` yields, or null if `table` has no such key. */
export function findDerivedId(deriveId: DeriveId, table: Table, record: object): string | null {
  return table in NATURAL_KEY_FIELDS
    ? deriveRecordId(deriveId, table as DerivedIdTable, record)
    : null;
}

export function toBackupRecord(
  deriveId: DeriveId,
  table: Table,
  { ownerId, conflicts, ...record }: RecordBase,
): BackupRecord {
  return { table, hasDerivedId: findDerivedId(deriveId, table, record) === record.id, record };
}
