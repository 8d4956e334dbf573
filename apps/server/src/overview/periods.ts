import type { Period } from '@trm/domain/overview/schemas';
import { range } from 'es-toolkit';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { Temporal } from 'temporal-polyfill';

const MAX_DAILY_TREND_DAYS = 31;
const DAYS_PER_WEEK = 7;

export function buildPeriod(firstDay: Temporal.PlainDate, lastDay: Temporal.PlainDate, timeZone: string): Period {
  return {
    startDate: firstDay.toString(),
    endDate: lastDay.toString(),
    from: new Date(firstDay.toZonedDateTime(timeZone).epochMilliseconds).toISOString(),
    to: new Date(lastDay.add({ days: 1 }).toZonedDateTime(timeZone).epochMilliseconds - 1).toISOString(),
  };
}

/** Splits a run of days into single days, or into weeks if it is long. The last week may be short. */
export function listTrendPeriods(
  firstDay: Temporal.PlainDate,
  lastDay: Temporal.PlainDate,
  timeZone: string,
): Period[] {
  const dayCount = firstDay.until(lastDay).days + 1;
  const step = dayCount > MAX_DAILY_TREND_DAYS ? DAYS_PER_WEEK : 1;
  return range(0, dayCount, step).map((offset) =>
    buildPeriod(
      firstDay.add({ days: offset }),
      firstDay.add({ days: Math.min(offset + step, dayCount) - 1 }),
      timeZone,
    ),
  );
}

/** The `monthCount` calendar months that end with the one containing `now`, oldest first. */
export function listRecentMonths(now: string, monthCount: number, timeZone: string): Period[] {
  const currentMonthStart = Temporal.Instant.from(now).toZonedDateTimeISO(timeZone).toPlainDate().with({ day: 1 });
  return range(1 - monthCount, 1).map((months) => {
    const firstDay = currentMonthStart.add({ months });
    return buildPeriod(firstDay, firstDay.with({ day: firstDay.daysInMonth }), timeZone);
  });
}

/** The index of the last of the consecutive `periods` that starts at or before `instant`. */
export function selectPeriodIndex(instant: Expression<string | null>, periods: readonly Period[]): RawBuilder<number> {
  return sql`width_bucket(${instant}, ${periods.map(({ from }) => from)}::timestamptz[]) - 1`;
}
