import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n/useTranslation';
import { Card, ProgressBar, Text } from '..';
import { useFormat } from '../../hooks/useFormat';
import { useAppSelector } from '../../hooks/useStore';
import { selectFirstDownload } from '../../store/sync/selectors';

/** Shows how far a new device has come in downloading the account's records. */
export function FirstDownloadProgress(): ReactElement | null {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormat();
  const progress = useAppSelector(selectFirstDownload);
  if (!progress) return null;

  const { downloadedCount, totalCount } = progress;
  const label = totalCount
    ? t('download.progress', {
        done: formatNumber(downloadedCount),
        total: formatNumber(totalCount),
      })
    : t('download.waiting');
  return (
    <Card testID="first-download">
      <Text variant="bodyStrong">{t('download.title')}</Text>
      <ProgressBar label={label} progress={totalCount ? downloadedCount / totalCount : 0} />
    </Card>
  );
}
