import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the picker's cached copy and deletes it, since exports hold prices and customers' details. */
export async function readDocument({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
