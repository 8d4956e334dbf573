import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales, Weekday } from 'expo-localization';

const [deviceLocale] = getLocales();
const [deviceCalendar] = getCalendars();

export const LOCALE = deviceLocale.languageTag;
export const DECIMAL_SEPARATOR = deviceLocale.decimalSeparator ?? '.';
export const DEVICE_TIME_ZONE = deviceCalendar.timeZone ?? 'UTC';
export const USES_24_HOUR_CLOCK =
  deviceCalendar.uses24hourClock ?? !new Intl.DateTimeFormat(LOCALE, { hour: 'numeric' }).resolvedOptions().hour12;
export const STARTS_WEEK_ON_MONDAY = deviceCalendar.firstWeekday !== Weekday.SUNDAY;

// Created once: constructing a formatter costs far more than using one.
const DAY_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const dayFormat = new Intl.DateTimeFormat(LOCALE, DAY_OPTIONS);
const dayWithYearFormat = new Intl.DateTimeFormat(LOCALE, { ...DAY_OPTIONS, year: 'numeric' });
const timeFormat = new Intl.DateTimeFormat(LOCALE, { timeStyle: 'short' });
const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 15 });

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function toCalendarDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

/** Formats `YYYY-MM-DD` as the same day in every time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return dayWithYearFormat.format(parseISO(calendarDate));
}

export function formatTime(date: Date): string {
  return timeFormat.format(date);
}

/** Such as "Today, 17:00" or "Mon 3 Mar, 09:00", in the device's time zone. */
export function formatInstant(instant: string, now: string): string {
  const date = new Date(instant);
  const format = date.getFullYear() === new Date(now).getFullYear() ? dayFormat : dayWithYearFormat;
  const day = RELATIVE_DAY_NAMES.get(differenceInCalendarDays(date, now)) ?? format.format(date);
  return `${day}, ${formatTime(date)}`;
}

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Such as "1 task" or "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
