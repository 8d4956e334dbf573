import { uniq } from 'es-toolkit';
import { instantSchema } from '../primitives';
import type { RowReader } from './columns';
import { settleDateOrder } from './date-order';
import { parseDateText, parseTimeText } from './date-text';
import { parseDefaultDueDate, parseDueCell, toDueInstant } from './due-dates';
import type { Mapping } from './mapping';
import { RowError } from './row-error';
import type { DateOrderQuestion, SourceRow } from './schemas';
import { quoteText } from './text';

export type DueResolver = (row: SourceRow, timeZone: string) => string | RowError;

/** Returns the function that gives each of `rows` its due instant, or the question that must be answered first. */
export function createDueResolver(
  rows: readonly SourceRow[],
  readField: RowReader,
  mapping: Mapping,
  now: string,
): DueResolver | DateOrderQuestion {
  const dateTexts = uniq(rows.map((row) => readField(row, 'dueDate')));
  const datesByText = new Map(dateTexts.map((text) => [text, parseDueCell(text)]));
  const dateOrder = settleDateOrder(datesByText, mapping.dateOrder);
  if (typeof dateOrder !== 'string') return dateOrder;

  const hasColumn = Boolean(mapping.columns.dueDate);
  const pastDateAdvice = hasColumn
    ? 'Use a default due date, such as tomorrow, instead of this column.'
    : 'Choose a later default due date.';

  const resolveTexts = (dateText: string, timeText: string, timeZone: string): string | RowError => {
    if (dateText === '') return new RowError('unparseable-date', 'The due date is blank.');
    const parsedDate = hasColumn ? datesByText.get(dateText) : parseDefaultDueDate(dateText, now, timeZone);
    const calendarDate = parsedDate?.dates[dateOrder];
    if (!calendarDate) return new RowError('unparseable-date', `${quoteText(dateText)} is not a valid date.`);

    const time = timeText ? (parseTimeText(timeText) ?? parseDateText(timeText)?.time) : parsedDate.time;
    if (timeText && !time) return new RowError('unparseable-date', `${quoteText(timeText)} is not a valid time.`);

    const dueAt = instantSchema.safeParse(toDueInstant(calendarDate, time, timeZone)).data;
    if (!dueAt) {
      return new RowError('unparseable-date', `The time zone of ${quoteText(timeText || dateText)} is not clear.`);
    }
    return dueAt < now ? new RowError('past-date', `${quoteText(dateText)} is in the past. ${pastDateAdvice}`) : dueAt;
  };

  // Time zone conversion dominates planning, and rows usually share a few dates.
  const resultsByKey = new Map<string, string | RowError>();
  return (row, timeZone) => {
    const texts = [readField(row, 'dueDate'), readField(row, 'dueTime'), timeZone] as const;
    const key = JSON.stringify(texts);
    const result = resultsByKey.get(key) ?? resolveTexts(...texts);
    resultsByKey.set(key, result);
    return result;
  };
}
