import type { FirebaseApp } from 'firebase/app';

import type { LibraryPorts } from '../../ports/libraryPorts';
import { createBlobStore } from './blobStore';
import { camera } from './camera';
import { fileDrop } from './fileDrop';
import { imageEncoder } from './imageEncoder';
import { createRemoteFiles } from './remoteFiles';
import { viewer } from './viewer';

export function createLibraryPorts(app: FirebaseApp): LibraryPorts {
  return {
    blobStore: createBlobStore(),
    remoteFiles: createRemoteFiles(app),
    camera,
    imageEncoder,
    fileDrop,
    viewer,
  };
}
