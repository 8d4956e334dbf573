import { describeDateRange, getDateRange, type DateRange } from '@trm/domain/requests/date-ranges';
import type { RequestTerms } from '@trm/domain/requests/schemas';
import { compact, memoize } from 'es-toolkit';
import { formatCalendarDate, LOCALE } from '../../ui/locale';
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

/** The amount and the dates, where `terms` has them. */
export function formatTerms(terms: RequestTerms, currency: string): string[] {
  const dateRange = getDateRange(terms);
  return compact([terms.amount && formatAmount(terms.amount, currency), dateRange && formatDateRange(dateRange)]);
}

export function useTypeName(typeId: string): string {
  return useRecord('requestType', typeId)?.name ?? 'Request';
}
