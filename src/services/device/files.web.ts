import { getDocumentAsync } from 'expo-document-picker';

import type { FilePickerPort, SharePort } from '../../ports/device';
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

export const share: SharePort = {
  async shareFile({ name, mimeType, bytes }) {
    const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type: mimeType }));
    objectUrls.add(url);
    setTimeout(() => revokeObjectUrl(url), OBJECT_URL_LIFETIME_MS);

    const link = document.createElement('a');
    link.href = url;
    link.download = name;
    link.click();
  },

  async removeTemporaryFiles() {
    objectUrls.forEach(revokeObjectUrl);
  },
};
