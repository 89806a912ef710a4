import { MAX_MATERIAL_BYTES } from '../../../src/domain/records/material';
import { readPickedFile } from '../../../src/storage/files';
import { createPickedFile } from '../../support/devicePorts';

const ENCODED_BYTES = Uint8Array.of(1, 2, 3);
const encoder = { encodeImage: async () => ENCODED_BYTES };
const rejectCall = () => Promise.reject(new Error('Failed'));

test('a file over 25 MB is rejected before it is read', async () => {
  const file = {
    ...createPickedFile('Film.mp4', 'x'),
    sizeBytes: MAX_MATERIAL_BYTES + 1,
    readBytes: jest.fn(),
  };
  await expect(readPickedFile(encoder, file)).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('a file of exactly 25 MB is accepted', async () => {
  const { bytes } = await readPickedFile(
    encoder,
    createPickedFile('Film.mp4', Buffer.alloc(MAX_MATERIAL_BYTES)),
  );
  expect(bytes.length).toBe(MAX_MATERIAL_BYTES);
});

test('an empty file is rejected', async () => {
  await expect(readPickedFile(encoder, createPickedFile('Exam.pdf', ''))).rejects.toMatchObject({
    reason: 'empty',
  });
});

test('a file that cannot be read is rejected', async () => {
  const file = { ...createPickedFile('Directory', 'x'), readBytes: rejectCall };
  await expect(readPickedFile(encoder, file)).rejects.toMatchObject({ reason: 'unreadable' });
});

test.each([
  ['Board.jpeg', 'image/jpeg', 'Board.jpg'],
  ['Board.HEIC', 'application/octet-stream', 'Board.jpg'],
  ['Diagram.png', 'image/png', 'Diagram.png'],
])('the photo %s of type %s is encoded anew as %s', async (name, mimeType, expectedName) => {
  const file = await readPickedFile(encoder, createPickedFile(name, 'original', mimeType));
  expect(file).toMatchObject({ name: expectedName, bytes: ENCODED_BYTES, thumbnail: 'AQID' });
});

test('a photo that cannot be decoded is rejected instead of stored with its metadata', async () => {
  const file = createPickedFile('Board.heic', 'original', 'image/heic');
  await expect(readPickedFile({ encodeImage: rejectCall }, file)).rejects.toMatchObject({
    reason: 'unreadableImage',
  });
});
