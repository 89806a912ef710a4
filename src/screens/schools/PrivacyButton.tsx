import { useState, type ReactElement } from 'react';

import { Button, Sheet } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { PrivacyNotice } from './PrivacyNotice';

/** Opens the privacy notice on the screens outside the navigator. */
export function PrivacyButton(): ReactElement {
  const { t } = useTranslation('schools');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" compact label={t('privacy.title')} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={t('privacy.title')} onClose={() => setIsOpen(false)}>
        <PrivacyNotice />
      </Sheet>
    </>
  );
}
