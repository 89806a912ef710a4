import { useCallback, useState, type ReactElement } from 'react';

import { Button, Stack } from '../../components';
import { useAccountName } from '../../hooks/useAccountName';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import {
  selectIsLockedByUser,
  selectLockSettings,
  signOut,
  unlockByBiometrics,
  unlockByPin,
} from '../../store/session';
import { BiometricButton } from './forms/BiometricButton';
import { PinForm } from './forms/PinForm';
import { RecoveryScreen } from './RecoveryScreen';
import { SessionLayout } from './SessionLayout';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const { confirm } = useFeedback();
  const name = useAccountName();
  const { usesBiometrics } = useAppSelector(selectLockSettings);
  const isLockedByUser = useAppSelector(selectIsLockedByUser);
  const [isResettingPin, setIsResettingPin] = useState(false);

  const checkBiometrics = useCallback(
    (prompt: string) => dispatch(unlockByBiometrics(prompt)),
    [dispatch],
  );

  async function switchAccount(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'log-out-outline',
      title: t('unlock.switchTitle'),
      message: t('unlock.switchMessage', { name }),
      confirmLabel: t('unlock.switchConfirm'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  if (isResettingPin) {
    const cancelReset = (): void => setIsResettingPin(false);
    return (
      <RecoveryScreen
        purpose="reset"
        footer={<Button variant="text" compact label={t('common:cancel')} onPress={cancelReset} />}
      />
    );
  }

  return (
    <SessionLayout
      title={t('unlock.title')}
      subtitle={name}
      footer={
        <Stack direction="row" gap={0} justify="center" wrap>
          <Button
            variant="text"
            compact
            label={t('unlock.forgotPin')}
            onPress={() => setIsResettingPin(true)}
          />
          <Button variant="text" compact label={t('switchAccount')} onPress={switchAccount} />
        </Stack>
      }
    >
      <PinForm
        label={t('pin.label')}
        submitLabel={t('unlock.submit')}
        autoFocus={!usesBiometrics}
        onSubmit={(pin) => dispatch(unlockByPin(pin))}
      />
      {/* After "Lock now", an immediate face check would unlock the app again. */}
      {usesBiometrics && (
        <BiometricButton onCheck={checkBiometrics} promptsOnMount={!isLockedByUser} />
      )}
    </SessionLayout>
  );
}
