import { PermissionDeniedError } from '../../src/ports/libraryPorts';
import { RemoteError } from '../../src/ports/remote';

function createMemoryBlobStore() {
  const blobsByUid = new Map();
  const getBlobs = (uid) => blobsByUid.get(uid) ?? blobsByUid.set(uid, new Map()).get(uid);
  return {
    getBlobs,
    listBlobs: async (uid) => [...getBlobs(uid).keys()],
    async readBlob(uid, name) {
      if (!getBlobs(uid).has(name)) throw new Error(`No blob is named "${name}"`);
      return getBlobs(uid).get(name);
    },
    writeBlob: async (uid, name, bytes) => void getBlobs(uid).set(name, bytes),
    deleteBlob: async (uid, name) => void getBlobs(uid).delete(name),
    deleteAllBlobs: async (uid) => void blobsByUid.delete(uid),
  };
}

/** Keeps chunks by file id and, like the security rules, refuses to overwrite one. */
export function createMemoryRemoteFiles() {
  const chunksByFileId = new Map();
  const getChunks = (fileId) =>
    chunksByFileId.get(fileId) ?? chunksByFileId.set(fileId, new Map()).get(fileId);
  const remoteFiles = {
    getChunks,
    /** Awaited before each request. Replace it to observe, delay or fail requests. */
    beforeRequest: async (_method: string, _index?: number): Promise<unknown> => undefined,
    openFile: (_uid, fileId) => ({
      async countChunks() {
        await remoteFiles.beforeRequest('countChunks');
        return getChunks(fileId).size;
      },
      async getChunk(index) {
        await remoteFiles.beforeRequest('getChunk', index);
        return getChunks(fileId).get(index) ?? null;
      },
      async createChunk(index, data) {
        await remoteFiles.beforeRequest('createChunk', index);
        if (getChunks(fileId).has(index)) throw new RemoteError('refused');
        getChunks(fileId).set(index, data);
      },
      async deleteChunk(index) {
        await remoteFiles.beforeRequest('deleteChunk', index);
        getChunks(fileId).delete(index);
      },
    }),
  };
  return remoteFiles;
}

/** The library ports of one device. Devices that are given the same `remoteFiles` share files. */
export function createTestLibraryPorts(remoteFiles = createMemoryRemoteFiles()) {
  const camera = {
    isDenied: false,
    queuedPhotos: [],
    async takePhoto() {
      if (camera.isDenied) throw new PermissionDeniedError('camera');
      return camera.queuedPhotos.splice(0);
    },
    pickPhotos: async () => camera.queuedPhotos.splice(0),
  };
  const viewer = {
    openedFiles: [],
    openedUrls: [],
    openFile: async (file) => void viewer.openedFiles.push(file),
    openUrl: async (url) => void viewer.openedUrls.push(url),
    openSettings: async () => {},
  };
  return {
    blobStore: createMemoryBlobStore(),
    remoteFiles,
    camera,
    viewer,
    imageEncoder: { encodeImage: async (bytes, { maxEdge }) => bytes.slice(0, maxEdge) },
    fileDrop: { subscribe: () => () => {} },
  };
}
