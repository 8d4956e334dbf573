import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ExportFile } from './fetch-export';

/** Opens the share sheet with the file. */
export async function saveExport({ name, mediaType, content }: ExportFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'exports');
  // The receiving app may still read a file after the sheet closes, so the next export deletes it.
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, name);
  file.create();
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
}
