import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePickerPort, OutputFile, SharePort } from '../../ports/device';

const SHARE_DIRECTORY = 'Share';

/** The cache directories in which this module and the Expo modules leave plaintext copies. */
const PLAINTEXT_DIRECTORIES = [
  SHARE_DIRECTORY,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
];

/** `shareAsync` can resolve before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = 60_000;

const READ_BLOCK_BYTES = 4 * 1024 * 1024;

let sharedFileCount = 0;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On Android, `file.bytes()` loads the file onto the Java heap, which a large backup exceeds. */
async function readInBlocks(file: File): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < bytes.length; offset += READ_BLOCK_BYTES) {
      bytes.set(handle.readBytes(READ_BLOCK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export const filePicker: FilePickerPort = {
  async pickFiles({ multiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map((asset) => {
      const file = new File(asset.uri);
      return {
        name: asset.name,
        mimeType: asset.mimeType ?? 'application/octet-stream',
        sizeBytes: file.size,
        readBytes: () => readInBlocks(file),
      };
    });
  },
};

/** Writes a plaintext copy of `output` for another app, and deletes it afterwards. */
export async function withTemporaryFile(
  output: OutputFile,
  consumeFile: (file: File) => Promise<unknown>,
): Promise<void> {
  // A directory per copy keeps the delayed deletion away from a later copy with the same name.
  sharedFileCount += 1;
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY, String(sharedFileCount));
  const file = new File(directory, output.name.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  try {
    file.write(output.bytes);
    await consumeFile(file);
  } finally {
    setTimeout(() => deleteIfPresent(directory), SHARED_FILE_LIFETIME_MS);
  }
}

export const share: SharePort = {
  shareFile: (output) =>
    withTemporaryFile(output, ({ uri }) => shareAsync(uri, { mimeType: output.mimeType })),

  async removeTemporaryFiles() {
    PLAINTEXT_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },
};
