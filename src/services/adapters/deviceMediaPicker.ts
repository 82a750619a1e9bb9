import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PickedMedia } from 'domain/memories/memory';
import type {
  MediaPicker,
  MediaPickResult,
} from 'services/interfaces/mediaPicker';

const PHOTO_QUALITY = 0.85;

/** Android 9 and earlier also ask for storage access, and reject with this code on refusal. */
const PERMISSION_REFUSED_CODE = 'ERR_USER_REJECTED_PERMISSIONS';

function parseAsset({ type, uri }: ImagePickerAsset): PickedMedia {
  return { kind: type === 'video' ? 'video' : 'photo', uri };
}

function parseResult(result: ImagePickerResult): MediaPickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', media: parseAsset(result.assets[0]) };
}

/** @param mediaType One type only: given both, Android opens the camera for photos. */
async function openCamera(
  mediaType: 'images' | 'videos',
): Promise<MediaPickResult> {
  // On iOS launchCameraAsync does not prompt; it rejects without the permission.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { status: 'denied' };
  try {
    return parseResult(
      await launchCameraAsync({
        mediaTypes: [mediaType],
        quality: PHOTO_QUALITY,
      }),
    );
  } catch (error) {
    if ((error as { code?: string }).code !== PERMISSION_REFUSED_CODE) {
      throw error;
    }
    return { status: 'denied' };
  }
}

/** The system's library picker needs no permission. */
async function openLibrary(): Promise<MediaPickResult> {
  return parseResult(
    await launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      quality: PHOTO_QUALITY,
      shouldDownloadFromNetwork: true,
    }),
  );
}

export function createDeviceMediaPicker(): MediaPicker {
  return {
    pickMedia: (source) =>
      source === 'library'
        ? openLibrary()
        : openCamera(source === 'videoCamera' ? 'videos' : 'images'),
    async takePendingMedia() {
      const result = await getPendingResultAsync();
      if (result === null) return null;
      if ('code' in result) {
        throw new Error(
          `Pending picker result failed with ${result.code}: ${result.message}`,
        );
      }
      return result.canceled ? null : parseAsset(result.assets[0]);
    },
  };
}
