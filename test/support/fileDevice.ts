import { buildFileFields } from '../../src/domain/materials';
import { buildInsert } from '../../src/domain/records/changes';
import { RemoteError } from '../../src/ports/remote';
import { MaterialFiles } from '../../src/sync/files';
import { createMemoryRemoteFiles, createTestLibraryPorts } from './libraryPorts';
import { createMemoryRemote } from './memoryRemote';
import { createId } from './records';
import { openDevice } from './syncDevice';

export const toMaterialReference = ({ id }) => ({ table: 'materials', classId: null, id });

async function openFileDevice(remote, remoteFiles) {
  const device = await openDevice(remote);
  const ports = { ...device.ports, ...createTestLibraryPorts(remoteFiles) };
  const fileDevice = Object.assign(device, {
    ports,
    files: new MaterialFiles(ports, device.session),
    async restartApp() {
      fileDevice.files.stop();
      await device.restart();
      fileDevice.files = new MaterialFiles(ports, device.session);
    },
    async addFile(bytes, id = createId()) {
      const fields = buildFileFields(id, { name: 'Exam.pdf', mimeType: 'application/pdf', bytes });
      await fileDevice.files.writeFile(id, bytes);
      await device.saveChanges(buildInsert('materials', id, fields));
      return { id, sizeBytes: bytes.length };
    },
    getMaterial: (file) => device.getRecord(toMaterialReference(file)),
    /** Syncs the records, transfers the files and uploads the resulting `remoteFileId`s. */
    async syncWithFiles() {
      await device.sync();
      await fileDevice.files.transferNow();
      await device.sync();
      await fileDevice.files.transferNow();
    },
  });
  return fileDevice;
}

/** Two devices of one teacher, with the real file storage and transfer code. */
export async function openFileDevicePair() {
  const remote = createMemoryRemote();
  const remoteFiles = createMemoryRemoteFiles();
  const phone = await openFileDevice(remote, remoteFiles);
  const pc = await openFileDevice(remote, remoteFiles);
  return { remote, remoteFiles, phone, pc };
}

/** Fails the requests for chunks from `firstIndex` on, as a broken connection does. */
export function failChunksFrom(remoteFiles, firstIndex) {
  remoteFiles.beforeRequest = async (_method, index) => {
    if (index >= firstIndex) throw new RemoteError('unavailable');
  };
}

/** Lets all further requests succeed, and returns the list that they are appended to. */
export function recordRequests(remoteFiles) {
  const requests = [];
  remoteFiles.beforeRequest = async (...request) => requests.push(request.join(' '));
  return requests;
}
