import { useState, type ReactElement } from 'react';

import { Button, Notice } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { DeleteAccountSheet } from './DeleteAccountSheet';

/** Lets a teacher who has lost the recovery code and every device delete the unreadable account. */
export function StartOverButton(): ReactElement {
  const { t } = useTranslation('schools');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        compact
        label={t('deletion.startOver')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DeleteAccountSheet onClose={() => setIsOpen(false)}>
          <Notice tone="warning" message={t('deletion.startOverHint')} />
        </DeleteAccountSheet>
      )}
    </>
  );
}
