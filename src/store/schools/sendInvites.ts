import { INVITE_PARAMETER } from '../../domain/schools/inviteLink';
import type { AppThunk } from '../thunk';
import { callFunction } from './callFunction';

/** Creates and mails one invite per address. Returns the addresses whose e-mail was not sent. */
export function sendInvites(
  emails: string[],
  languageCode: string,
  onProgress: (progress: number) => void,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { ports }) => {
    const invites = await dispatch(callFunction('createInvites', { emails }));
    const unsentEmails: string[] = [];
    for (const [index, { id, email, token }] of invites.entries()) {
      try {
        await ports.auth.sendSignInLink(email, languageCode, { [INVITE_PARAMETER]: token });
      } catch {
        unsentEmails.push(email);
        // If the revocation fails too, the invite expires unused: nobody received its token.
        await Promise.allSettled([dispatch(callFunction('revokeInvite', { inviteId: id }))]);
      }
      onProgress((index + 1) / invites.length);
    }
    return unsentEmails;
  };
}
