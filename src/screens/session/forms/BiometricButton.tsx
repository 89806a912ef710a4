import { useCallback, useEffect, type ReactElement } from 'react';

import { Button } from '../../../components';
import { useFeedback } from '../../../hooks/useFeedback';
import { useTranslation } from '../../../i18n/useTranslation';
import { KeyError } from '../../../storage/keys';
import { useErrorMessage } from './useErrorMessage';

interface BiometricButtonProps {
  /** Runs the check with `prompt` as the system dialog's text. Memoize it for `promptsOnMount`. */
  onCheck: (prompt: string) => Promise<void>;
  promptsOnMount?: boolean;
}

export function BiometricButton({ onCheck, promptsOnMount }: BiometricButtonProps): ReactElement {
  const { t } = useTranslation('session');
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();

  const runCheck = useCallback(async (): Promise<void> => {
    try {
      await onCheck(t('biometrics.prompt'));
    } catch (error) {
      // The system's own dialog has already reported a failed or cancelled check.
      const isReported = error instanceof KeyError && error.code === 'biometricsFailed';
      if (!isReported) showError(getErrorMessage(error));
    }
  }, [getErrorMessage, onCheck, showError, t]);

  useEffect(() => {
    if (promptsOnMount) void runCheck();
  }, [promptsOnMount, runCheck]);

  return (
    <Button
      variant="secondary"
      icon="finger-print-outline"
      label={t('biometrics.label')}
      onPress={runCheck}
    />
  );
}
