import { useFormat } from '../../hooks/useFormat';
import { useTranslation } from '../../i18n/useTranslation';
import { BackupError, MAX_BACKUP_BYTES } from '../../storage/backup';
import { UnavailableMaterialError } from '../../store/backup/createBackup';

/** Returns undefined while `error` is undefined. */
export function useBackupErrorMessage(
  error: unknown,
  operation: 'create' | 'read' | 'restore',
): string | undefined {
  const { t } = useTranslation('backup');
  const limit = useFormat().formatFileSize(MAX_BACKUP_BYTES);
  if (error === undefined) return undefined;
  if (error instanceof UnavailableMaterialError) {
    return t('errors.unavailableMaterial', { title: error.material.title });
  }
  if (!(error instanceof BackupError)) return t(`failures.${operation}`);
  const isOversizedLibrary = error.code === 'tooLarge' && operation === 'create';
  return t(isOversizedLibrary ? 'errors.tooManyFiles' : `errors.${error.code}`, { limit });
}
