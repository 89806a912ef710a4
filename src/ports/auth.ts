import { CodedError } from '../domain/codedError';

export interface AuthUser {
  uid: string;
  email: string | null;
  displayName: string | null;
  authProvider: 'email' | 'sso';
}

export type UserRole = 'teacher' | 'admin';

export type AuthErrorCode =
  | 'offline'
  | 'invalidEmail'
  /** The link is expired, malformed or already used. */
  | 'invalidLink'
  /** The link was sent to another address. */
  | 'emailMismatch'
  | 'tooManyRequests'
  | 'disabled'
  | 'unknown';

export class AuthError extends CodedError<AuthErrorCode> {
  override readonly name = 'AuthError';
}

/** Every method that returns a promise rejects with an `AuthError`. */
export interface AuthPort {
  /**
   * Calls `listener` once the stored sign-in is restored, and after each sign-in, token refresh,
   * sign-out and expiry.
   */
  subscribe(listener: (user: AuthUser | null) => void): () => void;
  /** Reads the role that the server put into the ID token. */
  getRole(): Promise<UserRole>;
  /** `continueParameters` become the query of the URL that the link leads to. */
  sendSignInLink(
    email: string,
    languageCode: string,
    continueParameters?: Record<string, string>,
  ): Promise<void>;
  /** Reports to each subscriber the link that started the app, and each link opened later. */
  subscribeToSignInLinks(listener: (link: string) => void): () => void;
  signInWithLink(email: string, link: string): Promise<AuthUser>;
  signInWithCustomToken(token: string): Promise<AuthUser>;
  signOut(): Promise<void>;
}
