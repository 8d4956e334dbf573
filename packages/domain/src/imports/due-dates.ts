import { Temporal } from 'temporal-polyfill';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '../durations';
import { parseDateText, parseTimeText, type ParsedDate, type ParsedTime } from './date-text';
import { normaliseText } from './text';
import { findOffsetHours } from './zone-offsets';

const END_OF_DAY: ParsedTime = { hour: 23, minute: 59, second: 0, zone: undefined };
const NANOSECONDS_PER_HOUR = HOUR_MS * 1e6;
const RELATIVE_DATE = /^(?:today|(?<tomorrow>tomorrow)|in (?<dayCount>\d{1,3}) days?)(?:,? (?:at )?(?<time>.+))?$/;
// From 2009 to 2091, so that most other numbers are not taken for dates.
const SERIAL_DATE = /^[4-6]\d{4}(?:[.,]\d+)?$/;
const SERIAL_DATE_EPOCH = '1899-12-30T00:00:00Z';
// How databases print a date that has no time. A workbook's date cell at midnight also counts as having none.
const ZERO_TIME_SUFFIX = /(?:T|,? )(?:0?0:00:00(?:\.0+)?|12:00:00\sAM)$/i;

/** Like `parseDateText`, but also accepts the serial number that remains when a date cell loses its format. */
export function parseDueCell(text: string): ParsedDate | undefined {
  if (!SERIAL_DATE.test(text)) return parseDateText(text.replace(ZERO_TIME_SUFFIX, ''));
  const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / SECOND_MS);
  return parseDateText(addMilliseconds(SERIAL_DATE_EPOCH, seconds * SECOND_MS).replace(/(T00:00:00)?\.000Z/, ''));
}

/** Like `parseDateText`, but also accepts `today`, `tomorrow` and `in 3 days`, counted from `now` in `timeZone`. */
export function parseDefaultDueDate(text: string, now: string, timeZone: string): ParsedDate | undefined {
  const groups = RELATIVE_DATE.exec(normaliseText(text))?.groups;
  if (!groups) return parseDateText(text);
  const time = groups.time ? parseTimeText(groups.time) : undefined;
  if (groups.time && !time) return undefined;

  const days = groups.tomorrow ? 1 : Number(groups.dayCount ?? 0);
  const date = Temporal.Instant.from(now).toZonedDateTimeISO(timeZone).toPlainDate().add({ days }).toString();
  return { dates: { dmy: date, mdy: date }, time };
}

/** Returns the instant of `time` on `calendarDate`, or undefined if `time.zone` is unknown. */
export function toDueInstant(calendarDate: string, time: ParsedTime | undefined, timeZone: string): string | undefined {
  const { zone, ...clockTime } = time ?? END_OF_DAY;
  const dateTime = Temporal.PlainDate.from(calendarDate).toPlainDateTime(clockTime);
  if (zone === undefined) return new Date(dateTime.toZonedDateTime(timeZone).epochMilliseconds).toISOString();

  const offsetHours = findOffsetHours(
    zone,
    () => dateTime.toZonedDateTime(timeZone).offsetNanoseconds / NANOSECONDS_PER_HOUR,
  );
  if (offsetHours === undefined) return undefined;
  return addMilliseconds(`${dateTime.toString()}Z`, -Math.round(offsetHours * HOUR_MS));
}
