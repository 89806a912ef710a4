import { useState, type ReactElement } from 'react';

import { Button, ProgressBar, TextField } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import {
  verifyBackup,
  type PickedBackup,
  type VerifiedBackup,
} from '../../store/backup/verifyBackup';
import { useBackupErrorMessage } from './useBackupErrorMessage';

interface BackupCodeFormProps {
  pickedBackup: PickedBackup;
  onVerified: (backup: VerifiedBackup) => void;
}

export function BackupCodeForm({ pickedBackup, onVerified }: BackupCodeFormProps): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [progress, setProgress] = useState(0);
  const verification = useAction(async () =>
    onVerified(await dispatch(verifyBackup(pickedBackup, code, setProgress))),
  );
  const errorMessage = useBackupErrorMessage(verification.error, 'read');

  return (
    <>
      <TextField
        label={t('restore.code')}
        hint={t('restore.codeHint')}
        error={errorMessage}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => void verification.run()}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="visible-password"
      />
      {verification.isRunning && <ProgressBar label={t('restore.checking')} progress={progress} />}
      <Button
        label={t('restore.open')}
        loading={verification.isRunning}
        onPress={verification.run}
      />
    </>
  );
}
