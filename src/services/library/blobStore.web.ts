import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { BlobStorePort } from '../../ports/libraryPorts';

type BlobKey = [uid: string, name: string];

export function createBlobStore(): BlobStorePort {
  const store = createStore('kladde-files', 'blobs');
  const listKeys = async (uid: string): Promise<BlobKey[]> =>
    (await keys<BlobKey>(store)).filter(([ownerId]) => ownerId === uid);

  return {
    listBlobs: async (uid) => (await listKeys(uid)).map(([, name]) => name),
    async readBlob(uid, name) {
      const bytes = await get<Uint8Array>([uid, name], store);
      if (!bytes) throw new Error(`No blob is stored under the name "${name}"`);
      return bytes;
    },
    writeBlob: (uid, name, bytes) => set([uid, name], bytes, store),
    deleteBlob: (uid, name) => del([uid, name], store),
    deleteAllBlobs: async (uid) => delMany(await listKeys(uid), store),
  };
}
