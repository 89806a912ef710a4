import { useEffect, useEffectEvent } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectAuthorizedUid, wipeDeletedAccounts } from '../../store/schools/accountDeletion';
import { selectSessionPhase } from '../../store/session';

/** Checks for deleted accounts on start, on reconnect, on foreground and when a sign-in ends. */
export function useDeletedAccountWipe(): void {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { network, lifecycle } = usePorts();
  const { showMessage } = useFeedback();
  const authorizedUid = useAppSelector(selectAuthorizedUid);
  const isSessionReady = useAppSelector(
    (state) => !['loading', 'storageFailed'].includes(selectSessionPhase(state)),
  );

  const checkAccounts = useEffectEvent(async () => {
    const wipedCount = await dispatch(wipeDeletedAccounts());
    if (wipedCount > 0) showMessage(t('deletion.wipedHere'));
  });

  useEffect(() => {
    if (!isSessionReady) return;
    void checkAccounts();
    const subscriptions = [
      network.subscribe((isOnline) => isOnline && void checkAccounts()),
      lifecycle.subscribe((isForeground) => isForeground && void checkAccounts()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isSessionReady, authorizedUid, network, lifecycle]);
}
