// JSON in which each distinct string and each list of object keys is written once. Records repeat their keys, ids and
// times. A general compressor would leave all of the plain JSON to inflate and then parse at every start.

/**
 * A number is an index into `strings`, so a JSON number is written as a string. An array starts with `ARRAY_TAG`, or
 * else it holds an object's values and starts with an index into `keyLists`.
 */
type PackedValue = null | boolean | number | string | PackedValue[];

interface PackedDocument {
  strings: string[];
  keyLists: string[][];
  root: PackedValue;
}

const ARRAY_TAG = -1;

function internText(indexesByText: Map<string, number>, text: string): number {
  const index = indexesByText.get(text) ?? indexesByText.size;
  indexesByText.set(text, index);
  return index;
}

/** Records share a few lists, so comparing their keys is faster than serialising them for a look-up. */
function internKeyList(keyLists: string[][], keys: string[]): number {
  const index = keyLists.findIndex(
    (keyList) => keyList.length === keys.length && keyList.every((key, keyIndex) => key === keys[keyIndex]),
  );
  return index === -1 ? keyLists.push(keys) - 1 : index;
}

export function packJson(json: unknown): string {
  const stringIndexes = new Map<string, number>();
  const keyLists: string[][] = [];

  function packValue(value: unknown): PackedValue {
    if (typeof value === 'string') return internText(stringIndexes, value);
    if (typeof value === 'number') return String(value);
    if (typeof value === 'boolean') return value;
    if (value === null || value === undefined) return null;
    if (Array.isArray(value)) return [ARRAY_TAG, ...value.map(packValue)];
    return [internKeyList(keyLists, Object.keys(value)), ...Object.values(value).map(packValue)];
  }

  const root = packValue(json);
  return JSON.stringify({ strings: [...stringIndexes.keys()], keyLists, root } satisfies PackedDocument);
}

export function unpackJson(packedJson: string): unknown {
  const { strings, keyLists, root } = JSON.parse(packedJson) as PackedDocument;
  // Copying an object that already has every key is faster than adding the keys one by one.
  const emptyObjects = keyLists.map((keys) => Object.fromEntries<unknown>(keys.map((key) => [key, null])));

  function unpackValue(value: PackedValue | undefined): unknown {
    if (typeof value === 'number') return strings[value];
    if (typeof value === 'string') return Number(value);
    if (!Array.isArray(value)) return value;
    const tag = Number(value[0]);
    if (tag === ARRAY_TAG) return value.slice(1).map(unpackValue);

    const object = { ...emptyObjects[tag] };
    keyLists[tag]?.forEach((key, index) => (object[key] = unpackValue(value[index + 1])));
    return object;
  }

  return unpackValue(root);
}
