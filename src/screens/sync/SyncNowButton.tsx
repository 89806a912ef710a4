import type { ReactElement } from 'react';

import { Button } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { syncNow } from '../../store/sync/thunks';

export function SyncNowButton(): ReactElement {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const { network } = usePorts();
  const { showMessage } = useFeedback();
  const { run, isRunning } = useAction(() => {
    if (!network.isOnline()) showMessage(t('status.noConnection'));
    return dispatch(syncNow());
  });

  return (
    <Button
      variant="secondary"
      icon="sync-outline"
      label={t('status.syncNow')}
      loading={isRunning}
      onPress={run}
    />
  );
}
