import { match } from 'ts-pattern';
import { LAST_MONTH_DAY, WEEKDAYS, type Recurrence } from './schemas';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
// Hermes has neither Intl.PluralRules nor Intl.ListFormat.
const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd' };

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday - 1] ?? '';
}

/** Such as "22nd" or "last day". */
export function formatMonthDay(monthDay: number): string {
  return monthDay === LAST_MONTH_DAY ? 'last day' : `${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? 'th'}`;
}

function describeWeekdays(weekdays: readonly number[]): string {
  const names = WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).map(getWeekdayName);
  if (names.length === WEEKDAYS.length) return 'day';
  if (names.join() === WEEKDAY_NAMES.slice(0, 5).join()) return 'Monday to Friday';
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}

/** Such as "Every Monday and Thursday". */
export function describeRunDays({
  frequency,
  weekdays,
  monthDay,
}: Pick<Recurrence, 'frequency' | 'weekdays' | 'monthDay'>): string {
  return match(frequency)
    .with('daily', () => 'Every day')
    .with('weekly', () => `Every ${describeWeekdays(weekdays)}`)
    .with('monthly', () => (monthDay === null ? 'Every month' : `Every month on the ${formatMonthDay(monthDay)}`))
    .exhaustive();
}
