import { useTranslation } from '../i18n/useTranslation';
import type { AppThunk } from '../store/thunk';
import { useFeedback } from './useFeedback';
import { useAppDispatch } from './useStore';

type RunStorageAction = (thunk: AppThunk<Promise<void>>, successMessage?: string) => Promise<void>;

/** Dispatches a write that is not an edit of records, and shows its outcome. */
export function useStorageAction(): RunStorageAction {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showMessage, showError } = useFeedback();

  return async (thunk, successMessage) => {
    try {
      await dispatch(thunk);
      if (successMessage) showMessage(successMessage);
    } catch {
      showError(t('saveFailed'));
    }
  };
}
