import { z } from 'zod';

import type { RequestOf } from '../../domain/schools/contract';
import { readInviteToken } from '../../domain/schools/inviteLink';
import type { Ports } from '../../ports';
import { createSecureItem, type SecureItem } from '../../storage/keys/secureItem';
import type { AppThunk } from '../thunk';
import { callFunction } from './callFunction';
import { pendingInviteChanged, selectPendingInvite, type PendingInvite } from './slice';

const pendingInviteSchema = z.object({ token: z.string(), link: z.string() });

/** Keeps the invite across a sign-in by e-mail link, which restarts the app. */
function getInviteItem({ secureStorage }: Ports): SecureItem<PendingInvite> {
  return createSecureItem(secureStorage, 'pendingInvite', pendingInviteSchema);
}

export function restorePendingInvite(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { ports }) => {
    const invite = await getInviteItem(ports).read();
    if (invite && !selectPendingInvite(getState())) dispatch(pendingInviteChanged(invite));
  };
}

export function handleInviteLink(link: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const token = readInviteToken(link);
    if (!token) return;
    dispatch(pendingInviteChanged({ token, link }));
    await getInviteItem(ports).write({ token, link });
  };
}

export function discardPendingInvite(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    await getInviteItem(ports).remove();
    dispatch(pendingInviteChanged(null));
  };
}

export function answerInvite(request: RequestOf<'answerInvite'>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(callFunction('answerInvite', request));
    await dispatch(discardPendingInvite());
  };
}
