import { z } from 'zod';

// PostgreSQL stores neither NUL nor lone surrogates. The `u` flag leaves valid pairs unmatched.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Enter a date between ${MIN_YEAR} and ${MAX_YEAR}`;

function hasSupportedYear(isoText: string): boolean {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed, possibly empty text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text.length <= maxLength || Array.from(text).length <= maxLength,
      `Use at most ${maxLength} characters`,
    )
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'Remove the unreadable characters')
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage).meta({ maxLength });
}

export function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size < values.length;
}

// Lower case, as PostgreSQL returns UUIDs, so that ids compare with `===`.
export const idSchema = z.guid('Not a valid id').toLowerCase();

/** Normalised to UTC with milliseconds, so that instants sort and compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a date and time', abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** `YYYY-MM-DD`, independent of any time zone. */
export const calendarDateSchema = z.iso
  .date({ error: 'Enter a date', abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid e-mail address')
  .check(z.email('Enter a valid e-mail address'));

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const TIME_ZONE_MESSAGE = 'Choose a time zone, such as Europe/London';

// Intl also takes offsets, which ignore clock changes, and abbreviations: it reads BST as Bangladesh.
export const timeZoneSchema = z
  .string()
  .regex(/^(UTC|GMT|[A-Za-z][\w/+-]{3,63})$/, { error: TIME_ZONE_MESSAGE, abort: true })
  .refine(isTimeZone, TIME_ZONE_MESSAGE);

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code, such as EUR');
