import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordChange } from '../domain/records/changes';
import type { EditContext } from '../domain/records/ids';
import { createEditContext, saveChanges } from '../store/records/thunks';
import { useFeedback } from './useFeedback';
import { useAppDispatch } from './useStore';

type Changes = readonly RecordChange[];

export interface SaveOptions {
  /** Shown after the save, with an Undo action. */
  undoMessage?: string;
  /** Receives the changes that undo the save, for callers with an undo stack of their own. */
  onSaved?: (undoChanges: RecordChange[]) => void;
}

/** Resolves with whether the changes were stored. A failure has already been shown to the user. */
export type Save = (
  buildChanges: (context: EditContext) => Changes | Promise<Changes>,
  options?: SaveOptions,
) => Promise<boolean>;

export function useSave(): Save {
  const dispatch = useAppDispatch();
  const { showMessage, showError } = useFeedback();
  const { t } = useTranslation();

  return useCallback<Save>(
    async function save(buildChanges, { undoMessage, onSaved } = {}): Promise<boolean> {
      try {
        const changes = buildChanges(dispatch(createEditContext()));
        // Synchronous changes are queued in this tick, ahead of a lock that may follow.
        const undoChanges = await dispatch(
          saveChanges('then' in changes ? await changes : changes),
        );
        onSaved?.(undoChanges);
        if (undoMessage) {
          showMessage(undoMessage, {
            label: t('undo'),
            onPress: () => void save(() => undoChanges),
          });
        }
        return true;
      } catch {
        showError(t('saveFailed'));
        return false;
      }
    },
    [dispatch, showError, showMessage, t],
  );
}
