import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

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

/** On Android, `shareAsync` can resolve before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = Platform.OS === 'android' ? 60_000 : 0;

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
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
        readBytes: () => file.bytes(),
      };
    });
  },
};

/** Writes a plaintext copy of `output` for another app, and deletes it afterwards. */
export async function withTemporaryFile(
  output: OutputFile,
  handOver: (file: File) => Promise<unknown>,
): Promise<void> {
  const file = new File(
    Paths.cache,
    SHARE_DIRECTORY,
    output.name.replace(/[\\/:*?"<>|#%[\]]/g, '-'),
  );
  file.create({ intermediates: true, overwrite: true });
  try {
    file.write(output.bytes);
    await handOver(file);
  } finally {
    setTimeout(() => deleteIfPresent(file), SHARED_FILE_LIFETIME_MS);
  }
}

export const share: SharePort = {
  shareFile: (output) =>
    withTemporaryFile(output, ({ uri }) => shareAsync(uri, { mimeType: output.mimeType })),

  async removeTemporaryFiles() {
    PLAINTEXT_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },
};
