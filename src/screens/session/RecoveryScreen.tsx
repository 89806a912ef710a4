import { useState, type ReactElement, type ReactNode } from 'react';

import { Notice, Text } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { parseSecretCode } from '../../storage/keys';
import { recoverAccount, selectHasSetUpConflict, verifyRecoveryCode } from '../../store/session';
import { NewPinForm } from './forms/NewPinForm';
import { RecoveryCodeForm } from './forms/RecoveryCodeForm';
import { SessionLayout } from './SessionLayout';
import { useBiometricOption } from './useBiometricOption';

interface RecoveryScreenProps {
  /** `enrol` adds this device to the account; `reset` replaces a forgotten PIN. */
  purpose: 'enrol' | 'reset';
  footer: ReactNode;
}

/** Asks for the recovery code and then for a new PIN. */
export function RecoveryScreen({ purpose, footer }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const hasSetUpConflict = useAppSelector(selectHasSetUpConflict) && purpose === 'enrol';
  const biometricOption = useBiometricOption();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  function findCodeError(text: string): string | null {
    const parsed = parseSecretCode(text);
    return parsed.isValid ? null : t(`recovery.${parsed.error}`);
  }

  if (recoveryCode === null) {
    return (
      <SessionLayout
        overline={t('step', { step: 1, stepCount: 2 })}
        title={t(`recovery.${purpose}Title`)}
        subtitle={t(`recovery.${purpose}Subtitle`)}
        notice={
          hasSetUpConflict && (
            <Notice
              tone="warning"
              title={t('recovery.conflictTitle')}
              message={t('recovery.conflict')}
            />
          )
        }
        footer={footer}
      >
        <RecoveryCodeForm
          label={t('recovery.label')}
          submitLabel={t('common:continue')}
          isWholeCode
          findError={findCodeError}
          onSubmit={async (text) => {
            await dispatch(verifyRecoveryCode(text));
            setRecoveryCode(text);
          }}
        />
        <Text variant="caption" color="textSecondary">
          {t('recovery.lostCode')}
        </Text>
      </SessionLayout>
    );
  }

  return (
    <SessionLayout
      overline={t('step', { step: 2, stepCount: 2 })}
      title={t('pin.title')}
      subtitle={t('pin.subtitle')}
      footer={footer}
    >
      <NewPinForm
        submitLabel={t('recovery.finish')}
        onSubmit={async (pin) => {
          await dispatch(recoverAccount({ pin, recoveryCode }));
          await biometricOption.applyChoice();
        }}
      >
        {biometricOption.element}
      </NewPinForm>
    </SessionLayout>
  );
}
