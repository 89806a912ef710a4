import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FilePickerPort, SharePort } from '../../ports/device';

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

export const share: SharePort = {
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, SHARE_DIRECTORY, name.replace(/[\\/:*?"<>|#%[\]]/g, '-'));
    file.create({ intermediates: true, overwrite: true });
    try {
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    } finally {
      setTimeout(() => deleteIfPresent(file), SHARED_FILE_LIFETIME_MS);
    }
  },

  async removeTemporaryFiles() {
    PLAINTEXT_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
  },
};
