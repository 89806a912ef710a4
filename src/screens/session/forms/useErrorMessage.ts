import { useCallback } from 'react';

import { useTranslation } from '../../../i18n/useTranslation';
import { AuthError } from '../../../ports/auth';
import { KeyError } from '../../../storage/keys';

/** Returns a function that translates an error of sign-in or of a key operation. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('session');
  return useCallback(
    (error) => {
      if (error instanceof AuthError) return t(`authErrors.${error.code}`);
      if (error instanceof KeyError) return t(`keyErrors.${error.code}`);
      return t('unexpectedError');
    },
    [t],
  );
}
