import { useState, type ReactElement } from 'react';

import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { createSecretCode } from '../../storage/keys';
import { setUpAccount } from '../../store/session';
import { AccountFooter } from './AccountFooter';
import { NewPinForm } from './forms/NewPinForm';
import { RecoveryCodeCheck } from './forms/RecoveryCodeCheck';
import { RecoveryCodeDisplay } from './forms/RecoveryCodeDisplay';
import { SessionLayout } from './SessionLayout';
import { useBiometricOption } from './useBiometricOption';

/** The first device of an account: PIN, recovery code, and the code typed back. */
export function SetUpScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const { crypto } = usePorts();
  const biometricOption = useBiometricOption();
  const [recoveryCode] = useState(() => createSecretCode(crypto));
  const [pin, setPin] = useState<string | null>(null);
  const [isCodeStored, setIsCodeStored] = useState(false);

  const formatStep = (step: number): string => t('step', { step, stepCount: 3 });

  if (pin === null) {
    return (
      <SessionLayout
        overline={formatStep(1)}
        title={t('pin.title')}
        subtitle={t('pin.subtitle')}
        footer={<AccountFooter />}
      >
        <NewPinForm submitLabel={t('common:continue')} onSubmit={setPin}>
          {biometricOption.element}
        </NewPinForm>
      </SessionLayout>
    );
  }

  if (!isCodeStored) {
    return (
      <SessionLayout
        overline={formatStep(2)}
        title={t('newCode.title')}
        subtitle={t('newCode.subtitle')}
      >
        <RecoveryCodeDisplay code={recoveryCode} onContinue={() => setIsCodeStored(true)} />
      </SessionLayout>
    );
  }

  return (
    <SessionLayout
      overline={formatStep(3)}
      title={t('newCode.confirmTitle')}
      subtitle={t('newCode.confirmSubtitle')}
    >
      <RecoveryCodeCheck
        code={recoveryCode}
        submitLabel={t('newCode.finishSetUp')}
        onShowCode={() => setIsCodeStored(false)}
        onConfirm={async () => {
          if (await dispatch(setUpAccount({ pin, recoveryCode })))
            await biometricOption.applyChoice();
        }}
      />
    </SessionLayout>
  );
}
