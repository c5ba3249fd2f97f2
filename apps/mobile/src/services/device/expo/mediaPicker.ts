import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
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

import type { MediaPicker, PickedFile } from '../mediaPicker';
import { ensurePermission } from './permissions';

const JPEG_QUALITY = 0.8;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

function toPickedFiles(result: ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, duration: durationMs }) => ({
    uri,
    durationSeconds: durationMs ? durationMs / 1000 : null,
  }));
}

function getScaledSize({ width, height }: ImageRef, maxLongEdge: number) {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export const expoMediaPicker: MediaPicker = {
  async pick({ type, source, maxCount, maxDurationSeconds }) {
    const options: ImagePickerOptions = { mediaTypes: type === 'video' ? 'videos' : 'images' };
    if (source === 'camera') {
      const isGranted = await ensurePermission(
        getCameraPermissionsAsync,
        requestCameraPermissionsAsync,
      );
      if (!isGranted) return { status: 'denied' };
      const result = await launchCameraAsync({ ...options, videoMaxDuration: maxDurationSeconds });
      return { status: 'picked', files: toPickedFiles(result) };
    }
    // The system's picker gives access to the chosen files alone, so it needs no permission.
    const result = await launchImageLibraryAsync({
      ...options,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      // H.264 rather than HEVC, which many buyers' browsers cannot play.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return { status: 'picked', files: toPickedFiles(result) };
  },

  async recoverInterruptedPick() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? toPickedFiles(result) : [];
  },

  // A small image is encoded again too, because the picker can label HEIC as JPEG (expo#35714).
  async resizeImage(uri, { maxLongEdge, format }) {
    const context = ImageManipulator.manipulate(uri);
    // The picker's width and height can precede the EXIF rotation (expo#8416); these follow it.
    const uprightImage = await context.renderAsync();
    const scaledImage = await context
      .resize(getScaledSize(uprightImage, maxLongEdge))
      .renderAsync();
    try {
      const options = { format: SAVE_FORMATS[format], compress: JPEG_QUALITY };
      return (await scaledImage.saveAsync(options)).uri;
    } finally {
      // Each holds a native bitmap, and garbage collection is too late for a batch of 40.
      [scaledImage, uprightImage, context].forEach((resource) => resource.release());
    }
  },
};
