import { CodedError } from '../domain/codedError';
import type {
  AuthorizationParameters,
  FunctionName,
  RefusalReason,
  RequestOf,
  ResponseOf,
} from '../domain/schools/contract';

export type SchoolErrorCode = RefusalReason | 'unreachable' | 'cancelled' | 'popup-blocked';

export class SchoolError extends CodedError<SchoolErrorCode> {
  override readonly name = 'SchoolError';
}

export interface FunctionsPort {
  /** Calls a Cloud Function as the signed-in user, if any. Rejects with a `SchoolError`. */
  callFunction<N extends FunctionName>(name: N, request: RequestOf<N>): Promise<ResponseOf<N>>;
}

export interface AuthorizationRequest {
  /**
   * Shows the provider's sign-in page. Call it directly in a press handler, or a browser blocks
   * the popup. Rejects with a `SchoolError`.
   */
  promptUser(): Promise<RequestOf<'finishSsoSignIn'>>;
}

export interface SsoBrowserPort {
  /** Builds an OpenID Connect authorization code request with PKCE. */
  createRequest(parameters: AuthorizationParameters): Promise<AuthorizationRequest>;
}

export interface SchoolPorts {
  functions: FunctionsPort;
  ssoBrowser: SsoBrowserPort;
}
