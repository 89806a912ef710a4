import { useMemo, type ReactElement } from 'react';

import { Button, Text } from '../../components';
import type { SsoProviderSummary } from '../../domain/schools/contract';
import { useAction } from '../../hooks/useAction';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import type { AuthorizationRequest } from '../../ports/schoolPorts';
import { prepareSchoolSignIn, signInWithSchool } from '../../store/schools/singleSignOn';
import { SchoolErrorNotice } from './SchoolErrorNotice';

interface ProviderSignInProps {
  provider: SsoProviderSummary;
  onSignedIn: () => void;
}

/** Prepares the request in advance, because a browser allows a popup only directly after a press. */
export function ProviderSignIn({ provider, onSignedIn }: ProviderSignInProps): ReactElement {
  const { t } = useTranslation(['schools', 'common']);
  const dispatch = useAppDispatch();
  const preparation = useRequest(useMemo(() => prepareSchoolSignIn(provider.id), [provider.id]));
  const signIn = useAction(async (request: AuthorizationRequest) => {
    try {
      await dispatch(signInWithSchool(request));
    } catch (error) {
      // The nonce of `request` is single-use.
      preparation.reload();
      throw error;
    }
    onSignedIn();
  });

  if (preparation.error) {
    const retryAction = { label: t('common:retry'), onPress: preparation.reload };
    return <SchoolErrorNotice error={preparation.error} action={retryAction} />;
  }
  return (
    <>
      <Text color="textSecondary">{t('signIn.hint')}</Text>
      <SchoolErrorNotice error={signIn.error} />
      <Button
        icon="open-outline"
        label={t('signIn.continue', { name: provider.name })}
        loading={preparation.isLoading || signIn.isRunning}
        onPress={() => preparation.data && signIn.run(preparation.data)}
      />
    </>
  );
}
