import { base64 } from '@scure/base';

import { isPhoto, splitFileName, type MaterialFile } from '../../domain/materials';
import { MAX_MATERIAL_BYTES } from '../../domain/records/material';
import type { PickedFile } from '../../ports/device';
import type { ImageEncoderPort, ImageEncoding } from '../../ports/libraryPorts';

export type FileRejection = 'tooLarge' | 'empty' | 'unreadable' | 'unreadableImage';

export class RejectedFileError extends Error {
  constructor(
    readonly reason: FileRejection,
    options?: ErrorOptions,
  ) {
    super(`The picked file was rejected as "${reason}"`, options);
    this.name = 'RejectedFileError';
  }
}

/** About 200 dpi on an A4 page, which keeps a photographed worksheet printable. */
const PHOTO_ENCODING = { maxEdge: 2400, quality: 0.8 };
const THUMBNAIL_ENCODING: ImageEncoding = { format: 'jpeg', maxEdge: 112, quality: 0.6 };

async function downscalePhoto(
  encoder: ImageEncoderPort,
  file: MaterialFile,
): Promise<MaterialFile> {
  const format = file.mimeType === 'image/png' ? 'png' : 'jpeg';
  const bytes = await encoder.encodeImage(file.bytes, { ...PHOTO_ENCODING, format });
  return {
    name: `${splitFileName(file.name).stem}.${format === 'png' ? 'png' : 'jpg'}`,
    mimeType: `image/${format}`,
    bytes,
    thumbnail: base64.encode(await encoder.encodeImage(bytes, THUMBNAIL_ENCODING)),
  };
}

function rejectAs(reason: FileRejection): (cause: unknown) => never {
  return (cause) => {
    throw new RejectedFileError(reason, { cause });
  };
}

/**
 * Reads a file as it will be stored, or rejects with a `RejectedFileError`. A photo that cannot be
 * decoded is rejected, as storing it unchanged would keep its location.
 */
export async function readPickedFile(
  encoder: ImageEncoderPort,
  pickedFile: PickedFile,
): Promise<MaterialFile> {
  const { name, mimeType, sizeBytes } = pickedFile;
  if (sizeBytes > MAX_MATERIAL_BYTES) throw new RejectedFileError('tooLarge');
  const bytes = await pickedFile.readBytes().catch(rejectAs('unreadable'));
  if (bytes.length === 0) throw new RejectedFileError('empty');
  const file = { name, mimeType, bytes };
  return isPhoto(file) ? downscalePhoto(encoder, file).catch(rejectAs('unreadableImage')) : file;
}
