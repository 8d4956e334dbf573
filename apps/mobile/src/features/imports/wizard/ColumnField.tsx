import type { MappedField } from '@trm/domain/imports/mapping';
import type { Column } from '@trm/domain/imports/proposal';
import type { ReactNode } from 'react';
import type { Option } from '../../../ui/choices';
import type { FieldBinding } from '../../../ui/input-form';
import { SelectField } from '../../../ui/SelectField';
import { FIELD_LABELS } from '../mappings/labels';

const SAMPLE_COUNT = 3;
const MAX_SAMPLES_LENGTH = 120;

const NO_COLUMN_LABELS: Record<MappedField, string> = {
  title: 'Own text, or several columns',
  description: 'Own text, or several columns',
  assignee: 'Same for every row',
  dueDate: 'Same for every row',
  dueTime: 'With the date, or else 23:59',
  template: 'Same for every row',
};

export type ColumnFieldProps = FieldBinding<string | null> & { field: MappedField; columns: readonly Column[] };

export function toColumnOption({ name, samples }: Column): Option<string> {
  const description = samples.slice(0, SAMPLE_COUNT).join(' · ').slice(0, MAX_SAMPLES_LENGTH).replace(/\s+/g, ' ');
  return { value: name, label: name, description };
}

/** Chooses the column of `field`, with sample values under it and in each option. */
export function ColumnField({ field, columns, ...binding }: ColumnFieldProps): ReactNode {
  const options: Option<string | null>[] = [
    { value: null, label: NO_COLUMN_LABELS[field] },
    ...columns.map(toColumnOption),
  ];
  return (
    <SelectField
      {...binding}
      label={`${FIELD_LABELS[field]} column`}
      hint={options.find(({ value }) => value === binding.value)?.description}
      options={options}
    />
  );
}
