import { useState, type ReactElement } from 'react';

import { Button, InfoCard, Notice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import type { RestoreResult } from '../../store/backup/restoreBackup';
import { pickBackup, type PickedBackup } from '../../store/backup/verifyBackup';
import { RestoreSheet } from './RestoreSheet';
import { useBackupErrorMessage } from './useBackupErrorMessage';

export function RestoreCard(): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [result, setResult] = useState<RestoreResult>();
  const picking = useAction(async () => {
    setResult(undefined);
    setPickedBackup(await dispatch(pickBackup()));
  });
  const errorMessage = useBackupErrorMessage(picking.error, 'read');

  const handleRestored = (restoreResult: RestoreResult): void => {
    setPickedBackup(null);
    setResult(restoreResult);
  };

  return (
    <InfoCard
      icon="folder-open-outline"
      title={t('restore.heading')}
      text={t('restore.description')}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {result && (
        <Notice
          testID="backup-restore-result"
          tone="success"
          title={t('restore.done')}
          message={t('restore.result', { ...result })}
        />
      )}
      {!!result?.erasedCount && (
        <Notice message={t('restore.erased', { count: result.erasedCount })} />
      )}
      <Button variant="secondary" label={t('restore.choose')} onPress={picking.run} />
      {pickedBackup && (
        <RestoreSheet
          pickedBackup={pickedBackup}
          onRestored={handleRestored}
          onClose={() => setPickedBackup(null)}
        />
      )}
    </InfoCard>
  );
}
