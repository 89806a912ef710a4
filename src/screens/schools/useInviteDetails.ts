import { useMemo } from 'react';

import type { Action } from '../../components';
import type { InviteDetails } from '../../domain/schools/contract';
import { useRequest, type RequestState } from '../../hooks/useRequest';
import { useAppDispatch } from '../../hooks/useStore';
import { useTranslation } from '../../i18n/useTranslation';
import { callFunction } from '../../store/schools/callFunction';
import { discardPendingInvite } from '../../store/schools/pendingInvite';
import { isInvalidInviteError } from './schoolErrors';

interface InviteDetailsState extends RequestState<InviteDetails> {
  /** Discards an invite that can never be answered, and retries after any other error. */
  errorAction: Action;
}

export function useInviteDetails(token: string): InviteDetailsState {
  const { t } = useTranslation(['schools', 'common']);
  const dispatch = useAppDispatch();
  const request = useRequest(useMemo(() => callFunction('getInvite', { token }), [token]));
  const errorAction = isInvalidInviteError(request.error)
    ? { label: t('invite.discard'), onPress: () => dispatch(discardPendingInvite()) }
    : { label: t('common:retry'), onPress: request.reload };
  return { ...request, errorAction };
}
