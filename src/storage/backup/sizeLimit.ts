import { BackupError } from './backupError';

/** A backup file is built and read in memory. */
export const MAX_BACKUP_BYTES = 500 * 1024 * 1024;

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
}
