import type { ReactElement } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { changePin } from '../../store/session';
import { NewPinForm } from '../session/forms/NewPinForm';
import { PinProtectedSheet } from './PinProtectedSheet';

export function ChangePinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { showMessage } = useFeedback();

  async function savePin(pin: string): Promise<void> {
    await dispatch(changePin(pin));
    onClose();
    showMessage(t('security.pinChanged'));
  }

  return (
    <PinProtectedSheet
      title={t('security.changePin')}
      subtitle={t('security.changePinHint')}
      onClose={onClose}
    >
      <NewPinForm submitLabel={t('security.savePin')} onSubmit={savePin} />
    </PinProtectedSheet>
  );
}
