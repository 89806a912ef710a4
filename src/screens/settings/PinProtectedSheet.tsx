import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../components';
import { useAppDispatch } from '../../hooks/useStore';
import { verifyPin } from '../../store/session';
import { PinForm } from '../session/forms/PinForm';

interface PinProtectedSheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** Asks for the PIN before it shows `children`, in case the device was left unlocked. */
export function PinProtectedSheet({ children, ...sheet }: PinProtectedSheetProps): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const [isVerified, setIsVerified] = useState(false);

  async function submitPin(pin: string): Promise<void> {
    await dispatch(verifyPin(pin));
    setIsVerified(true);
  }

  return (
    <Sheet {...sheet} dirty={isVerified}>
      {isVerified ? (
        children
      ) : (
        <PinForm label={t('pin.current')} submitLabel={t('common:continue')} onSubmit={submitPin} />
      )}
    </Sheet>
  );
}
