import { useState, type ReactElement } from 'react';

import { PickerSheet, Row, RowGroup, Section, SwitchRow } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { lockApp, selectLockSettings, setAutoLockMinutes } from '../../store/session';
import { useBiometricSetting } from '../session/useBiometricSetting';
import { ChangePinSheet } from './ChangePinSheet';
import { NewRecoveryCodeSheet } from './NewRecoveryCodeSheet';

const AUTO_LOCK_MINUTES = [1, 5, 15, 45, null];

export function SecuritySection(): ReactElement {
  const { t } = useTranslation(['settings', 'session']);
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const { autoLockMinutes, usesBiometrics } = useAppSelector(selectLockSettings);
  const biometrics = useBiometricSetting();
  const [openSheet, setOpenSheet] = useState<'autoLock' | 'pin' | 'recoveryCode' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const formatAutoLock = (count: number | null): string =>
    count === null ? t('security.lockOnRestart') : t('security.lockAfter', { count });
  const changeAutoLock = (minutes: number | null): Promise<void> =>
    dispatch(setAutoLockMinutes(minutes)).catch(() => showError(t('session:unexpectedError')));

  return (
    <Section title={t('security.title')}>
      <RowGroup>
        <Row
          icon="timer-outline"
          title={t('security.appLock')}
          subtitle={formatAutoLock(autoLockMinutes)}
          onPress={() => setOpenSheet('autoLock')}
        />
        {(biometrics.isAvailable || usesBiometrics) && (
          <SwitchRow
            icon="finger-print-outline"
            title={t('session:biometrics.label')}
            value={usesBiometrics}
            onChange={biometrics.setEnabled}
          />
        )}
        <Row
          icon="keypad-outline"
          title={t('security.changePin')}
          onPress={() => setOpenSheet('pin')}
        />
        <Row
          icon="key-outline"
          title={t('security.newCode')}
          onPress={() => setOpenSheet('recoveryCode')}
        />
        <Row
          icon="lock-closed-outline"
          title={t('security.lockNow')}
          trailing={null}
          onPress={() => dispatch(lockApp())}
        />
      </RowGroup>
      {openSheet === 'autoLock' && (
        <PickerSheet
          title={t('security.appLock')}
          options={AUTO_LOCK_MINUTES.map((value) => ({ value, label: formatAutoLock(value) }))}
          value={autoLockMinutes}
          onChange={changeAutoLock}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'pin' && <ChangePinSheet onClose={closeSheet} />}
      {openSheet === 'recoveryCode' && <NewRecoveryCodeSheet onClose={closeSheet} />}
    </Section>
  );
}
