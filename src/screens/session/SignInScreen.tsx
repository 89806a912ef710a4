import { useSyncExternalStore, type ReactElement } from 'react';

import { Button, Notice, Stack } from '../../components';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { preferencesChanged } from '../../store/preferences';
import { InviteNotice } from '../schools/InviteNotice';
import { PrivacyButton } from '../schools/PrivacyButton';
import { SchoolSignInButton } from '../schools/SchoolSignInButton';
import { EmailLinkForm } from './forms/EmailLinkForm';
import { LabelledDivider } from './LabelledDivider';
import { SessionLayout } from './SessionLayout';

export function SignInScreen(): ReactElement {
  const { t, language } = useTranslation('session');
  const dispatch = useAppDispatch();
  const { network } = usePorts();
  const isOnline = useSyncExternalStore(network.subscribe, network.isOnline);
  const otherLanguage = language === 'de' ? 'en' : 'de';

  return (
    <SessionLayout
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      notice={
        isOnline ? (
          <InviteNotice />
        ) : (
          <Notice tone="warning" icon="cloud-offline-outline" title={t('signIn.offline')} />
        )
      }
      footer={
        <Stack direction="row" justify="center" wrap>
          <Button
            variant="text"
            compact
            icon="language-outline"
            label={t('signIn.switchLanguage')}
            onPress={() => dispatch(preferencesChanged({ language: otherLanguage }))}
          />
          <PrivacyButton />
        </Stack>
      }
    >
      <EmailLinkForm hint={t('signIn.emailHint')} />
      <LabelledDivider label={t('signIn.or')} />
      <SchoolSignInButton />
    </SessionLayout>
  );
}
