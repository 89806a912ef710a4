import { useState, type ReactElement } from 'react';

import { Button, Notice, Stack } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { selectSignInLink, sendSignInLink } from '../../../store/session';
import { EmailForm } from './EmailForm';

interface EmailLinkFormProps {
  defaultEmail?: string;
  hint?: string;
}

/** Requests a sign-in link, and reports the failure of a link that was opened. */
export function EmailLinkForm({ defaultEmail = '', hint }: EmailLinkFormProps): ReactElement {
  const { t, language } = useTranslation('session');
  const dispatch = useAppDispatch();
  const linkError = useAppSelector(selectSignInLink)?.error;
  const [email, setEmail] = useState(defaultEmail);
  const [isSent, setIsSent] = useState(false);

  async function sendLink(recipient: string): Promise<void> {
    await dispatch(sendSignInLink(recipient, language));
    setEmail(recipient);
    setIsSent(true);
  }

  return (
    <Stack gap="lg" aria-live="polite">
      {linkError && <Notice tone="error" message={t(`authErrors.${linkError}`)} />}
      {isSent && !linkError ? (
        <>
          <Notice
            tone="success"
            icon="mail-unread-outline"
            title={t('linkSent.title')}
            message={t('linkSent.message', { email })}
          />
          <Button variant="text" label={t('linkSent.resend')} onPress={() => setIsSent(false)} />
        </>
      ) : (
        <EmailForm
          defaultEmail={email}
          hint={hint}
          submitLabel={t('signIn.sendLink')}
          onSubmit={sendLink}
        />
      )}
    </Stack>
  );
}
