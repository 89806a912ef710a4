import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import type { AppThunk } from '../../store/thunk';

type RunStorageAction = (thunk: AppThunk<Promise<void>>, successMessage?: string) => Promise<void>;

/** Dispatches a write that is not an edit of records, and shows its outcome. */
export function useStorageAction(): RunStorageAction {
  const { t } = useTranslation('classes');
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
