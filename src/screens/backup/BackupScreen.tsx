import type { ReactElement } from 'react';

import { Screen, Skeleton } from '../../components';
import { formatClassName } from '../../domain/classes';
import { useAccountRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n/useTranslation';
import { CreateBackupCard } from './CreateBackupCard';
import { RestoreCard } from './RestoreCard';

/** With `classId`, it creates a class file for a colleague instead of a backup of everything. */
export function BackupScreen({ classId }: { classId?: string }): ReactElement {
  const { t } = useTranslation('backup');
  const classes = useAccountRecords('classes');

  if (!classId) {
    return (
      <Screen title={t('account.title')}>
        <CreateBackupCard name={t('account.title')} />
        <RestoreCard />
      </Screen>
    );
  }
  const schoolClass = classes?.find(({ id }) => id === classId);
  const className = schoolClass && formatClassName(schoolClass);
  return (
    <Screen title={t('class.title')} subtitle={className}>
      {classes ? (
        <CreateBackupCard key={classId} classId={classId} name={className ?? ''} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
