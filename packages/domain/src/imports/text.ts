import { deburr } from 'es-toolkit';

const MAX_QUOTED_LENGTH = 60;
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NON_ASCII_CHARACTER = /[^ -~]/;

/** Removes the differences that people ignore when they compare text: case, accents and spacing. */
export function normaliseText(text: string): string {
  const plainText = NON_ASCII_CHARACTER.test(text)
    ? deburr(text.normalize('NFKC')).replace(INVISIBLE_CHARACTER, '').replaceAll('’', "'")
    : text;
  return plainText.toLowerCase().replace(/\s+/g, ' ').trim();
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Quotes the start of `text` for a message, without splitting a surrogate pair. */
export function quoteText(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return `“${text}”`;
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…”`;
}
