import type { FileDropPort } from '../../ports/libraryPorts';

/** React Native reports no drops from other apps. */
export const fileDrop: FileDropPort = { subscribe: () => () => undefined };
