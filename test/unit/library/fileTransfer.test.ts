import { createHash, randomBytes } from 'node:crypto';

import { CHUNK_BYTES, CorruptFileError } from '../../../src/storage/files';
import { MissingFileError } from '../../../src/sync/files';
import {
  failChunksFrom,
  openFileDevicePair,
  recordRequests,
  toMaterialReference,
} from '../../support/fileDevice';
import { UID } from '../../support/syncDevice';

/** Four chunks, of which the last is short. */
const CONTENT = new Uint8Array(randomBytes(3 * CHUNK_BYTES + 100));

const hashBytes = (bytes) => createHash('sha256').update(bytes).digest('hex');
const filterRequests = (requests, method) =>
  requests.filter((request) => request.startsWith(method));

let remote, remoteFiles, phone, pc, file;

beforeEach(async () => {
  ({ remote, remoteFiles, phone, pc } = await openFileDevicePair());
  file = await phone.addFile(CONTENT);
});

async function syncBothDevices() {
  await phone.syncWithFiles();
  await pc.syncWithFiles();
}

async function expectContentOn(device) {
  expect(hashBytes(await device.files.readFile(file))).toBe(hashBytes(CONTENT));
}

describe('storage', () => {
  test('a file is readable offline after a restart', async () => {
    phone.ports.network.setOnline(false);
    await phone.restartApp();
    await expectContentOn(phone);
  });

  test('neither the device nor the server holds plaintext', async () => {
    const { id } = await phone.addFile(new TextEncoder().encode('Elif Özdemir'));
    await phone.syncWithFiles();
    const blobs = [
      ...phone.ports.blobStore.getBlobs(UID).values(),
      remoteFiles.getChunks(id).get(0),
    ];
    expect(Buffer.concat(blobs).includes('Özdemir')).toBe(false);
  });
});

describe('upload', () => {
  test('remoteFileId is set only after the last chunk', async () => {
    failChunksFrom(remoteFiles, 3);
    await phone.syncWithFiles();
    expect((await phone.getMaterial(file)).remoteFileId).toBeNull();

    recordRequests(remoteFiles);
    await phone.syncWithFiles();
    expect((await phone.getMaterial(file)).remoteFileId).toBe(file.id);
  });

  test('resumes after a restart without repeating chunks', async () => {
    failChunksFrom(remoteFiles, 2);
    await phone.syncWithFiles();
    await phone.restartApp();
    const requests = recordRequests(remoteFiles);
    await syncBothDevices();

    expect(filterRequests(requests, 'createChunk')).toEqual(['createChunk 2', 'createChunk 3']);
    await expectContentOn(pc);
  });

  test('fills a gap among the uploaded chunks', async () => {
    failChunksFrom(remoteFiles, 3);
    await phone.syncWithFiles();
    remoteFiles.getChunks(file.id).delete(0);
    recordRequests(remoteFiles);
    await syncBothDevices();
    await expectContentOn(pc);
  });

  test('a file counts as pending until its last chunk is uploaded', async () => {
    failChunksFrom(remoteFiles, 3);
    await phone.syncWithFiles();
    expect(await phone.files.countPendingUploads()).toBe(1);

    recordRequests(remoteFiles);
    await phone.syncWithFiles();
    expect(await phone.files.countPendingUploads()).toBe(0);
  });

  test('reports its progress', async () => {
    const fractions = new Set();
    phone.files.subscribe(() => fractions.add(phone.files.getProgress(file.id)));
    await phone.syncWithFiles();
    expect(fractions).toEqual(new Set([0, 0.25, 0.5, 0.75, null]));
  });

  test('a grade syncs while a chunk request hangs', async () => {
    await new Promise((resolve) => {
      remoteFiles.beforeRequest = () => new Promise(() => resolve());
      phone.sync();
    });
    await phone.saveGrade({ value: 2 });
    await phone.sync();
    expect(phone.getStatus().pendingCount).toBe(0);
  });

  test('an idle sync makes no file request', async () => {
    await phone.syncWithFiles();
    const requests = recordRequests(remoteFiles);
    phone.files.setPrefetchIds([file.id]);
    await phone.syncWithFiles();
    expect(requests).toEqual([]);
  });
});

