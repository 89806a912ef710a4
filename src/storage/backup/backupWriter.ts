import type { BackupRecord } from '../../domain/backup/backupRecord';
import type { Cipher, CryptoPort } from '../../ports/crypto';
import { encodeJson } from '../json';
import { createSecretCode } from '../keys';
import { joinFrames } from './container';
import { buildAssociatedData, createBackupCipher, type FrameKind, type Manifest } from './frames';
import { assertBackupSize } from './sizeLimit';

/** Builds one backup file under a fresh random `code`. */
export class BackupWriter {
  private readonly frames: Uint8Array[] = [];
  private readonly recordFrameIndexes: number[] = [];
  private readonly fileFrameIndexes: Record<string, number> = {};

  private constructor(
    readonly code: string,
    private readonly cipher: Cipher,
  ) {}

  static async create(crypto: CryptoPort): Promise<BackupWriter> {
    const code = createSecretCode(crypto);
    const writer = new BackupWriter(code, await createBackupCipher(crypto, code));
    await writer.addFrame('check', encodeJson(null));
    return writer;
  }

  /** Adds a group of records, which a restore stores in one transaction. */
  async addRecords(entries: readonly BackupRecord[]): Promise<void> {
    this.recordFrameIndexes.push(await this.addFrame('records', encodeJson(entries)));
  }

  async addFile(materialId: string, bytes: Uint8Array): Promise<void> {
    this.fileFrameIndexes[materialId] = await this.addFrame('file', bytes);
  }

  async finishFile(details: Pick<Manifest, 'scope' | 'createdAt'>): Promise<Uint8Array> {
    const { recordFrameIndexes, fileFrameIndexes } = this;
    const manifest: Manifest = { ...details, recordFrameIndexes, fileFrameIndexes };
    await this.addFrame('manifest', encodeJson(manifest));
    const bytes = joinFrames(this.frames);
    assertBackupSize(bytes.length);
    return bytes;
  }

  private async addFrame(kind: FrameKind, plaintext: Uint8Array): Promise<number> {
    const frameIndex = this.frames.length;
    this.frames.push(await this.cipher.encrypt(plaintext, buildAssociatedData(kind, frameIndex)));
    return frameIndex;
  }
}
