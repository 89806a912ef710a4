import { useState, type ReactElement } from 'react';

import { Button, Notice, Sheet, Text } from '../../components';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormat } from '../../hooks/useFormat';
import { usePorts } from '../../hooks/usePorts';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { CreatedBackup } from '../../store/backup/createBackup';
import { SecretCodePanel } from '../session/forms/SecretCodePanel';

interface SaveBackupSheetProps {
  backup: CreatedBackup;
  scope: 'account' | 'class';
  name: string;
  onClose: () => void;
}

export function SaveBackupSheet({
  backup: { bytes, code },
  scope,
  name,
  onClose,
}: SaveBackupSheetProps): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { share } = usePorts();
  const { confirm } = useFeedback();
  const { formatFileSize } = useFormat();
  const [isSaved, setIsSaved] = useState(false);
  const baseName = `Kladde ${name} ${useToday()}`;
  const fileName = `${baseName}.kladde`;

  const saving = useAction(async () => {
    await share.shareFile({ name: fileName, mimeType: 'application/octet-stream', bytes });
    setIsSaved(true);
  });

  const confirmClose = async (): Promise<void> => {
    const reason = isSaved ? 'codeReminder' : 'unsaved';
    const isConfirmed = await confirm({
      title: t(`save.${reason}.title`),
      message: t(`save.${reason}.message`),
      confirmLabel: t('common:close'),
      icon: 'key-outline',
    });
    if (isConfirmed) onClose();
  };

  return (
    <Sheet
      title={t('save.title')}
      subtitle={`${fileName} · ${formatFileSize(bytes.length)}`}
      onClose={() => void confirmClose()}
      footer={
        <>
          <Button
            variant={isSaved ? 'secondary' : 'primary'}
            icon="download-outline"
            label={t(`${scope}.save`)}
            loading={saving.isRunning}
            onPress={saving.run}
          />
          {isSaved && <Button label={t('save.codeStored')} onPress={onClose} />}
        </>
      }
    >
      <Text color="textSecondary">{t('save.codeIntroduction')}</Text>
      <SecretCodePanel
        testID="backup-code-value"
        code={code}
        documentText={t('save.codeDocument', { fileName, code })}
        fileName={`${baseName} Code.txt`}
      />
      <Notice tone="warning" message={t(`${scope}.codeAdvice`)} />
      {saving.error !== undefined && <Notice tone="error" message={t('save.failed')} />}
    </Sheet>
  );
}
