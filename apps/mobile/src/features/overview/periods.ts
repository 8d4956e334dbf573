import type { Period } from '@trm/domain/overview/schemas';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { Option } from '../../ui/choices';
import { LOCALE, toCalendarDate } from '../../ui/locale';

export type DateRange = Pick<Period, 'startDate' | 'endDate'>;
export type PeriodPreset = 'today' | 'last-7-days' | 'last-30-days' | 'last-13-weeks' | 'this-month' | 'last-month';
export type PeriodChoice = PeriodPreset | DateRange;

export const PERIOD_OPTIONS: Option<PeriodPreset | 'custom'>[] = [
  { value: 'today', label: 'Today' },
  { value: 'last-7-days', label: 'Last 7 days' },
  { value: 'last-30-days', label: 'Last 30 days' },
  { value: 'last-13-weeks', label: 'Last 13 weeks' },
  { value: 'this-month', label: 'This month' },
  { value: 'last-month', label: 'Last month' },
  { value: 'custom', label: 'Custom dates' },
];

const shortDayFormat = new Intl.DateTimeFormat(LOCALE, { day: 'numeric', month: 'short' });

export function resolveDateRange(choice: PeriodChoice, now: string): DateRange {
  if (typeof choice === 'object') return choice;
  const today = new Date(now);
  const endOfLastMonth = addDays(startOfMonth(today), -1);
  const { start, end } = {
    today: { start: today, end: today },
    'last-7-days': { start: addDays(today, -6), end: today },
    'last-30-days': { start: addDays(today, -29), end: today },
    'last-13-weeks': { start: addDays(today, -90), end: today },
    'this-month': { start: startOfMonth(today), end: today },
    'last-month': { start: startOfMonth(endOfLastMonth), end: endOfLastMonth },
  }[choice];
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
}

/** Such as "3 Mar" or "3 Mar – 9 Mar". */
export function formatPeriod({ startDate, endDate }: DateRange): string {
  return [...new Set([startDate, endDate])].map((date) => shortDayFormat.format(parseISO(date))).join(' – ');
}
