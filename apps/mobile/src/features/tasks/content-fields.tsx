import { PRIORITIES, type Priority } from '@trm/domain/tasks/schemas';
import { capitalize } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Checkbox, RadioField } from '../../ui/choices';
import type { FieldBinding } from '../../ui/input-form';
import { SelectField } from '../../ui/SelectField';
import { TextField } from '../../ui/TextField';
import { templateOptionsAtom } from '../forms/template-options';
import { useRecord } from '../sync/records';

const PRIORITY_OPTIONS = PRIORITIES.map((priority) => ({ value: priority, label: capitalize(priority) }));

export function TitleField(props: FieldBinding<string>): ReactNode {
  return <TextField {...props} label="Title" placeholder="What needs doing?" />;
}

export function DescriptionField(props: FieldBinding<string>): ReactNode {
  return <TextField {...props} label="Description" placeholder="Optional details" multiline />;
}

export function PriorityField(props: FieldBinding<Priority>): ReactNode {
  return <RadioField {...props} label="Priority" options={PRIORITY_OPTIONS} />;
}

export function TemplateField(props: FieldBinding<string | null>): ReactNode {
  const options = [{ value: null, label: 'No form' }, ...useAtomValue(templateOptionsAtom)];
  // A schedule keeps its template after that is archived.
  const template = useRecord('template', props.value);
  if (template?.archived) options.push({ value: template.id, label: `${template.name} (archived)` });
  return <SelectField<string | null> {...props} label="Form template" options={options} />;
}

export function AutoAcceptField(props: FieldBinding<boolean>): ReactNode {
  return (
    <Checkbox
      {...props}
      label="Accept on submission"
      description="For routine work. You review it only if an answer is flagged."
    />
  );
}
