import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSyncReason, selectSyncStatus } from '../../store/sync/selectors';

interface SyncExplanation {
  /** Why sync is waiting or failing, or null if it is not. */
  reason: string | null;
  lastSync: string;
}

export function useSyncExplanation(): SyncExplanation {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormat();
  const reason = useAppSelector(selectSyncReason);
  const lastSuccessAt = useAppSelector((state) => selectSyncStatus(state).lastSuccessAt);

  return {
    reason: reason && t(`reasons.${reason}`),
    lastSync: lastSuccessAt
      ? t('status.lastSync', { time: formatDateTime(lastSuccessAt) })
      : t('status.neverSynced'),
  };
}
