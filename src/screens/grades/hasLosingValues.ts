import type { RecordBase } from '../../domain/records';

/** Whether `record` keeps a value that lost against a concurrent edit on another device. */
export function hasLosingValues(record: RecordBase | undefined): boolean {
  return Boolean(record?.conflicts?.some(({ field }) => field !== 'deletedAt'));
}
