import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components';
import { PrivacyNotice } from './PrivacyNotice';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('schools');
  return (
    <Screen title={t('privacy.title')}>
      <PrivacyNotice />
    </Screen>
  );
}
