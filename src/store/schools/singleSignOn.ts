import type { AuthorizationRequest } from '../../ports/schoolPorts';
import type { AppThunk } from '../thunk';
import { callFunction } from './callFunction';

export function prepareSchoolSignIn(providerId: string): AppThunk<Promise<AuthorizationRequest>> {
  return async (dispatch, _getState, { ports }) =>
    ports.ssoBrowser.createRequest(await dispatch(callFunction('startSsoSignIn', { providerId })));
}

/** A failure leaves the current sign-in and all local data as they are. */
export function signInWithSchool(request: AuthorizationRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { ports }) => {
    const grant = await request.promptUser();
    const { customToken } = await dispatch(callFunction('finishSsoSignIn', grant));
    await ports.auth.signInWithCustomToken(customToken);
  };
}
