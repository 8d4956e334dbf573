import { normaliseDecimal } from '@trm/domain/forms/decimals';
import type { RequestType } from '@trm/domain/requests/request-types';
import type { RequestTerms } from '@trm/domain/requests/schemas';
import { z } from 'zod';
import { DECIMAL_SEPARATOR } from '../../../ui/locale';

const inputSchema = z.string().default('');

/** The amount as typed and the dates as picked. Empty text means not entered. */
export const termInputsSchema = z.object({ amount: inputSchema, startDate: inputSchema, endDate: inputSchema });
export type TermInputs = z.infer<typeof termInputsSchema>;

export function toTermInputs({ amount, startDate, endDate }: RequestTerms): TermInputs {
  return { amount: amount?.replace('.', DECIMAL_SEPARATOR) ?? '', startDate: startDate ?? '', endDate: endDate ?? '' };
}

/** Keeps the inputs that `requestType` asks for. An unreadable amount becomes empty text, which validation refuses. */
export function toTerms(
  { amount, startDate, endDate }: TermInputs,
  { hasAmount, hasDateRange }: RequestType,
): RequestTerms {
  return {
    amount: hasAmount && amount.trim() !== '' ? (normaliseDecimal(amount, DECIMAL_SEPARATOR) ?? '') : null,
    startDate: hasDateRange && startDate !== '' ? startDate : null,
    endDate: hasDateRange && endDate !== '' ? endDate : null,
  };
}
