import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PickedFile } from '../../ports/device';
import type { CameraPort } from '../../ports/libraryPorts';
import { toPickedFile } from '../device/browserFile';

function toPickedFiles({ assets }: ImagePickerResult): PickedFile[] {
  assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
  return (assets ?? []).flatMap(({ file }) => (file ? [toPickedFile(file)] : []));
}

/** A browser opens its own camera or file dialog, so the page needs no permission. */
export const camera: CameraPort = {
  takePhoto: async () =>
    toPickedFiles(await launchCameraAsync({ mediaTypes: 'images', cameraType: CameraType.back })),

  pickPhotos: async () =>
    toPickedFiles(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }),
    ),
};
