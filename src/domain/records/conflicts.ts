import type { ConflictEntry, RecordBase } from './index';

/** The field values of `record` that lost against a concurrent edit. Excludes delete conflicts. */
export function listLosingValues(record: RecordBase | null | undefined): ConflictEntry[] {
  return record?.conflicts?.filter(({ field }) => field !== 'deletedAt') ?? [];
}

export function hasLosingValues(record: RecordBase | undefined): boolean {
  return listLosingValues(record).length > 0;
}
