import { toFieldErrors, ValidationError, type FieldErrors } from '../errors';
import type { RequestType } from './request-types';
import { requestTermsSchema, type RequestTerms } from './schemas';

type TermSettings = Pick<RequestType, 'hasAmount' | 'hasDateRange'>;

const TERMS = [
  { name: 'amount', setting: 'hasAmount', label: 'an amount' },
  { name: 'startDate', setting: 'hasDateRange', label: 'a start date' },
  { name: 'endDate', setting: 'hasDateRange', label: 'an end date' },
] as const;

/** Returns a message for each of `terms` that is malformed, missing, or not asked for by `requestType`. */
export function validateTerms(requestType: TermSettings, terms: RequestTerms): FieldErrors {
  const errors = toFieldErrors(requestTermsSchema.safeParse(terms).error?.issues ?? []);
  if (terms.startDate !== null && terms.endDate !== null && terms.endDate < terms.startDate) {
    errors.endDate = 'The end date can’t be before the start date';
  }
  for (const { name, setting, label } of TERMS) {
    if (requestType[setting] && terms[name] === null) errors[name] = `Enter ${label}`;
    if (!requestType[setting] && terms[name] !== null) errors[name] = `This type of request does not take ${label}`;
  }
  return errors;
}

export function assertValidTerms(requestType: TermSettings, terms: RequestTerms): void {
  const errors = validateTerms(requestType, terms);
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
}
