import { getClassId } from '../records';
import type { RecordChange } from '../records/changes';
import type { AnyRecord, BackupRecord } from './backupRecord';

type Revision = Pick<AnyRecord, 'updatedAt' | 'version' | 'restored'>;

function isUneditedCopy({ restored, version }: Revision): boolean {
  return restored?.version === version;
}

/** The `updatedAt` of a restored record is the time of the restore, not that of its content. */
function getEditTime(revision: Revision): string {
  return (isUneditedCopy(revision) && revision.restored?.updatedAt) || revision.updatedAt;
}

/** Whether `incoming` is a later revision of `stored`, so that replacing it loses no edit. */
function isFastForward(stored: Revision, incoming: Revision): boolean {
  if (isUneditedCopy(stored)) return getEditTime(incoming) > getEditTime(stored);
  return !isUneditedCopy(incoming) && incoming.restored?.updatedAt === stored.updatedAt;
}

/** Returns the change that restores `record`, or null if the `stored` record stays as it is. */
export function buildRestoreChange(
  { table, record }: BackupRecord,
  stored: Revision | undefined,
): RecordChange | null {
  if (stored && !isFastForward(stored, record)) return null;

  // `remoteFileId` describes the server of the account that wrote the backup.
  const { remoteFileId, deletedAt, ...content } = record;
  const restored = { updatedAt: getEditTime(record), version: (stored?.version ?? 0) + 1 };
  const fields: Record<string, unknown> = { ...content, restored };
  const reference = { table, id: record.id, classId: getClassId(record) };
  if (stored) return { ...reference, patch: { ...fields, deletedAt } };

  // Defaults lose to every edit, including one that this device has not downloaded yet.
  const defaults = table === 'materials' ? { ...fields, remoteFileId: null } : fields;
  return { ...reference, patch: { deletedAt }, defaults };
}
