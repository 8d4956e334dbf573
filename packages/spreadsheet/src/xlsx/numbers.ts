const DIGIT_ZERO_CODE = 48;
// Every integer of this many digits is exact as a double.
const MAX_EXACT_DIGIT_COUNT = 15;
const PLAIN_DECIMAL = /^-?\d{1,20}(?:\.\d+)?$/;

/** Equals `Number(text.slice(startIndex))`, but is faster for the short integers that most cells have. */
export function parseIndex(text: string, startIndex = 0): number {
  if (text.length - startIndex > MAX_EXACT_DIGIT_COUNT) return Number(text.slice(startIndex));
  let value = 0;
  for (let index = startIndex; index < text.length; index++) {
    const digit = text.charCodeAt(index) - DIGIT_ZERO_CODE;
    if (digit < 0 || digit > 9) return Number(text.slice(startIndex));
    value = value * 10 + digit;
  }
  return value;
}

export function isFiniteNumber(literal: string): boolean {
  // Matching is faster than converting.
  return PLAIN_DECIMAL.test(literal) || Number.isFinite(Number(literal));
}
