import { useState, type ReactNode } from 'react';

import { RowGroup, SwitchRow } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useBiometricSetting } from './useBiometricSetting';

interface BiometricOption {
  /** The switch, or nothing on a device without biometrics. */
  element: ReactNode;
  /** Applies the choice. Call it once the app is unlocked. */
  applyChoice: () => Promise<void>;
}

/** Offers biometric unlock while a PIN is being chosen. */
export function useBiometricOption(): BiometricOption {
  const { t } = useTranslation('session');
  const { isAvailable, setEnabled } = useBiometricSetting();
  const [isChosen, setIsChosen] = useState(false);

  return {
    element: isAvailable && (
      <RowGroup>
        <SwitchRow title={t('biometrics.label')} value={isChosen} onChange={setIsChosen} />
      </RowGroup>
    ),
    applyChoice: async () => {
      if (isAvailable) await setEnabled(isChosen);
    },
  };
}
