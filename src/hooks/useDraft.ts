import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { pickEditedFields } from '../domain/records/editedFields';
import { getDrafts, keepDraftOnLock } from '../store/drafts';
import { listPendingSaves } from '../store/pendingSaves';
import { useAppDispatch } from './useStore';

/** The name of a form, followed by whatever identifies its subject. */
export type DraftKey = readonly [string, ...unknown[]];

/** Takes, on mount, the draft that a lock has kept under `key`. */
function useRestoredDraft<Value>(key: DraftKey): Value | undefined {
  const dispatch = useAppDispatch();
  const draftId = JSON.stringify(key);
  const [draft] = useState(() => dispatch(getDrafts()).get(draftId) as Value | undefined);
  useEffect(() => void dispatch(getDrafts()).delete(draftId), [dispatch, draftId]);
  return draft;
}

/** Keeps the result of `getValue` under `key` when a lock unmounts the component. */
function useKeepOnLock(key: DraftKey, getValue: () => unknown): void {
  const dispatch = useAppDispatch();
  const handleUnmount = useLatestCallback(() =>
    dispatch(keepDraftOnLock(JSON.stringify(key), getValue)),
  );
  useEffect(() => handleUnmount, [handleUnmount]);
}

/** `useState` for a JSON value that survives the app lock. */
export function useDraftState<Value>(
  key: DraftKey,
  initialState: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const [initialValue] = useState(initialState);
  const draft = useRestoredDraft<Value>(key);
  const [value, setValue] = useState<Value>(draft === undefined ? initialValue : draft);
  useKeepOnLock(key, () => (value === initialValue ? undefined : value));
  return [value, setValue];
}

/**
 * Makes the edited fields of `form` survive the app lock, or what `selectFields` returns instead.
 * The other fields start from their current defaults, which may have been synced in the meantime.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  key: DraftKey,
  { formState, getValues, setValue }: UseFormReturn<Values, unknown, Output>,
  selectFields: (edits: FieldValues) => FieldValues | undefined = (edits) => edits,
): void {
  const dispatch = useAppDispatch();
  const { defaultValues = {}, isSubmitting } = formState;
  const draft = useRestoredDraft<FieldValues>(key);
  useKeepOnLock(key, () => {
    const edits = pickEditedFields<FieldValues>(defaultValues, getValues());
    // A submit may also be waiting for a confirmation, which the lock declines.
    const isBeingStored = isSubmitting && dispatch(listPendingSaves()).length > 0;
    return isBeingStored || Object.keys(edits).length === 0 ? undefined : selectFields(edits);
  });

  useEffect(() => {
    for (const [name, value] of Object.entries(draft ?? {})) {
      setValue(name as Path<Values>, value, { shouldDirty: true });
    }
  }, [draft, setValue]);
}
