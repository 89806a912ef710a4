import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { handleInviteLink, restorePendingInvite } from '../../store/schools/pendingInvite';

/** Keeps the pending invite in the store, from an opened link or from an earlier app start. */
export function useInviteLinks(): void {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { auth } = usePorts();
  const { showError } = useFeedback();
  const reportFailure = useEffectEvent(() => showError(t('invite.storageFailed')));

  useEffect(() => {
    dispatch(restorePendingInvite()).catch(() => reportFailure());
    return auth.subscribeToSignInLinks((link) => {
      dispatch(handleInviteLink(link)).catch(() => reportFailure());
    });
  }, [auth, dispatch]);
}
