import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerPort, OutputFile, SharePort } from '../../ports/device';
import { toPickedFile } from './browserFile';

/** A browser gives no signal when a download has read its blob. */
const OBJECT_URL_LIFETIME_MS = 60_000;

const objectUrls = new Set<string>();

function revokeObjectUrl(url: string): void {
  URL.revokeObjectURL(url);
  objectUrls.delete(url);
}

export const filePicker: FilePickerPort = {
  async pickFiles({ multiple = false } = {}) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    return (assets ?? []).flatMap(({ file }) => (file ? [toPickedFile(file)] : []));
  },
};

/** Returns a blob URL that is revoked after a minute, or when the app locks. */
export function createTemporaryUrl({ mimeType, bytes }: OutputFile): string {
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
  objectUrls.add(url);
  setTimeout(() => revokeObjectUrl(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

export const share: SharePort = {
  async shareFile(file) {
    const link = document.createElement('a');
    link.href = createTemporaryUrl(file);
    link.download = file.name;
    link.click();
  },

  async removeTemporaryFiles() {
    objectUrls.forEach(revokeObjectUrl);
  },
};
