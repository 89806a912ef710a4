import { CodedError } from '../../domain/codedError';

export type BackupErrorCode =
  | 'notBackup'
  | 'newerFormat'
  | 'mistypedCode'
  | 'wrongCode'
  | 'damaged'
  | 'tooLarge'
  /** The device has not finished its first download, so it lacks records of the account. */
  | 'downloading';

export class BackupError extends CodedError<BackupErrorCode> {
  override readonly name = 'BackupError';
}
