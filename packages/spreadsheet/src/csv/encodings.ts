import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SpreadsheetError } from '../errors';
import type { EncodingSample } from '../types';

export const DEFAULT_LEGACY_ENCODING = 'windows-1252';

const LABELS_BY_ENCODING = {
  [DEFAULT_LEGACY_ENCODING]: 'Western European (Windows-1252)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  macintosh: 'Western European (Mac)',
  'utf-8': 'Unicode (UTF-8)',
};
const REPLACEMENT_CHARACTER = '\uFFFD';
const MAX_ASCII_BYTE = 0x7f;
const LINE_FEED_BYTE = 0x0a;
const SAMPLE_CONTEXT_BYTES = 30;

function listEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const index = bytes.findIndex((byte) => byte > MAX_ASCII_BYTE);
  const startIndex = Math.max(bytes.lastIndexOf(LINE_FEED_BYTE, index) + 1, index - SAMPLE_CONTEXT_BYTES);
  const sampleBytes = bytes.subarray(startIndex, index + SAMPLE_CONTEXT_BYTES);
  return Object.entries(LABELS_BY_ENCODING).map(([encoding, label]) => ({
    encoding,
    label,
    line: legacyHookDecode(sampleBytes, encoding).replace(/\r?\n[^]*/, ''),
  }));
}

/** Decodes `bytes` as UTF-8 or as their byte-order mark says. `legacyEncoding` applies only if they are neither. */
export function decodeText(
  bytes: Uint8Array,
  legacyEncoding = DEFAULT_LEGACY_ENCODING,
): { text: string; encodingSamples: EncodingSample[] } {
  const text = legacyHookDecode(bytes);
  if (!text.includes(REPLACEMENT_CHARACTER)) return { text, encodingSamples: [] };
  try {
    return { text: legacyHookDecode(bytes, legacyEncoding), encodingSamples: listEncodingSamples(bytes) };
  } catch (cause) {
    throw new SpreadsheetError('unknown-encoding', { cause });
  }
}
