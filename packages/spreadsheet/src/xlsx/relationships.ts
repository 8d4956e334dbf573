import type { Archive } from './archive';
import { parseXmlPart } from './xml';

export interface Relationship {
  id: string;
  /** The last segment of the type's URI, which transitional and strict OOXML share. */
  type: string;
  path: string;
}

function resolveTarget(directory: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (target.startsWith('/') ? target : directory + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** Lists the parts that the part at `sourcePath` refers to. The package itself has the empty path. */
export async function readRelationships(archive: Archive, sourcePath: string): Promise<Relationship[]> {
  const directory = sourcePath.slice(0, sourcePath.lastIndexOf('/') + 1);
  const path = `${directory}_rels/${sourcePath.slice(directory.length)}.rels`;
  if (!archive.hasPart(path)) return [];

  const relationships: Relationship[] = [];
  await parseXmlPart(archive, path, {
    onOpen: (_name, { Id: id, Type: typeUri, Target: target }) => {
      if (!id || !typeUri || !target) return;
      const type = typeUri.slice(typeUri.lastIndexOf('/') + 1);
      relationships.push({ id, type, path: resolveTarget(directory, target) });
    },
  });
  return relationships;
}
