const MAX_QUOTED_LENGTH = 60;
// Longer text is no name or date, and removing its accents would be slow.
const MAX_NORMALISED_LENGTH = 300;
const PRINTABLE_ASCII = /^[ -~]*$/;
const COMBINING_ACCENT = /[\u0300-\u036F]/g;
const INVISIBLE_CHARACTER = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** Removes the differences that people ignore when they compare text: case, accents and spacing. */
export function normaliseText(text: string): string {
  if (text.length > MAX_NORMALISED_LENGTH || PRINTABLE_ASCII.test(text)) {
    return text.toLowerCase().replace(/\s+/g, ' ').trim();
  }
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT, '')
    .replace(INVISIBLE_CHARACTER, '')
    .replaceAll('’', "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Quotes the start of `text` for a message, without splitting a surrogate pair. */
export function quoteText(text: string): string {
  if (text.length <= MAX_QUOTED_LENGTH) return `“${text}”`;
  return `“${text.slice(0, MAX_QUOTED_LENGTH).replace(/[\uD800-\uDBFF]$/, '')}…”`;
}
