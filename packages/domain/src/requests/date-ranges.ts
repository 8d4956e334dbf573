/** Inclusive `YYYY-MM-DD` dates, which compare as strings. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

const messageDateFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** The `YYYY-MM-DD` part of an ISO 8601 `dateTime`, in whatever offset it is written. */
export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 'YYYY-MM-DD'.length);
}

export function getDateRange({ startDate, endDate }: Record<keyof DateRange, string | null>): DateRange | null {
  return startDate === null || endDate === null ? null : { startDate, endDate };
}

export function hasOverlap(left: DateRange, right: DateRange): boolean {
  return left.startDate <= right.endDate && right.startDate <= left.endDate;
}

export function includesDate(range: DateRange, date: string): boolean {
  return range.startDate <= date && date <= range.endDate;
}

/** The default `formatDate` spells out the month, for messages written without knowing the reader's locale. */
export function describeDateRange(
  { startDate, endDate }: DateRange,
  formatDate = (date: string): string => messageDateFormat.format(new Date(date)),
): string {
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}
