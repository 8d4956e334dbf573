import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../../ui/input-form';
import { SelectField } from '../../ui/SelectField';
import { assigneeOptionsAtom } from '../members/member-names';

export function AssigneeField(props: FieldBinding<string>): ReactNode {
  return (
    <SelectField
      {...props}
      label="Assignee"
      placeholder="Choose a member"
      isSearchable
      options={useAtomValue(assigneeOptionsAtom)}
    />
  );
}
