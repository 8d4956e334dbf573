import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readDocument({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const buffer = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  return new Uint8Array(buffer);
}
