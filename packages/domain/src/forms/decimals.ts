const PLAIN_DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const POINT_AS_GROUP_SEPARATOR = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;
// Arabic-Indic, Persian and full-width digits. In each range, the last four bits of the code are the digit.
const NON_ASCII_DIGIT = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

function toAsciiDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * Rewrites typed `text` with a decimal point, or returns null if it is not clearly one number.
 * A point is accepted in every locale, since some keypads offer nothing else, unless it could be grouping thousands.
 */
export function normaliseDecimal(text: string, decimalSeparator: string): string | null {
  const trimmedText = toAsciiDigits(text).trim().replace('−', '-');
  if (decimalSeparator !== '.' && POINT_AS_GROUP_SEPARATOR.test(trimmedText)) return null;
  const normalisedText = trimmedText.replace(decimalSeparator, '.');
  return PLAIN_DECIMAL.test(normalisedText) ? normalisedText : null;
}

/** Returns null for blank `text` and NaN for text that is not a number. */
export function parseDecimal(text: string, decimalSeparator: string): number | null {
  return text.trim() === '' ? null : Number(normaliseDecimal(text, decimalSeparator) ?? NaN);
}

/** The inverse of `parseDecimal`, for filling an input. */
export function formatDecimal(value: number | null, decimalSeparator: string): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator);
}
