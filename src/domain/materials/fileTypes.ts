import type { MaterialType } from '../records/material';

interface FileIdentity {
  name: string;
  mimeType: string;
}

// Browsers report no MIME type for formats that the system does not know, so extensions count too.
const PHOTO_FORMATS = ['jpg', 'jpeg', 'png', 'webp', 'heic', 'heif', 'avif'];
const WORKSHEET_EXTENSIONS = ['doc', 'docx', 'odt', 'pages', 'rtf'];

export function splitFileName(name: string): { stem: string; extension: string | null } {
  const [, stem = name, extension] = /^(.+)\.([a-z\d]{1,10})$/i.exec(name) ?? [];
  return { stem, extension: extension?.toLowerCase() ?? null };
}

/** Whether the file is in a format that cameras write, and so may hold a location. */
export function isPhoto({ name, mimeType }: FileIdentity): boolean {
  const { extension } = splitFileName(name);
  return PHOTO_FORMATS.some((format) => extension === format || mimeType === `image/${format}`);
}

export function getMaterialType({ name, mimeType }: FileIdentity): MaterialType {
  const { extension } = splitFileName(name);
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType === 'application/pdf' || extension === 'pdf') return 'pdf';
  return WORKSHEET_EXTENSIONS.includes(extension ?? '') ? 'worksheet' : 'other';
}
