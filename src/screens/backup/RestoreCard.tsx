import { useState, type ReactElement } from 'react';

import { Button, InfoCard, Notice } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { pickBackup, type PickedBackup } from '../../store/backup/verifyBackup';
import { RestoreSheet } from './RestoreSheet';
import { useBackupErrorMessage } from './useBackupErrorMessage';

export function RestoreCard(): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const picking = useAction(async () => setPickedBackup(await dispatch(pickBackup())));
  const errorMessage = useBackupErrorMessage(picking.error, 'read');

  return (
    <InfoCard
      icon="folder-open-outline"
      title={t('restore.heading')}
      text={t('restore.description')}
    >
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button variant="secondary" label={t('restore.choose')} onPress={picking.run} />
      {pickedBackup && (
        <RestoreSheet pickedBackup={pickedBackup} onClose={() => setPickedBackup(null)} />
      )}
    </InfoCard>
  );
}
