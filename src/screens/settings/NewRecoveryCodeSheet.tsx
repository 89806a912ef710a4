import { useState, type ReactElement } from 'react';

import { Text } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { createSecretCode } from '../../storage/keys';
import { activateRecoveryCode } from '../../store/session';
import { RecoveryCodeCheck } from '../session/forms/RecoveryCodeCheck';
import { RecoveryCodeDisplay } from '../session/forms/RecoveryCodeDisplay';
import { PinProtectedSheet } from './PinProtectedSheet';

/** The old code stays valid until the new one has been typed back and uploaded. */
export function NewRecoveryCodeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['settings', 'session']);
  const dispatch = useAppDispatch();
  const { crypto } = usePorts();
  const { showMessage } = useFeedback();
  const [code] = useState(() => createSecretCode(crypto));
  const [isCodeStored, setIsCodeStored] = useState(false);

  async function activateCode(): Promise<void> {
    await dispatch(activateRecoveryCode(code));
    onClose();
    showMessage(t('security.codeChanged'));
  }

  return (
    <PinProtectedSheet
      title={t('security.newCode')}
      subtitle={t('security.newCodeHint')}
      onClose={onClose}
    >
      {isCodeStored ? (
        <>
          <Text>{t('session:newCode.confirmSubtitle')}</Text>
          <RecoveryCodeCheck
            code={code}
            submitLabel={t('security.activateCode')}
            onConfirm={activateCode}
            onShowCode={() => setIsCodeStored(false)}
          />
        </>
      ) : (
        <RecoveryCodeDisplay code={code} onContinue={() => setIsCodeStored(true)} />
      )}
    </PinProtectedSheet>
  );
}
