import { formatDecimal, parseDecimal } from '@trm/domain/forms/decimals';
import type { Answer, FormField, FormNotes, FormValues } from '@trm/domain/forms/schemas';
import type { Draft } from '@trm/sync/drafts';
import { DECIMAL_SEPARATOR } from '../../ui/locale';

/** What has been entered for one field. The `input` of a number field is its text as typed. */
export interface FormEntry {
  field: FormField;
  input: Answer | null;
  note: string;
}

export interface Submission {
  values: FormValues;
  notes: FormNotes;
}

export function createEntries(fields: readonly FormField[], draft: Draft | undefined): FormEntry[] {
  return fields.map((field) => {
    const value = draft?.values[field.id] ?? null;
    const input = typeof value === 'number' ? formatDecimal(value, DECIMAL_SEPARATOR) : value;
    return { field, input, note: draft?.notes[field.id] ?? '' };
  });
}

export function getAnswer({ field, input }: FormEntry): Answer | null {
  return field.type === 'number' && typeof input === 'string' ? parseDecimal(input, DECIMAL_SEPARATOR) : input;
}

function collectNotes(entries: readonly FormEntry[]): FormNotes {
  return Object.fromEntries(entries.filter(({ note }) => note !== '').map(({ field, note }) => [field.id, note]));
}

export function toDraft(entries: readonly FormEntry[]): Draft {
  return {
    values: Object.fromEntries(entries.map(({ field, input }) => [field.id, input])),
    notes: collectNotes(entries),
  };
}

export function toSubmission(entries: readonly FormEntry[]): Submission {
  return {
    values: Object.fromEntries(entries.map((entry) => [entry.field.id, getAnswer(entry)])),
    notes: collectNotes(entries),
  };
}
