import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

/** `interrupted-camera` is a photo that was taken while Android destroyed the app. */
export type PhotoSource = 'camera' | 'library' | 'interrupted-camera';

export class PhotoAccessDeniedError extends Error {
  constructor() {
    super('Allow photo access in Settings');
  }
}

/** Returns the photos that the person took or chose, at most `maxCount`. Cancelling gives none. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<ImagePickerAsset[]> {
  if (source === 'interrupted-camera') {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? (result.assets ?? []) : [];
  }
  if (source === 'library') {
    // The system's picker needs no permission: it hands over only what was chosen.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    // A browser's file dialog ignores selectionLimit.
    return assets?.slice(0, maxCount) ?? [];
  }
  const permission = await requestCameraPermissionsAsync();
  if (!permission.granted) throw new PhotoAccessDeniedError();
  return (await launchCameraAsync({ mediaTypes: 'images' })).assets ?? [];
}
