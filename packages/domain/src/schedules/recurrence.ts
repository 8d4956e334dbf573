// Server only: named time zones are unreliable on Hermes.
import { Temporal } from 'temporal-polyfill';
import { addMilliseconds, DAY_MS } from '../durations';
import { LAST_MONTH_DAY, type Preview, type Recurrence } from './schemas';

const PREVIEW_RUN_COUNT = 5;
const SUNDAY = 7;
// A zone's offset and a skipped clock time can each put a run's local date one day before its UTC date.
const MAX_DATE_LAG_DAYS = 2;

export interface Run {
  /** The local date that the run belongs to. A recurrence has at most one run per date. */
  date: string;
  runAt: string;
}

/** Exclusive lower bounds on a run's instant and on its local date. */
export interface RunBounds {
  after: string;
  afterDate?: string;
}

function addDays(dateOrInstant: string, dayCount: number): string {
  return addMilliseconds(dateOrInstant, dayCount * DAY_MS).slice(0, 'YYYY-MM-DD'.length);
}

function isRunDate({ frequency, weekdays, monthDay }: Recurrence, date: string): boolean {
  switch (frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return weekdays.includes(new Date(date).getUTCDay() || SUNDAY);
    case 'monthly':
      return monthDay === LAST_MONTH_DAY ? addDays(date, 1).endsWith('-01') : new Date(date).getUTCDate() === monthDay;
  }
}

function getRunInstant({ time, timezone }: Recurrence, date: string): string {
  // `compatible` moves a skipped clock time forward by the gap, and takes the first of a repeated one.
  const zonedTime = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timezone, {
    disambiguation: 'compatible',
  });
  return new Date(zonedTime.epochMilliseconds).toISOString();
}

/** Yields the runs of `recurrence` in order, without end if it has no `endDate`. Both previews and runs come from here. */
export function* iterateRuns(recurrence: Recurrence, { after, afterDate }: RunBounds): Generator<Run, void> {
  const { startDate, endDate } = recurrence;
  const lowerBounds = [startDate, addDays(after, -MAX_DATE_LAG_DAYS), afterDate ? addDays(afterDate, 1) : startDate];
  const firstDate = lowerBounds.reduce((latest, date) => (date > latest ? date : latest));

  for (let date = firstDate; endDate === null || date <= endDate; date = addDays(date, 1)) {
    if (!isRunDate(recurrence, date)) continue;
    const runAt = getRunInstant(recurrence, date);
    if (runAt > after) yield { date, runAt };
  }
}

export function previewRuns(recurrence: Recurrence, bounds: RunBounds): Preview {
  const runs: string[] = [];
  for (const { runAt } of iterateRuns(recurrence, bounds)) {
    runs.push(runAt);
    if (runs.length === PREVIEW_RUN_COUNT) break;
  }
  const localRuns = runs.map((runAt) => {
    const zonedTime = Temporal.Instant.from(runAt).toZonedDateTimeISO(recurrence.timezone);
    return {
      date: zonedTime.toPlainDate().toString(),
      time: zonedTime.toPlainTime().toString({ smallestUnit: 'minute' }),
    };
  });
  return { runs, localRuns };
}
