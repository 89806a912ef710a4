import type { ImageEncoderPort } from '../../ports/libraryPorts';
import { limitImageSize } from './imageSize';

// expo-image-manipulator resamples in JavaScript on the web, which blocks the page on a large photo.
export const imageEncoder: ImageEncoderPort = {
  async encodeImage(bytes, { format, maxEdge, quality }) {
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]));
    const { width, height } = limitImageSize(bitmap, maxEdge);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');

    if (format === 'jpeg') {
      // JPEG has no alpha channel, and transparent pixels would turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
    }
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
