import { useMemo } from 'react';
import { useStore } from 'react-redux';

import type { RecordChange } from '../domain/records/changes';
import type { EditContext } from '../domain/records/ids';
import { useTranslation } from '../i18n/useTranslation';
import type { RootState } from '../store';
import { trackSave } from '../store/pendingSaves';
import { createEditContext, saveChanges } from '../store/records/thunks';
import { selectSessionPhase } from '../store/session/selectors';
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
  const store = useStore<RootState>();
  const { showMessage, showError } = useFeedback();
  const { t } = useTranslation();

  return useMemo(() => {
    const storeChanges: Save = async (buildChanges, { undoMessage, onSaved } = {}) => {
      try {
        const changes = buildChanges(dispatch(createEditContext()));
        // Synchronous changes are queued in this tick, in the order of the calls.
        const undoChanges = await dispatch(
          saveChanges('then' in changes ? await changes : changes),
        );
        onSaved?.(undoChanges);
        // The message may name a student, and the app may have locked during the write.
        if (undoMessage && selectSessionPhase(store.getState()) === 'unlocked') {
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
    };
    const save: Save = (buildChanges, options) =>
      dispatch(trackSave(storeChanges(buildChanges, options)));
    return save;
  }, [dispatch, showError, showMessage, store, t]);
}
