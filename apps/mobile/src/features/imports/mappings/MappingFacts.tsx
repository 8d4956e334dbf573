import { getDefaultText } from '@trm/domain/imports/columns';
import { MAPPED_FIELDS, type MappedField, type Mapping } from '@trm/domain/imports/mapping';
import type { ReactNode } from 'react';
import { Fact } from '../../../ui/Facts';
import { Column } from '../../../ui/layout';
import { useTable } from '../../sync/records';
import { DATE_ORDER_LABELS, FIELD_LABELS } from './labels';

export function MappingFacts({ mapping }: { mapping: Mapping }): ReactNode {
  const members = useTable('member');
  const templates = useTable('template');
  const describeField = (field: MappedField): string => {
    const columnName = mapping.columns[field];
    if (columnName) return `Column “${columnName}”`;
    const defaultText = getDefaultText(mapping, field);
    return (members.get(defaultText) ?? templates.get(defaultText))?.name ?? defaultText;
  };
  return (
    <Column gap="md">
      {MAPPED_FIELDS.filter(describeField).map((field) => (
        <Fact key={field} label={FIELD_LABELS[field]} value={describeField(field)} />
      ))}
      {mapping.dateOrder && <Fact label="Date order" value={DATE_ORDER_LABELS[mapping.dateOrder]} />}
      {mapping.encoding ? <Fact label="Text encoding" value={mapping.encoding} /> : null}
    </Column>
  );
}
