import { useState, type ReactElement, type ReactNode } from 'react';

import { Sheet } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectLockSettings, verifyBiometrics, verifyPin } from '../../store/session';
import type { AppThunk } from '../../store/thunk';
import { BiometricButton } from '../session/forms/BiometricButton';
import { PinForm } from '../session/forms/PinForm';

interface PinProtectedSheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** Asks for the PIN before it shows `children`, in case the device was left unlocked. */
export function PinProtectedSheet({ children, ...sheet }: PinProtectedSheetProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const { usesBiometrics } = useAppSelector(selectLockSettings);
  const [isVerified, setIsVerified] = useState(false);

  async function runVerification(verification: AppThunk<Promise<void>>): Promise<void> {
    await dispatch(verification);
    setIsVerified(true);
  }

  if (isVerified)
    return (
      <Sheet {...sheet} dirty>
        {children}
      </Sheet>
    );
  return (
    <Sheet {...sheet}>
      <PinForm
        label={t('pin.current')}
        submitLabel={t('common:continue')}
        onSubmit={(pin) => runVerification(verifyPin(pin))}
      />
      {usesBiometrics && (
        <BiometricButton onCheck={(prompt) => runVerification(verifyBiometrics(prompt))} />
      )}
    </Sheet>
  );
}
