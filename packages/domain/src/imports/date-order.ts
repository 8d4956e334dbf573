import type { ParsedDate } from './date-text';
import type { DateOrder } from './mapping';
import type { DateOrderQuestion } from './schemas';

/**
 * Settles the order of day and month for a column, given its cells by text.
 * `answeredOrder` applies where no cell settles it, or where cells contradict each other.
 */
export function settleDateOrder(
  datesByText: ReadonlyMap<string, ParsedDate | undefined>,
  answeredOrder: DateOrder | null | undefined,
): DateOrder | DateOrderQuestion {
  const cells = Array.from(datesByText, ([text, date]) => ({ text, ...date?.dates })).filter(
    ({ dmy, mdy }) => dmy !== mdy,
  );
  const needsDayFirst = cells.some(({ mdy }) => !mdy);
  const needsMonthFirst = cells.some(({ dmy }) => !dmy);
  if (needsDayFirst !== needsMonthFirst) return needsDayFirst ? 'dmy' : 'mdy';

  const sampleCell = cells.find(({ dmy, mdy }) => dmy && mdy) ?? cells[0];
  // Without such a cell, both orders give the same dates.
  if (!sampleCell) return 'dmy';
  return answeredOrder ?? { question: 'date-order', sample: sampleCell.text };
}
