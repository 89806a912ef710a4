export { BackupError } from './backupError';
export { openBackupReader, type BackupReader } from './backupReader';
export { BackupWriter } from './backupWriter';
export { splitFrames } from './container';
export { assertBackupSize, MAX_BACKUP_BYTES } from './sizeLimit';
