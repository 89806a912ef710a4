import { useState, type ReactElement } from 'react';

import { Button, Card, FigureStrip, Notice, ProgressBar, Sheet, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { restoreBackup, type RestoreResult } from '../../store/backup/restoreBackup';
import type { PickedBackup, VerifiedBackup } from '../../store/backup/verifyBackup';
import { BackupCodeForm } from './BackupCodeForm';
import { RestoreOutcome } from './RestoreOutcome';
import { useBackupErrorMessage } from './useBackupErrorMessage';

interface RestoreSheetProps {
  pickedBackup: PickedBackup;
  onClose: () => void;
}

const SUMMARY_TABLES = ['classes', 'students', 'materials'] as const;

export function RestoreSheet({ pickedBackup, onClose }: RestoreSheetProps): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const dispatch = useAppDispatch();
  const [backup, setBackup] = useState<VerifiedBackup>();
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState<RestoreResult>();
  const restoration = useAction(async (verifiedBackup: VerifiedBackup) =>
    setResult(await dispatch(restoreBackup(verifiedBackup, setProgress))),
  );
  const errorMessage = useBackupErrorMessage(restoration.error, 'restore');

  return (
    <Sheet
      title={t('restore.heading')}
      subtitle={pickedBackup.name}
      onClose={() => !restoration.isRunning && onClose()}
    >
      {!backup && <BackupCodeForm pickedBackup={pickedBackup} onVerified={setBackup} />}
      {backup && (
        <>
          {result ? <RestoreOutcome {...result} /> : <BackupSummary {...backup} />}
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          {restoration.isRunning && (
            <ProgressBar label={t('restore.progress')} progress={progress} />
          )}
          <Button
            label={t(result ? 'common:done' : 'restore.submit')}
            loading={restoration.isRunning}
            onPress={result ? onClose : () => restoration.run(backup)}
          />
        </>
      )}
    </Sheet>
  );
}

function BackupSummary({ reader: { manifest }, liveRecordCounts }: VerifiedBackup): ReactElement {
  const { t } = useTranslation('backup');
  const { formatDateTime, formatNumber } = useFormat();
  return (
    <>
      <Text variant="bodyStrong">
        {t(`${manifest.scope}.summary`, { time: formatDateTime(manifest.createdAt) })}
      </Text>
      <Card>
        <FigureStrip
          figures={SUMMARY_TABLES.map((table) => ({
            label: t(`restore.tables.${table}`, { count: liveRecordCounts[table] ?? 0 }),
            value: formatNumber(liveRecordCounts[table] ?? 0),
          }))}
        />
      </Card>
      <Notice message={t('restore.consequence')} />
    </>
  );
}
