import { formatDecimal, parseDecimal } from '@trm/domain/forms/decimals';
import { formFieldSchema, isChoiceType, type FieldType, type FormField } from '@trm/domain/forms/schemas';
import { mapValues, pick } from 'es-toolkit';
import { v4 as createRandomId } from 'uuid';
import { DECIMAL_SEPARATOR } from '../../../ui/locale';

export const FIELD_TYPE_LABELS: Record<FieldType, string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  single_choice: 'Single choice',
  multi_choice: 'Multi choice',
  yes_no: 'Yes/no',
  photo: 'Photo',
};

const BOUND_NAMES = ['min', 'max', 'expectedMin', 'expectedMax'] as const;
export type BoundName = (typeof BOUND_NAMES)[number];

/** A field while it is being edited: bounds and options are text as typed. */
export interface FieldDraft extends Omit<FormField, BoundName | 'options'>, Record<BoundName, string> {
  /** One option per line. */
  options: string;
}

export function toFieldDraft(field: FormField): FieldDraft {
  const bounds = mapValues(pick(field, BOUND_NAMES), (bound) => formatDecimal(bound, DECIMAL_SEPARATOR));
  return { ...field, ...bounds, options: field.options.join('\n') };
}

export function createFieldDraft(type: FieldType): FieldDraft {
  return {
    ...toFieldDraft(formFieldSchema.parse({ id: createRandomId(), label: type, type: 'text' })),
    type,
    label: '',
  };
}

export function listOptions(draft: FieldDraft): string[] {
  return isChoiceType(draft.type)
    ? draft.options
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
    : [];
}

/** Converts without validating: text that is not a number becomes NaN, which the schema refuses. */
export function toFormField(draft: FieldDraft): FormField {
  const bounds = mapValues(pick(draft, BOUND_NAMES), (text) => parseDecimal(text, DECIMAL_SEPARATOR));
  const options = listOptions(draft);
  return {
    ...draft,
    ...bounds,
    options,
    expectedOptions: draft.expectedOptions.filter((option) => options.includes(option)),
  };
}
