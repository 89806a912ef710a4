import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { DeleteAccountForm } from './DeleteAccountForm';

interface DeleteAccountSheetProps {
  onClose: () => void;
  children?: ReactNode;
}

/** Account deletion for the screens outside the navigator. */
export function DeleteAccountSheet({ onClose, children }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation('schools');
  return (
    <Sheet title={t('deletion.title')} onClose={onClose}>
      <DeleteAccountForm>{children}</DeleteAccountForm>
    </Sheet>
  );
}
