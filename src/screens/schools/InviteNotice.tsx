import type { ReactElement } from 'react';

import { Notice, Skeleton } from '../../components';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPendingInvite, type PendingInvite } from '../../store/schools/slice';
import { completeSignIn } from '../../store/session';
import { SchoolErrorNotice } from './SchoolErrorNotice';
import { useInviteDetails } from './useInviteDetails';

/** On the sign-in screen, asks an invited teacher to choose the account that answers the invite. */
export function InviteNotice(): ReactElement | null {
  const invite = useAppSelector(selectPendingInvite);
  return invite && <PendingInviteNotice {...invite} />;
}

function PendingInviteNotice({ token, link }: PendingInvite): ReactElement {
  const { t } = useTranslation('schools');
  const dispatch = useAppDispatch();
  const { data: details, error, errorAction } = useInviteDetails(token);

  if (error) return <SchoolErrorNotice error={error} action={errorAction} />;
  if (!details) return <Skeleton rowCount={1} />;
  return (
    <Notice
      icon="school-outline"
      title={t('invite.title', { name: details.schoolName })}
      message={t('invite.chooseAccount')}
      action={{
        label: t('invite.continueAs', { email: details.email }),
        onPress: () => dispatch(completeSignIn(link, details.email)),
      }}
    />
  );
}
