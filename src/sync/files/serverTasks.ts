import { buildUpdate } from '../../domain/records/changes';
import type { RemoteFile } from '../../ports/libraryPorts';
import type { FileReference, LocalFiles } from '../../storage/files';
import type { RecordRepository } from '../../storage/recordRepository';
import { deleteRemoteChunks } from './chunkTransfer';
import type { MaterialIndex } from './materialIndex';
import type { TransferTask } from './transferScheduler';

export interface TaskContext {
  local: LocalFiles;
  index: MaterialIndex;
  records: RecordRepository;
  openRemoteFile: (fileId: string) => RemoteFile;
  uploadFile: (file: FileReference) => Promise<void>;
  downloadFile: (file: FileReference) => Promise<void>;
  onChange: () => void;
}

async function completeErasure(
  { local, index, openRemoteFile }: TaskContext,
  id: string,
): Promise<void> {
  // A restored backup brings an erased material back under its old id.
  const isStillErased = !(await index.getMaterials()).has(id) && local.hasMarker(id, 'erase');
  if (isStillErased) {
    await local.deleteFile(id);
    await deleteRemoteChunks(openRemoteFile(id));
    await local.setMarker(id, 'erased');
  }
  await local.clearMarker(id, 'erase');
}

async function completeUpload(context: TaskContext, id: string): Promise<void> {
  const file = await context.index.findLiveMaterial(id);
  if (!file) return;
  await context.uploadFile(file);
  // The material may have been deleted during the upload.
  const material = await context.index.findLiveMaterial(id);
  if (!material) return;
  await context.records.saveChanges([buildUpdate('materials', material, { remoteFileId: id })]);
  await context.local.clearMarker(id, 'upload');
  context.onChange();
}

async function prefetchFile({ index, downloadFile }: TaskContext, id: string): Promise<void> {
  const material = await index.findLiveMaterial(id);
  if (material?.remoteFileId) await downloadFile(material);
}

/** Lists the erasures, uploads and downloads that may be outstanding, in that order. */
export function listServerTasks(
  context: TaskContext,
  prefetchIds: readonly string[],
): TransferTask[] {
  const { local } = context;
  return [
    ...local.listMarkedFileIds('erase').map((id) => () => completeErasure(context, id)),
    ...local.listMarkedFileIds('upload').map((id) => () => completeUpload(context, id)),
    ...prefetchIds.map((id) => () => prefetchFile(context, id)),
  ];
}

/** Repeats every upload and erasure, as a restored server may have lost any of them. */
export async function markAllForServer({ local, index, onChange }: TaskContext): Promise<void> {
  for (const fileId of local.listMarkedFileIds('erased')) await local.setMarker(fileId, 'erase');
  for (const material of (await index.getMaterials()).values()) {
    if (local.hasAllChunks(material)) await local.setMarker(material.id, 'upload');
  }
  onChange();
}
