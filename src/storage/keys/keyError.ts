import { CodedError } from '../../domain/codedError';

export type KeyErrorCode =
  | 'wrongPin'
  /** The delay after too many wrong PINs has not elapsed. */
  | 'throttled'
  | 'wrongRecoveryCode'
  /** The code does not open the cached key, and the server could not be asked for a newer one. */
  | 'unverifiedRecoveryCode'
  /** The server holds a key with another key id. */
  | 'keyConflict'
  | 'serverUnavailable'
  | 'biometricsFailed'
  /** The system discarded the biometric key because the enrolled biometrics changed. */
  | 'biometricsInvalidated';

export class KeyError extends CodedError<KeyErrorCode> {
  override readonly name = 'KeyError';
}
