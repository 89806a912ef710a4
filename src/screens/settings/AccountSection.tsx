import type { ReactElement } from 'react';

import { Row, RowGroup, Section } from '../../components';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccount, signOut, wipeLocalAccount } from '../../store/session';
import { selectPendingCount } from '../../store/sync/selectors';

export function AccountSection(): ReactElement {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { navigate } = useAppNavigation();
  const { confirm } = useFeedback();
  const account = useAppSelector(selectAccount);
  const count = useAppSelector(selectPendingCount);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      icon: count > 0 ? 'cloud-upload-outline' : 'log-out-outline',
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutPending', { count }) : t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await dispatch(signOut());
  }

  async function confirmDataRemoval(): Promise<void> {
    const pendingWarning = count > 0 ? `${t('account.removePending', { count })}\n\n` : '';
    const isConfirmed = await confirm({
      destructive: true,
      title: t('account.removeTitle'),
      message: pendingWarning + t('account.removeMessage'),
      confirmLabel: t('account.removeConfirm'),
    });
    if (isConfirmed && account) await dispatch(wipeLocalAccount(account.uid));
  }

  return (
    <>
      <Section title={t('account.title')}>
        <RowGroup>
          <Row
            icon="log-out-outline"
            title={t('account.signOut')}
            trailing={null}
            onPress={confirmSignOut}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="close-circle-outline"
          tone="error"
          title={t('account.removeData')}
          subtitle={t('account.removeDataHint')}
          trailing={null}
          onPress={confirmDataRemoval}
        />
        <Row
          icon="trash-outline"
          tone="error"
          title={t('account.delete')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
