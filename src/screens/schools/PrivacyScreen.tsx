import type { ReactElement } from 'react';

import { Screen } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { PrivacyNotice } from './PrivacyNotice';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('schools');
  return (
    <Screen title={t('privacy.title')}>
      <PrivacyNotice />
    </Screen>
  );
}
