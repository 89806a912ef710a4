import { utf8ToBytes } from '@noble/hashes/utils.js';

import { BackupError } from './backupError';

// A file is MAGIC, one byte with the format version, and frames. Each frame is preceded by its
// length as a big-endian 32-bit integer.
const MAGIC = utf8ToBytes('KLADDE\0');
const HEADER_BYTES = MAGIC.length + 1;
const LENGTH_BYTES = 4;

export const FORMAT_VERSION = 1;

export function joinFrames(frames: readonly Uint8Array[]): Uint8Array {
  const size = frames.reduce((sum, frame) => sum + LENGTH_BYTES + frame.length, HEADER_BYTES);
  const bytes = new Uint8Array(size);
  const view = new DataView(bytes.buffer);
  bytes.set([...MAGIC, FORMAT_VERSION]);
  let offset = HEADER_BYTES;
  for (const frame of frames) {
    view.setUint32(offset, frame.length);
    bytes.set(frame, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + frame.length;
  }
  return bytes;
}

/** Returns views into `bytes`. Throws a `BackupError` if `bytes` is no readable backup file. */
export function splitFrames(bytes: Uint8Array): Uint8Array[] {
  if (MAGIC.some((byte, index) => bytes[index] !== byte)) throw new BackupError('notBackup');
  const version = bytes[MAGIC.length] ?? 0;
  if (version !== FORMAT_VERSION) {
    throw new BackupError(version > FORMAT_VERSION ? 'newerFormat' : 'damaged');
  }

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const frames: Uint8Array[] = [];
  let offset = HEADER_BYTES;
  while (offset + LENGTH_BYTES <= bytes.length) {
    const start = offset + LENGTH_BYTES;
    offset = start + view.getUint32(offset);
    if (offset === start) throw new BackupError('damaged');
    frames.push(bytes.subarray(start, offset));
  }
  if (offset !== bytes.length || frames.length === 0) throw new BackupError('damaged');
  return frames;
}
