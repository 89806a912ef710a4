import { useStore } from 'react-redux';

import type { ClassRecords, ClassTable } from '../domain/records';
import type { RecordChange } from '../domain/records/changes';
import type { EditContext } from '../domain/records/ids';
import type { RootState } from '../store';
import { listPendingSaves } from '../store/pendingSaves';
import { selectClassRecords } from '../store/records/selectors';
import { useSave, type SaveOptions } from './useSave';
import { useAppDispatch } from './useStore';

export type QueuedSave<T extends ClassTable> = (
  buildChanges: (context: EditContext, records: ClassRecords<T>) => readonly RecordChange[],
  options?: SaveOptions,
) => Promise<boolean>;

/**
 * `useSave` for input that can be faster than storage. The changes are built after all earlier
 * saves, from the records that those leave. The `tables` of `classId` must be loaded.
 */
export function useQueuedSave<T extends ClassTable>(
  classId: string,
  tables: readonly T[],
): QueuedSave<T> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const save = useSave();

  return (buildChanges, options) =>
    save((context) => {
      const buildFromStore = (): readonly RecordChange[] => {
        const records = selectClassRecords(store.getState(), classId, tables);
        if (!records) throw new Error(`The ${tables.join()} of classId ${classId} are not loaded.`);
        return buildChanges(context, records);
      };
      const earlierSaves = dispatch(listPendingSaves());
      if (earlierSaves.length === 0) return buildFromStore();
      return Promise.allSettled(earlierSaves).then(buildFromStore);
    }, options);
}
