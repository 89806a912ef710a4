import type { ReactElement } from 'react';

import { Button, Notice } from '../../components';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { completeSignIn, sessionActions, type SignInLinkState } from '../../store/session';
import { EmailForm } from './forms/EmailForm';
import { SessionLayout } from './SessionLayout';

/** Completes a sign-in link whose address this device does not know, or whose attempt failed. */
export function ConfirmEmailScreen({ link }: { link: SignInLinkState }): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();

  return (
    <SessionLayout
      title={t('link.confirmTitle')}
      subtitle={link.error ? undefined : t('link.confirmSubtitle')}
      notice={link.error && <Notice tone="error" message={t(`authErrors.${link.error}`)} />}
      footer={
        <Button
          variant="text"
          compact
          label={t('common:cancel')}
          onPress={() => dispatch(sessionActions.signInLinkClosed())}
        />
      }
    >
      <EmailForm
        defaultEmail={link.email}
        submitLabel={t('link.confirm')}
        onSubmit={(email) => dispatch(completeSignIn(link.url, email))}
      />
    </SessionLayout>
  );
}
