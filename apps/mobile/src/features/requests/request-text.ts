import { describeDateRange, getDateRange, type DateRange } from '@trm/domain/requests/date-ranges';
import type { RequestTerms } from '@trm/domain/requests/schemas';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { compact, memoize } from 'es-toolkit';
import { formatCalendarDate, formatCount, LOCALE } from '../../ui/locale';
import { useRecord } from '../sync/records';

// Two places in every currency, so that an amount is never shown rounded.
const getMoneyFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat(LOCALE, { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 }),
);

/** An amount has at most 12 digits, so converting it for display loses none. */
export function formatAmount(amount: string, currency: string): string {
  return getMoneyFormat(currency).format(Number(amount));
}

export function formatDateRange(range: DateRange): string {
  return describeDateRange(range, formatCalendarDate);
}

export function formatDayCount({ startDate, endDate }: DateRange): string {
  return formatCount(differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1, 'day');
}

/** Such as "Petty cash · £12.50" or "Leave · 3 days". */
export function formatRequestTitle(typeName: string, terms: RequestTerms & { currency: string }): string {
  const dateRange = getDateRange(terms);
  const amountText = terms.amount && formatAmount(terms.amount, terms.currency);
  return compact([typeName, amountText, dateRange && formatDayCount(dateRange)]).join(' · ');
}

export function useTypeName(typeId: string): string {
  return useRecord('requestType', typeId)?.name ?? 'Request';
}
