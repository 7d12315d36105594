import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '@/api/documents/dependencies';

import { toPermissionStatus } from '../permission-status';

// With quality 1 the picker copies each file instead of decoding and compressing it.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1, exif: true };

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, exif }) => ({ uri, exif: exif ?? {} }));
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const result = await launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return toPickedPhotos(result);
  },
  getCameraPermission: async () => toPermissionStatus(await getCameraPermissionsAsync()),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  capturePhoto: async () => toPickedPhotos(await launchCameraAsync(PICKER_OPTIONS)),
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhotos(result) : [];
  },
  discardPhoto({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
