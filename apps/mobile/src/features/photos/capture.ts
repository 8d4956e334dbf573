import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.75;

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

/** Converts `photo` to a JPEG that uploads quickly, and returns its temporary URI. The server cannot read HEIC. */
export async function shrinkPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS)
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
