import type { ReactElement } from 'react';

import { Card, ProgressBar } from '../../../components';
import { getPartitionKey, type Partition } from '../../../domain/records';
import { useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';

/** Deletions are encrypted like any other field, so finding them requires reading every record. */
export function LoadingProgress({
  partitions,
}: {
  partitions: readonly Partition[];
}): ReactElement {
  const { t } = useTranslation('sync');
  const loadedCount = useAppSelector(
    ({ records }) => partitions.filter((partition) => getPartitionKey(partition) in records).length,
  );
  return (
    <Card>
      <ProgressBar label={t('deleted.searching')} progress={loadedCount / partitions.length} />
    </Card>
  );
}
