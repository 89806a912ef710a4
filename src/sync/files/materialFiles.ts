import { buildUpdate } from '../../domain/records/changes';
import type { Ports } from '../../ports';
import { RemoteError } from '../../ports/remote';
import { LocalFiles, type FileReference } from '../../storage/files';
import type { DataSession } from '../dataSession';
import {
  deleteRemoteChunks,
  downloadChunks,
  uploadChunks,
  type ChunkTransfer,
} from './chunkTransfer';
import { MaterialIndex } from './materialIndex';
import { TransferScheduler, type TransferTask } from './transferScheduler';
import { TransferTracker } from './transferTracker';

type FilePorts = Pick<Ports, 'blobStore' | 'clock' | 'crypto' | 'network' | 'remoteFiles'>;

export type FileState = 'stored' | 'awaitingUpload' | 'notDownloaded';

/** The material files of one unlocked account, on the device and on the server. */
export class MaterialFiles {
  private local: LocalFiles | undefined;
  private prefetchIds: readonly string[] = [];
  private readonly listeners = new Set<() => void>();
  private readonly index: MaterialIndex;
  private readonly tracker: TransferTracker;
  private readonly scheduler: TransferScheduler;

  constructor(
    private readonly ports: FilePorts,
    private readonly session: DataSession,
  ) {
    this.index = new MaterialIndex(session.records, (id) => void this.eraseFile(id));
    this.tracker = new TransferTracker(session.sync, () => this.notifyListeners());
    this.scheduler = new TransferScheduler(ports.clock, session.sync, () => this.listTasks());
    session.sync.addRestoreHandler(() => this.markAllForServer());
  }

  /** Encrypts and stores a file. It is uploaded once a material with the id `materialId` exists. */
  async writeFile(materialId: string, bytes: Uint8Array): Promise<void> {
    const local = await this.loadLocalFiles();
    await local.writeFile(materialId, bytes);
    await local.setMarker(materialId, 'upload');
    this.notifyListeners();
  }

  /** Removes a written file whose material could not be saved. */
  async discardFile(materialId: string): Promise<void> {
    const local = await this.loadLocalFiles();
    await local.clearMarker(materialId, 'upload');
    await local.deleteChunks(materialId);
  }

  /** Rejects with a `RemoteError`, a `MissingFileError` or a `CorruptFileError`. */
  async readFile(file: FileReference): Promise<Uint8Array> {
    await this.downloadFile(file);
    return (await this.loadLocalFiles()).readFile(file);
  }

  async downloadFile(file: FileReference): Promise<void> {
    if ((await this.loadLocalFiles()).hasAllChunks(file)) return;
    if (!this.ports.network.isOnline()) throw new RemoteError('unavailable');
    await this.transferFile(file, downloadChunks);
  }

  /** Sets the materials whose files are downloaded without being opened. */
  setPrefetchIds(materialIds: readonly string[]): void {
    this.prefetchIds = materialIds;
    void this.transferNow();
  }

  /** Performs the outstanding transfers. Never rejects: what fails is tried again later. */
  transferNow(): Promise<void> {
    return this.scheduler.requestPass();
  }

  /** `undefined` until the first subscription has listed the device's files. */
  getState(file: FileReference): FileState | undefined {
    if (!this.local) return undefined;
    if (!this.local.hasAllChunks(file)) return 'notDownloaded';
    return this.local.hasMarker(file.id, 'upload') ? 'awaitingUpload' : 'stored';
  }

  getProgress(fileId: string): number | null {
    return this.tracker.getProgress(fileId);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    // A failure leaves the states unknown here, and is reported when a file is read or written.
    if (this.listeners.size === 1) this.loadLocalFiles().catch(() => undefined);
    return () => this.listeners.delete(listener);
  };

  stop(): void {
    this.scheduler.stop();
    this.tracker.stop();
    this.index.stop();
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener());
  }

  private async loadLocalFiles(): Promise<LocalFiles> {
    if (this.local) return this.local;
    const local = await LocalFiles.open(this.ports, this.session.keys);
    this.local ??= local;
    this.notifyListeners();
    return this.local;
  }

  private async transferFile(
    file: FileReference,
    transferChunks: (transfer: ChunkTransfer) => Promise<void>,
  ): Promise<void> {
    const local = await this.loadLocalFiles();
    const remote = this.ports.remoteFiles.openFile(this.session.keys.uid, file.id);
    await this.tracker.runTransfer(file.id, (beforeChunk) =>
      transferChunks({ file, local, remote, beforeChunk }),
    );
  }

  private async eraseFile(fileId: string): Promise<void> {
    const local = await this.loadLocalFiles();
    await local.setMarker(fileId, 'erase');
    await this.tracker.cancelTransfer(fileId);
    await this.discardFile(fileId);
    await this.transferNow();
  }

  private async markAllForServer(): Promise<void> {
    const local = await this.loadLocalFiles();
    for (const fileId of local.listMarkedFileIds('erased')) await local.setMarker(fileId, 'erase');
    for (const material of (await this.index.getMaterials()).values()) {
      if (local.hasAllChunks(material)) await local.setMarker(material.id, 'upload');
    }
  }

  private async listTasks(): Promise<TransferTask[]> {
    const local = await this.loadLocalFiles();
    return [
      ...local.listMarkedFileIds('erase').map((id) => () => this.eraseRemoteFile(local, id)),
      ...local.listMarkedFileIds('upload').map((id) => () => this.uploadFile(local, id)),
      ...this.prefetchIds.map((id) => () => this.prefetchFile(id)),
    ];
  }

  private async eraseRemoteFile(local: LocalFiles, fileId: string): Promise<void> {
    await this.discardFile(fileId);
    await deleteRemoteChunks(this.ports.remoteFiles.openFile(this.session.keys.uid, fileId));
    await local.setMarker(fileId, 'erased');
    await local.clearMarker(fileId, 'erase');
  }

  private async uploadFile(local: LocalFiles, id: string): Promise<void> {
    const file = await this.index.findLiveMaterial(id);
    if (!file) return;
    await this.transferFile(file, uploadChunks);
    // The material may have been deleted during the upload.
    const material = await this.index.findLiveMaterial(id);
    if (!material) return;
    await this.session.records.saveChanges([
      buildUpdate('materials', material, { remoteFileId: id }),
    ]);
    await local.clearMarker(id, 'upload');
    this.notifyListeners();
  }

  private async prefetchFile(id: string): Promise<void> {
    const material = await this.index.findLiveMaterial(id);
    if (material?.remoteFileId) await this.downloadFile(material);
  }
}
