import { useLayoutEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type {
  AccountTable,
  ClassRecords,
  ClassTable,
  Partition,
  RecordOf,
  SchoolClass,
} from '../domain/records';
import {
  listRequiredPartitions,
  selectAccountRecords,
  selectActiveClasses,
  selectClassRecords,
} from '../store/records/selectors';
import { loadPartitions } from '../store/records/thunks';
import { useAppDispatch, useAppSelector } from './useStore';

/** Starts loading `partitions`. A failed read is thrown to the nearest error boundary. */
export function usePartitions(partitions: readonly Partition[]): void {
  const dispatch = useAppDispatch();
  const [loadError, setLoadError] = useState<unknown>();
  // Callers build the list on each render, so the effect depends on its content.
  const serializedPartitions = JSON.stringify(partitions);

  // A layout effect starts the read before the loading state is painted.
  useLayoutEffect(() => {
    dispatch(loadPartitions(JSON.parse(serializedPartitions) as Partition[])).catch(setLoadError);
  }, [dispatch, serializedPartitions]);

  if (loadError) throw loadError;
}

/** The live records of an account table, or undefined while loading. */
export function useAccountRecords<T extends AccountTable>(
  table: T,
): readonly RecordOf<T>[] | undefined {
  usePartitions([{ table, classId: null }]);
  return useAppSelector((state) => selectAccountRecords(state, table));
}

/** The classes that are not archived, ordered by name, or undefined while loading. */
export function useActiveClasses(): readonly SchoolClass[] | undefined {
  usePartitions([{ table: 'classes', classId: null }]);
  return useAppSelector(selectActiveClasses);
}

/**
 * A class with the visible records of `tables`, or undefined while loading.
 * The result keeps its identity until the class or one of the tables changes.
 */
export function useClassRecords<T extends ClassTable>(
  classId: string,
  tables: readonly T[],
): ClassRecords<T> | undefined {
  usePartitions(listRequiredPartitions([classId], tables));
  return useAppSelector((state) => selectClassRecords(state, classId, tables));
}

/** `useClassRecords` for each of `classes`. Undefined until all are loaded. */
export function useRecordsOfClasses<T extends ClassTable>(
  classes: readonly SchoolClass[] | undefined,
  tables: readonly T[],
): readonly ClassRecords<T>[] | undefined {
  usePartitions(listRequiredPartitions(classes?.map(({ id }) => id) ?? [], tables));
  return useAppSelector((state) => {
    const results = classes?.map(({ id }) => selectClassRecords(state, id, tables));
    return results?.every((result) => result !== undefined) ? results : undefined;
  }, shallowEqual);
}
