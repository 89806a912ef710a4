import type { ReactElement } from 'react';

import { Notice } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useStorageAction } from '../../hooks/useStorageAction';
import { useTranslation } from '../../i18n/useTranslation';
import { dismissQuarantinedDownloads, listQuarantinedDownloads } from '../../store/sync/thunks';

const LIST_DOWNLOADS = listQuarantinedDownloads();

/** Reports the `count` downloads that could not be read. */
export function QuarantineNotice({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('sync');
  const runStorageAction = useStorageAction();
  const { data: downloads = [] } = useRequest(LIST_DOWNLOADS);
  const reasons = [...new Set(downloads.map(({ reason }) => reason))];

  const dismissAction = {
    label: t('quarantine.dismiss'),
    onPress: () => runStorageAction(dismissQuarantinedDownloads()),
  };
  return (
    <Notice
      tone="error"
      title={t('quarantine.title', { count })}
      message={reasons.map((reason) => t(`quarantine.${reason}`)).join(' ')}
      action={reasons.includes('corrupt') ? dismissAction : undefined}
    />
  );
}
