import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, MAX_EDGE_PIXELS } from './upload-format';

/** Converts a photo to a file that uploads quickly, and returns its temporary URI. The server cannot read HEIC. */
export async function shrinkPhoto({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS)
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  // JPEG could turn a PNG's transparency black. The server puts it on white.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await context.renderAsync();
  try {
    return (await image.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
