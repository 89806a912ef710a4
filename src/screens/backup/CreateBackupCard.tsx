import { useState, type ReactElement } from 'react';

import { Button, InfoCard, Notice, ProgressBar, RowGroup, SwitchRow } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { createBackup, type CreatedBackup } from '../../store/backup/createBackup';
import { SaveBackupSheet } from './SaveBackupSheet';
import { useBackupErrorMessage } from './useBackupErrorMessage';

interface CreateBackupCardProps {
  classId?: string;
  /** Becomes part of the file name. */
  name: string;
}

export function CreateBackupCard({ classId, name }: CreateBackupCardProps): ReactElement {
  const { t } = useTranslation('backup');
  const dispatch = useAppDispatch();
  const [includesFiles, setIncludesFiles] = useState(true);
  const [progress, setProgress] = useState(0);
  const [backup, setBackup] = useState<CreatedBackup>();
  const creation = useAction(async () =>
    setBackup(await dispatch(createBackup({ classId, includesFiles }, setProgress))),
  );
  const errorMessage = useBackupErrorMessage(creation.error, 'create');
  const scope = classId ? 'class' : 'account';

  return (
    <InfoCard
      icon={classId ? 'people-outline' : 'save-outline'}
      title={t(`${scope}.heading`)}
      text={t(`${scope}.description`)}
    >
      <RowGroup>
        <SwitchRow
          title={t('create.includeFiles')}
          subtitle={t('create.includeFilesHint')}
          value={includesFiles}
          onChange={setIncludesFiles}
          disabled={creation.isRunning}
        />
      </RowGroup>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {creation.isRunning && <ProgressBar label={t('create.progress')} progress={progress} />}
      <Button label={t(`${scope}.create`)} loading={creation.isRunning} onPress={creation.run} />
      {backup && (
        <SaveBackupSheet
          backup={backup}
          scope={scope}
          name={name}
          onClose={() => setBackup(undefined)}
        />
      )}
    </InfoCard>
  );
}
