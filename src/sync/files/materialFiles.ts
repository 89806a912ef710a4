import type { Ports } from '../../ports';
import type { RemoteFile } from '../../ports/libraryPorts';
import { RemoteError } from '../../ports/remote';
import { LocalFiles, type FileReference } from '../../storage/files';
import type { DataSession } from '../dataSession';
import { downloadChunks, uploadChunks, type ChunkTransfer } from './chunkTransfer';
import { MaterialIndex } from './materialIndex';
import { listServerTasks, markAllForServer, type TaskContext } from './serverTasks';
import { TransferScheduler } from './transferScheduler';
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
    this.index = new MaterialIndex(session.records, {
      onWrite: () => this.notifyListeners(),
      onErase: (id) => void this.eraseFile(id),
    });
    this.tracker = new TransferTracker(session.sync, () => this.notifyListeners());
    this.scheduler = new TransferScheduler(ports.clock, session.sync, async () =>
      listServerTasks(await this.createTaskContext(), this.prefetchIds),
    );
    session.sync.addRestoreHandler(async () => markAllForServer(await this.createTaskContext()));
  }

  /** Encrypts and stores a file. It is uploaded once a material with the id `materialId` exists. */
  async writeFile(materialId: string, bytes: Uint8Array): Promise<void> {
    const local = await this.loadLocalFiles();
    // A restored backup brings an erased material back under its old id.
    await local.clearMarker(materialId, 'erase');
    await local.writeFile(materialId, bytes);
    await local.setMarker(materialId, 'upload');
    this.notifyListeners();
  }

  /** Call before erasing the material, so that a crash right after that leaves no chunks behind. */
  async markForErasure(materialId: string): Promise<void> {
    await (await this.loadLocalFiles()).setMarker(materialId, 'erase');
  }

  /** Removes a written file whose material could not be saved. */
  async discardFile(materialId: string): Promise<void> {
    await (await this.loadLocalFiles()).deleteFile(materialId);
    this.notifyListeners();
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

  /** `undefined` until the first asynchronous call has listed the device's files. */
  getState(file: FileReference): FileState | undefined {
    if (!this.local) return undefined;
    if (!this.local.hasAllChunks(file)) return 'notDownloaded';
    return this.local.hasMarker(file.id, 'upload') ? 'awaitingUpload' : 'stored';
  }

  /** The number of files of live materials that exist only on this device. */
  async countPendingUploads(): Promise<number> {
    const ids = (await this.loadLocalFiles()).listMarkedFileIds('upload');
    if (ids.length === 0) return 0;
    const materials = await this.index.getMaterials();
    return ids.filter((id) => materials.get(id)?.deletedAt === null).length;
  }

  getProgress(fileId: string): number | null {
    return this.tracker.getProgress(fileId);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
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
    const remote = this.openRemoteFile(file.id);
    await this.tracker.runTransfer(file.id, (beforeChunk) =>
      transferChunks({ file, local, remote, beforeChunk }),
    );
  }

  private async eraseFile(fileId: string): Promise<void> {
    await this.markForErasure(fileId);
    await this.tracker.cancelTransfer(fileId);
    await this.discardFile(fileId);
    await this.transferNow();
  }

  private async createTaskContext(): Promise<TaskContext> {
    return {
      local: await this.loadLocalFiles(),
      index: this.index,
      records: this.session.records,
      openRemoteFile: (fileId) => this.openRemoteFile(fileId),
      uploadFile: (file) => this.transferFile(file, uploadChunks),
      downloadFile: (file) => this.downloadFile(file),
      onChange: () => this.notifyListeners(),
    };
  }

  private openRemoteFile(fileId: string): RemoteFile {
    return this.ports.remoteFiles.openFile(this.session.keys.uid, fileId);
  }
}
