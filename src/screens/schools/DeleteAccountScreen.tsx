import type { ReactElement } from 'react';

import { Notice, Screen } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DeleteAccountForm } from './DeleteAccountForm';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('schools');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('deletion.title')}>
      <DeleteAccountForm>
        <Notice
          tone="warning"
          message={t('deletion.backupHint')}
          action={{ label: t('deletion.backup'), onPress: () => navigation.navigate('Backup', {}) }}
        />
      </DeleteAccountForm>
    </Screen>
  );
}
