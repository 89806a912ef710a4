import { useState, type ReactElement } from 'react';

import { Button, Row, RowGroup, Section } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { callFunction } from '../../store/schools/callFunction';
import { selectPendingInvite } from '../../store/schools/slice';
import { selectAccount } from '../../store/session';
import { InviteSheet } from './InviteSheet';
import { useConfirmedCall } from './useConfirmedCall';

const getMembership = callFunction('getMembership', {});

export function SchoolSection(): ReactElement {
  const { t } = useTranslation('schools');
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectAccount)?.role === 'admin';
  const invite = useAppSelector(selectPendingInvite);
  const [openToken, setOpenToken] = useState<string>();

  return (
    <Section title={t('membership.section')}>
      <RowGroup>
        {isAdmin ? (
          <Row
            icon="school-outline"
            title={t('admin.title')}
            onPress={() => navigation.navigate('SchoolAdmin')}
          />
        ) : (
          // The key reloads the membership once the invite is answered.
          <MembershipRow key={invite?.token} />
        )}
        {invite && (
          <Row
            icon="mail-unread-outline"
            tone="warning"
            title={t('membership.answerInvite')}
            onPress={() => setOpenToken(invite.token)}
          />
        )}
      </RowGroup>
      {invite && invite.token === openToken && (
        <InviteSheet token={invite.token} onClose={() => setOpenToken(undefined)} />
      )}
    </Section>
  );
}

function MembershipRow(): ReactElement {
  const { t } = useTranslation(['schools', 'common']);
  const { data: membership, isLoading, reload } = useRequest(getMembership);
  const callAfterConfirmation = useConfirmedCall(reload);

  if (!membership) {
    return (
      <Row
        icon="school-outline"
        title={t('membership.unknown')}
        subtitle={isLoading ? t('common:loading') : t('membership.unavailable')}
        onPress={isLoading ? undefined : reload}
      />
    );
  }
  const name = membership.schoolName;
  if (!name) {
    return (
      <Row icon="school-outline" title={t('membership.none')} subtitle={t('membership.noneHint')} />
    );
  }
  const leaveSchool = (): Promise<void> =>
    callAfterConfirmation(callFunction('leaveSchool', {}), {
      title: t('membership.leaveTitle', { name }),
      message: t('membership.leaveMessage'),
      confirmLabel: t('membership.leave'),
    });
  return (
    <Row
      icon="school-outline"
      title={name}
      subtitle={t('membership.member')}
      accessory={
        <Button variant="text" compact label={t('membership.leave')} onPress={leaveSchool} />
      }
    />
  );
}
