import type { ReactElement } from 'react';

import { Button, Notice } from '../../../components';
import { useAccountName } from '../../../hooks/useAccountName';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../i18n/useTranslation';
import { SecretCodePanel } from './SecretCodePanel';

interface RecoveryCodeDisplayProps {
  code: string;
  onContinue: () => void;
}

export function RecoveryCodeDisplay({ code, onContinue }: RecoveryCodeDisplayProps): ReactElement {
  const { t } = useTranslation('session');
  const account = useAccountName();
  const date = useFormat().formatDate(useToday());

  return (
    <>
      <SecretCodePanel
        testID="recovery-code-value"
        code={code}
        documentText={t('newCode.document', { code, account, date })}
        fileName={t('newCode.fileName')}
      />
      <Notice tone="warning" title={t('newCode.warningTitle')} message={t('newCode.warning')} />
      <Button label={t('newCode.stored')} onPress={onContinue} />
    </>
  );
}
