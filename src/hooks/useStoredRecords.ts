import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { getPartitionKey, type Partition, type TableRecord } from '../domain/records';
import { usePartitions } from './useRecords';
import { useAppSelector } from './useStore';

export type RecordsById = ReadonlyMap<string, TableRecord>;

/** The records of `partitions` including soft-deleted ones, or undefined while loading. */
export function useStoredRecords(partitions: readonly Partition[]): RecordsById | undefined {
  usePartitions(partitions);
  const recordLists = useAppSelector(
    (state) => partitions.map((partition) => state.records[getPartitionKey(partition)]),
    shallowEqual,
  );

  return useMemo(() => {
    if (recordLists.includes(undefined)) return undefined;
    const recordsById = new Map<string, TableRecord>();
    partitions.forEach(({ table }, index) => {
      for (const record of recordLists[index] ?? []) {
        recordsById.set(record.id, { table, record } as TableRecord);
      }
    });
    return recordsById;
  }, [partitions, recordLists]);
}
