import { useFeedback, type ConfirmOptions } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import type { AppThunk } from '../../store/thunk';
import { getErrorCode } from './schoolErrors';

type ConfirmedCall = (call: AppThunk<Promise<void>>, options: ConfirmOptions) => Promise<void>;

/** Returns a function that confirms a destructive server call, makes it and shows its failure. */
export function useConfirmedCall(onSettled: () => void): ConfirmedCall {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { confirm, showError } = useFeedback();

  return async (call, options) => {
    if (!(await confirm({ ...options, destructive: true }))) return;
    await dispatch(call).catch((error: unknown) => showError(t(`errors.${getErrorCode(error)}`)));
    onSettled();
  };
}
