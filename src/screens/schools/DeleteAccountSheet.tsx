import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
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
