import type { ReactElement } from 'react';

import { Button } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';
import { normalizeSecretCode } from '../../../storage/keys';
import { RecoveryCodeForm } from './RecoveryCodeForm';

const CHECKED_LENGTH = 8;

interface RecoveryCodeCheckProps {
  code: string;
  submitLabel: string;
  onConfirm: () => Promise<void>;
  onShowCode: () => void;
}

/** Has the end of a new recovery code typed back. The whole code is accepted too. */
export function RecoveryCodeCheck({
  code,
  submitLabel,
  onConfirm,
  onShowCode,
}: RecoveryCodeCheckProps): ReactElement {
  const { t } = useTranslation('session');

  function findError(text: string): string | null {
    const suffix = normalizeSecretCode(text);
    const isMatch = suffix.length >= CHECKED_LENGTH && normalizeSecretCode(code).endsWith(suffix);
    return isMatch ? null : t('newCode.confirmMismatch');
  }

  return (
    <>
      <RecoveryCodeForm
        label={t('newCode.confirmLabel')}
        submitLabel={submitLabel}
        findError={findError}
        onSubmit={onConfirm}
      />
      <Button variant="text" compact label={t('newCode.showAgain')} onPress={onShowCode} />
    </>
  );
}
