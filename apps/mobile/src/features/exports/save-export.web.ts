import { MINUTE_MS } from '@trm/domain/durations';
import type { ExportFile } from './fetch-export';

/** Saves the file as a browser download. */
export function saveExport({ name, mediaType, content }: ExportFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mediaType }));
  link.download = name;
  link.click();
  // The browser reads the URL asynchronously, and has no event for when it is done.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}
