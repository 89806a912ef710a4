import { Directory, File, Paths } from 'expo-file-system';

import type { BlobStorePort } from '../../ports/libraryPorts';

const PARTIAL_SUFFIX = '.partial';

function getDirectory(uid: string): Directory {
  return new Directory(Paths.document, 'materials', uid);
}

export function createBlobStore(): BlobStorePort {
  return {
    async listBlobs(uid) {
      const directory = getDirectory(uid);
      const names = directory.exists ? directory.list().map((entry) => entry.name) : [];
      return names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
    },

    readBlob: (uid, name) => new File(getDirectory(uid), name).bytes(),

    async writeBlob(uid, name, bytes) {
      // A write that is interrupted must not leave a truncated file under `name`.
      const partialFile = new File(getDirectory(uid), name + PARTIAL_SUFFIX);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(bytes);
      await partialFile.move(new File(getDirectory(uid), name), { overwrite: true });
    },

    async deleteBlob(uid, name) {
      const file = new File(getDirectory(uid), name);
      if (file.exists) file.delete();
    },

    async deleteAllBlobs(uid) {
      const directory = getDirectory(uid);
      if (directory.exists) directory.delete();
    },
  };
}
