import type { ReactElement } from 'react';

import { IconButton, Row, RowGroup, Section } from '../../../components';
import type { InviteSummary } from '../../../domain/schools/contract';
import { compareText } from '../../../domain/text';
import { useFormat } from '../../../hooks/useFormat';
import { useTranslation } from '../../../i18n/useTranslation';
import { callFunction } from '../../../store/schools/callFunction';
import { useConfirmedCall } from '../useConfirmedCall';

interface InviteListProps {
  invites: InviteSummary[];
  onChanged: () => void;
  onInviteAgain: (email: string) => void;
}

/** Leaves out accepted invites, whose teachers have a list of their own. */
export function InviteList({
  invites,
  onChanged,
  onInviteAgain,
}: InviteListProps): ReactElement | null {
  const { t } = useTranslation('schools');
  const { formatDateTime } = useFormat();
  const callAfterConfirmation = useConfirmedCall(onChanged);
  const listedInvites = invites
    .filter(({ status }) => status !== 'accepted')
    .sort((a, b) => compareText(a.email, b.email));
  if (listedInvites.length === 0) return null;

  const revokeInvite = (inviteId: string, email: string): Promise<void> =>
    callAfterConfirmation(callFunction('revokeInvite', { inviteId }), {
      title: t('admin.revokeTitle'),
      message: t('admin.revokeMessage', { email }),
      confirmLabel: t('admin.revokeConfirm'),
      icon: 'close-circle-outline',
    });

  return (
    <Section title={t('admin.invites')} testID="school-admin-invites">
      <RowGroup>
        {listedInvites.map(({ id, email, status, expiresAt }) => (
          <Row
            key={id}
            icon="mail-outline"
            tone={status === 'pending' ? 'primary' : 'neutral'}
            title={email}
            subtitle={t(`admin.status.${status}`, { time: formatDateTime(expiresAt) })}
            accessory={
              status === 'pending' ? (
                <IconButton
                  icon="close-circle-outline"
                  label={t('admin.revoke', { email })}
                  onPress={() => revokeInvite(id, email)}
                />
              ) : (
                <IconButton
                  icon="send-outline"
                  label={t('admin.inviteAgain', { email })}
                  onPress={() => onInviteAgain(email)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
