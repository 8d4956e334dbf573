import { calendarDateSchema } from '../primitives';
import { getMonthsByName, getWeekdaysByName } from './calendar-names';
import type { DateOrder } from './mapping';
import { normaliseText } from './text';

const MAX_DATE_TEXT_LENGTH = 80;
// As in POSIX: 68 is 2068 and 69 is 1969.
const TWO_DIGIT_YEAR_PIVOT = 69;

const YEAR = String.raw`(?<year>\d{4}|\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th|er)?`;
const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/.年] ?(?<month>\d\d?|[a-z]{3,})[-/.月] ?(?<day>\d\d?)日?`,
  String.raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)`,
  String.raw`(?<first>\d\d?)[-/.] ?(?<second>\d\d?)[-/.] ?${YEAR}`,
  String.raw`${DAY}[-/. ]*(?:of |de )?(?<month>[a-z]{3,})[-/., ]*(?:de )?${YEAR}`,
  String.raw`(?<month>[a-z]{3,})[-/. ]*${DAY}[-/., ]+${YEAR}`,
].map((pattern) => new RegExp(`^${pattern}(?:(?:t|,? (?:at |- )?)(?<time>.+))?$`));

const TIME_PATTERN =
  /^(?<hour>\d\d?)(?:[:.h](?<minute>[0-5]\d)(?:[:.](?<second>[0-5]\d)(?:[.,]\d+)?)?)? ?(?:(?<period>[ap])\.? ?m\b\.?|uhr|uur|hrs?)? ?(?<zone>[a-z]{1,4}|(?:utc|gmt)?[+-][\d:]+)?$/;

export interface ParsedTime {
  hour: number;
  minute: number;
  second: number;
  /** An offset or abbreviation, in lower case. */
  zone: string | undefined;
}

export interface ParsedDate {
  /** `YYYY-MM-DD` as read in each order of day and month; undefined where that gives no valid date. */
  dates: Record<DateOrder, string | undefined>;
  time: ParsedTime | undefined;
}

/** Parses a time of day such as `17:30`, `5 pm` or `09:00:00 -0500`. */
export function parseTimeText(text: string): ParsedTime | undefined {
  const { hour, minute, second, period, zone } = TIME_PATTERN.exec(normaliseText(text))?.groups ?? {};
  if ((!minute && !period) || Number(hour) > (period ? 12 : 23)) return undefined;
  return {
    hour: period ? (Number(hour) % 12) + (period === 'p' ? 12 : 0) : Number(hour),
    minute: Number(minute ?? 0),
    second: Number(second ?? 0),
    zone,
  };
}

function buildCalendarDate(year = '', month = '', day = ''): string | undefined {
  const fullYear = year.padStart(4, Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19');
  const monthNumber = Number(month) || (getMonthsByName().get(month) ?? 0);
  const date = `${fullYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data;
}

function removeWeekday(text: string): string {
  // "mar" is both March and the Spanish Tuesday.
  return text.replace(/^([a-z]+)\.?,? /, (prefix, word: string) =>
    getWeekdaysByName().has(word) && !getMonthsByName().has(word) ? '' : prefix,
  );
}

/** Parses a date with an optional time, leaving the order of day and month undecided. */
export function parseDateText(text: string): ParsedDate | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH || !/\d\d/.test(text)) return undefined;
  const dateText = removeWeekday(normaliseText(text));
  const groups = DATE_PATTERNS.find((pattern) => pattern.test(dateText))?.exec(dateText)?.groups;
  if (!groups) return undefined;

  const { year, month, day, first, second } = groups;
  const dmy = buildCalendarDate(year, month ?? second, day ?? first);
  const mdy = month ? dmy : buildCalendarDate(year, first, second);
  const time = groups.time ? parseTimeText(groups.time) : undefined;
  if ((!dmy && !mdy) || (groups.time && !time)) return undefined;
  return { dates: { dmy, mdy }, time };
}
