import { useState, type ReactElement } from 'react';

import { Button } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { SchoolSignInSheet } from './SchoolSignInSheet';

export function SchoolSignInButton({ onSignedIn }: { onSignedIn?: () => void }): ReactElement {
  const { t } = useTranslation('schools');
  const [isOpen, setIsOpen] = useState(false);
  const handleSignedIn = (): void => {
    setIsOpen(false);
    onSignedIn?.();
  };
  return (
    <>
      <Button
        variant="secondary"
        icon="school-outline"
        label={t('signIn.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SchoolSignInSheet onClose={() => setIsOpen(false)} onSignedIn={handleSignedIn} />}
    </>
  );
}
