import type { ReactElement } from 'react';

import { Card, Section } from '../../components';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectAccount } from '../../store/session';
import { SchoolSignInButton } from '../schools/SchoolSignInButton';
import { EmailLinkForm } from '../session/forms/EmailLinkForm';

/** Signs the active account in again while the app stays unlocked. */
export function RenewSignInCard(): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAppSelector(selectAccount);
  return (
    <Section title={t('status.signInAgain')}>
      <Card>
        {account?.authProvider === 'sso' ? (
          <SchoolSignInButton />
        ) : (
          <EmailLinkForm defaultEmail={account?.email ?? ''} />
        )}
      </Card>
    </Section>
  );
}
