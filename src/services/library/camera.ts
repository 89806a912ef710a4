import { File } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PickedFile } from '../../ports/device';
import { PermissionDeniedError, type CameraPort } from '../../ports/libraryPorts';

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => {
    const file = new File(asset.uri);
    return {
      name: asset.fileName ?? file.name,
      mimeType: asset.mimeType ?? 'image/jpeg',
      sizeBytes: file.size,
      readBytes: () => file.bytes(),
    };
  });
}

export const camera: CameraPort = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('camera');
    return toPickedFiles(await launchCameraAsync({ mediaTypes: 'images' }));
  },

  pickPhotos: async () =>
    toPickedFiles(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }),
    ),
};