describe('download', () => {
  test('a file is downloaded only on request', async () => {
    await syncBothDevices();
    expect(pc.files.getState(file)).toBe('notDownloaded');
  });

  test('a prefetched file is readable offline', async () => {
    pc.files.setPrefetchIds([file.id]);
    await syncBothDevices();
    pc.ports.network.setOnline(false);
    await expectContentOn(pc);
  });

  test('resumes after a restart without repeating chunks', async () => {
    await syncBothDevices();
    failChunksFrom(remoteFiles, 2);
    await expect(pc.files.readFile(file)).rejects.toMatchObject({ code: 'unavailable' });
    await pc.restartApp();
    const requests = recordRequests(remoteFiles);

    await expectContentOn(pc);
    expect(requests).toEqual(['getChunk 2', 'getChunk 3']);
  });

  test('a file that was never uploaded is reported as missing', async () => {
    await expect(pc.files.readFile(file)).rejects.toThrow(MissingFileError);
  });

  test('a chunk at another index fails authentication', async () => {
    await syncBothDevices();
    const chunks = remoteFiles.getChunks(file.id);
    chunks.set(1, chunks.get(0));
    await expect(pc.files.readFile(file)).rejects.toThrow(CorruptFileError);
  });

  test('a chunk of another file fails authentication', async () => {
    const otherFile = await phone.addFile(CONTENT);
    await syncBothDevices();
    remoteFiles.getChunks(file.id).set(0, remoteFiles.getChunks(otherFile.id).get(0));
    await expect(pc.files.readFile(file)).rejects.toThrow(CorruptFileError);
  });
});

describe('deletion and restore', () => {
  test('a soft delete keeps the file', async () => {
    await phone.syncWithFiles();
    await phone.deleteRecord(toMaterialReference(file));
    await syncBothDevices();
    await expectContentOn(pc);
  });

  test('erasing removes the file from the server and from the other device', async () => {
    await syncBothDevices();
    await pc.eraseRecord(toMaterialReference(file));
    await pc.syncWithFiles();
    await phone.syncWithFiles();

    expect(remoteFiles.getChunks(file.id).size).toBe(0);
    expect(await phone.ports.blobStore.listBlobs(UID)).toEqual([`${file.id}.erased`]);
  });

  test('an erasure is completed after a crash that follows the write of the record', async () => {
    await phone.syncWithFiles();
    await phone.files.markForErasure(file.id);
    phone.files.stop();
    await phone.eraseRecord(toMaterialReference(file));
    await phone.restartApp();
    await phone.syncWithFiles();

    expect(remoteFiles.getChunks(file.id).size).toBe(0);
  });

  test('a pending erasure skips a material that a backup has restored', async () => {
    await syncBothDevices();
    await pc.eraseRecord(toMaterialReference(file));
    failChunksFrom(remoteFiles, 0);
    await pc.syncWithFiles();
    recordRequests(remoteFiles);
    await phone.syncWithFiles();
    await phone.addFile(CONTENT, file.id);
    await syncBothDevices();
    await expectContentOn(pc);
  });

  test('a restored server gets the file again', async () => {
    const backup = remote.createBackup(UID);
    await phone.syncWithFiles();
    remote.restoreBackup(UID, backup);
    remoteFiles.getChunks(file.id).clear();
    await syncBothDevices();
    await expectContentOn(pc);
  });

  test('an erasure is repeated on a restored server', async () => {
    await phone.syncWithFiles();
    const backup = remote.createBackup(UID);
    const firstChunk = remoteFiles.getChunks(file.id).get(0);
    await phone.eraseRecord(toMaterialReference(file));
    await phone.syncWithFiles();
    remote.restoreBackup(UID, backup);
    remoteFiles.getChunks(file.id).set(0, firstChunk);
    await phone.syncWithFiles();

    expect(remoteFiles.getChunks(file.id).size).toBe(0);
  });
});
