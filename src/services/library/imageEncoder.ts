import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageEncoderPort, ImageEncoding } from '../../ports/libraryPorts';
import { limitImageSize } from './imageSize';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function encodeFile(
  source: File,
  { format, maxEdge, quality }: ImageEncoding,
): Promise<File> {
  const context = ImageManipulator.manipulate(source.uri);
  try {
    const original = await context.renderAsync();
    const resized = await context.resize(limitImageSize(original, maxEdge)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
    original.release();
    resized.release();
    return new File(uri);
  } finally {
    context.release();
  }
}

export const imageEncoder: ImageEncoderPort = {
  async encodeImage(bytes, encoding) {
    const source = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.${encoding.format}`);
    source.create({ intermediates: true });
    try {
      source.write(bytes);
      const result = await encodeFile(source, encoding);
      return await result.bytes().finally(() => result.delete());
    } finally {
      source.delete();
    }
  },
};
