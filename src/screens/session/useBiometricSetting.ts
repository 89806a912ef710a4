import { useEffect, useState } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { setBiometricUnlock } from '../../store/session';
import { useErrorMessage } from './forms/useErrorMessage';

interface BiometricSetting {
  isAvailable: boolean;
  /** Shows a failure itself. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

export function useBiometricSetting(): BiometricSetting {
  const { t } = useTranslation('session');
  const dispatch = useAppDispatch();
  const { biometricStorage } = usePorts();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [isAvailable, setIsAvailable] = useState(false);

  useEffect(() => {
    biometricStorage.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometricStorage]);

  return {
    isAvailable,
    setEnabled: (isEnabled) =>
      dispatch(setBiometricUnlock(isEnabled, t('biometrics.prompt'))).catch((error: unknown) =>
        showError(getErrorMessage(error)),
      ),
  };
}
