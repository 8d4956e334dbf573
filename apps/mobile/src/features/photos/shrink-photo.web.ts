import type { ImagePickerAsset } from 'expo-image-picker';
import { JPEG_QUALITY, MAX_EDGE_PIXELS } from './upload-format';

/** Lets the browser decode and resize. expo-image-manipulator would resample every pixel in JavaScript. */
export async function shrinkPhoto({ uri }: ImagePickerAsset): Promise<string> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));

  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('canvas has no 2d context');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  // `toBlob` encodes only while the page is idle, which can take a second.
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
