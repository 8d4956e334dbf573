import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { ReactNode } from 'react';
import type { Option } from './choices';
import { FilterSelect } from './SelectField';

/** The first and last day of each range, counted from today. */
const DAY_RANGES = [
  { value: 'today', label: 'Today', firstDay: 0, lastDay: 0 },
  { value: 'tomorrow', label: 'Tomorrow', firstDay: 1, lastDay: 1 },
  { value: 'next-7-days', label: 'Next 7 days', firstDay: 0, lastDay: 6 },
  { value: 'next-30-days', label: 'Next 30 days', firstDay: 0, lastDay: 29 },
  { value: 'last-7-days', label: 'Last 7 days', firstDay: -6, lastDay: 0 },
  { value: 'last-30-days', label: 'Last 30 days', firstDay: -29, lastDay: 0 },
] as const;

export type DayRange = (typeof DAY_RANGES)[number]['value'] | 'any';

const OPTIONS: Option<DayRange>[] = [{ value: 'any', label: 'Any date' }, ...DAY_RANGES];

/** Returns the first and last instant of `range` in the device's time zone, or undefined for `any`. */
export function getDayInterval(range: DayRange, now: string): { from: string; to: string } | undefined {
  const days = DAY_RANGES.find(({ value }) => value === range);
  return (
    days && {
      from: startOfDay(addDays(now, days.firstDay)).toISOString(),
      to: endOfDay(addDays(now, days.lastDay)).toISOString(),
    }
  );
}

export function DayRangeFilter(props: {
  label: string;
  value: DayRange;
  onChange: (range: DayRange) => void;
}): ReactNode {
  return <FilterSelect {...props} options={OPTIONS} />;
}
