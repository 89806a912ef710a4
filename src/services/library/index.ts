import type { FirebaseApp } from 'firebase/app';

import type { LibraryPorts } from '../../ports/libraryPorts';

export function createLibraryPorts(_app: FirebaseApp): LibraryPorts {
  return {};
}
