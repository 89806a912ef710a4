import { useMemo } from 'react';

import { deduplicatePartitions, type ClassTable, type Partition } from '../../domain/records';
import { useStoredRecords, type RecordsById } from '../../hooks/useStoredRecords';
import { listRequiredPartitions } from '../../store/records/selectors';

/** Loads the records that `items` refer to, with the parents that describe them. */
export function useReferencedRecords(
  items: readonly { record: Partition }[],
): RecordsById | undefined {
  const partitions = useMemo(() => {
    const required = items.flatMap(({ record: { table, classId } }) =>
      classId ? listRequiredPartitions([classId], [table as ClassTable]) : [{ table, classId }],
    );
    return deduplicatePartitions(required);
  }, [items]);
  return useStoredRecords(partitions);
}
