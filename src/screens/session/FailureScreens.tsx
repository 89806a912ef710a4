import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button, Notice } from '../../components';
import { usePorts } from '../../hooks/usePorts';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { checkServerKey, restoreAccount, selectAccount } from '../../store/session';
import { AccountFooter } from './AccountFooter';
import { SessionLayout } from './SessionLayout';

export function KeyCheckFailedScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const { network } = usePorts();

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) void dispatch(checkServerKey());
      }),
    [dispatch, network],
  );

  return (
    <SessionLayout
      title={t('keyCheck.failedTitle')}
      subtitle={t('signIn.offline')}
      footer={<AccountFooter />}
    >
      <Button label={t('common:retry')} onPress={() => dispatch(checkServerKey())} />
    </SessionLayout>
  );
}

export function StorageFailedScreen(): ReactElement {
  const { t } = useTranslation(['session', 'common']);
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  return (
    <SessionLayout
      title={t('storageFailed.title')}
      subtitle={t('storageFailed.subtitle')}
      footer={account && <AccountFooter />}
    >
      {Platform.OS === 'web' && <Notice message={t('storageFailed.manyTeachers')} />}
      <Button label={t('common:retry')} onPress={() => dispatch(restoreAccount())} />
    </SessionLayout>
  );
}
