import { isAnswered } from '@trm/domain/forms/answers';
import type { Answer, FormField } from '@trm/domain/forms/schemas';
import { formatCalendarDate, formatNumber } from '../../ui/locale';

export function describeRange(min: number | null, max: number | null): string | undefined {
  if (min !== null && max !== null) return `${formatNumber(min)} to ${formatNumber(max)}`;
  if (min !== null) return `${formatNumber(min)} or more`;
  return max === null ? undefined : `${formatNumber(max)} or less`;
}

export function describeExpectation(field: FormField): string {
  if (field.type === 'number') return describeRange(field.expectedMin, field.expectedMax) ?? '';
  return field.type === 'yes_no' ? formatAnswer(field, field.expectedAnswer) : field.expectedOptions.join(' or ');
}

/** Formats any answer but a photo for display. An unanswered field gives empty text. */
export function formatAnswer(field: Pick<FormField, 'type'>, answer: Answer | null | undefined): string {
  if (!isAnswered(answer)) return '';
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (typeof answer === 'number') return formatNumber(answer);
  if (Array.isArray(answer)) return answer.join(', ');
  return field.type === 'date' ? formatCalendarDate(answer) : answer;
}
