import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { SaxesParser } from 'saxes';
import type { Archive } from './archive';

const MAX_DEPTH = 100;

export type Attributes = Record<string, string | undefined>;

/** Element names are passed without their namespace prefix. */
export interface XmlHandler {
  onOpen: (name: string, attributes: Attributes) => void;
  onText?: (text: string) => void;
  onClose?: (name: string) => void;
  /** Once this returns true, the remaining chunks are not parsed. */
  isDone?: () => boolean;
}

function removePrefix(name: string): string {
  // Nearly every element of a sheet is `c` or `v`.
  return name.length === 1 ? name : name.slice(name.indexOf(':') + 1);
}

/** Parses the part at `path` while it inflates, so that its XML is never held in memory. */
export async function parseXmlPart(archive: Archive, path: string, handler: XmlHandler): Promise<void> {
  const decoder = new TextDecoder();
  const parser = new SaxesParser({ xmlns: false, position: false });
  let depth = 0;
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) throw new Error(`${path} nests elements more than ${MAX_DEPTH} deep`);
    handler.onOpen(removePrefix(name), attributes);
  });
  parser.on('closetag', ({ name }) => {
    depth--;
    handler.onClose?.(removePrefix(name));
  });
  parser.on('text', (text) => handler.onText?.(text));
  parser.on('cdata', (text) => handler.onText?.(text));

  await archive.streamPart(path, (chunk) => {
    if (!handler.isDone?.()) parser.write(decoder.decode(chunk, { stream: true }));
  });
  if (!handler.isDone?.()) parser.close();
}
