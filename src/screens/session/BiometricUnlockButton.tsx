import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { KeyError } from '../../storage/keys';
import { unlockByBiometrics } from '../../store/session';
import { useErrorMessage } from './forms/useErrorMessage';

export function BiometricUnlockButton({
  promptsOnMount,
}: {
  promptsOnMount: boolean;
}): ReactElement {
  const { t } = useTranslation('session');
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();

  const unlock = useCallback(async (): Promise<void> => {
    try {
      await dispatch(unlockByBiometrics(t('biometrics.prompt')));
    } catch (error) {
      // The system's own prompt has already reported a failed or cancelled check.
      const isReported = error instanceof KeyError && error.code === 'biometricsFailed';
      if (!isReported) showError(getErrorMessage(error));
    }
  }, [dispatch, getErrorMessage, showError, t]);

  useEffect(() => {
    if (promptsOnMount) void unlock();
  }, [promptsOnMount, unlock]);

  return (
    <Button
      variant="secondary"
      icon="finger-print-outline"
      label={t('biometrics.label')}
      onPress={unlock}
    />
  );
}
