import { useCallback } from 'react';

import type { ClassTable, TableRecord } from '../domain/records';
import { buildCascadingDelete } from '../domain/relations';
import { readStoredRecords } from '../store/records/thunks';
import { useSave, type SaveOptions } from './useSave';
import { useAppDispatch } from './useStore';

type DeleteRecord = (target: TableRecord<ClassTable>, options?: SaveOptions) => Promise<boolean>;

/** Soft-deletes a record of a class together with its children. */
export function useDeleteRecord(): DeleteRecord {
  const dispatch = useAppDispatch();
  const save = useSave();
  return useCallback<DeleteRecord>(
    (target, options) =>
      save(async ({ now }) => {
        const storedRecords = await dispatch(readStoredRecords(target.record.classId));
        return buildCascadingDelete(target, storedRecords, now);
      }, options),
    [dispatch, save],
  );
}
