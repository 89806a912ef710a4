export type BackupErrorCode =
  | 'notBackup'
  | 'newerFormat'
  | 'mistypedCode'
  | 'wrongCode'
  | 'damaged'
  | 'tooLarge'
  /** The device has not finished its first download, so it lacks records of the account. */
  | 'downloading';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    options?: ErrorOptions,
  ) {
    super(`Backup operation failed with code "${code}"`, options);
    this.name = 'BackupError';
  }
}
