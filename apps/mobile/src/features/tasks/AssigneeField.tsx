import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../../ui/input-form';
import { SelectField } from '../../ui/SelectField';
import { assigneeOptionsAtom } from '../members/member-names';
import { LeaveWarning, type DueTimeProps } from '../requests/leave/LeaveWarning';

export function AssigneeField({ dueAt, ...binding }: FieldBinding<string> & DueTimeProps): ReactNode {
  const options = useAtomValue(assigneeOptionsAtom);
  return (
    <>
      <SelectField {...binding} label="Assignee" placeholder="Choose a member" isSearchable options={options} />
      <LeaveWarning memberIds={[binding.value]} dueAt={dueAt} />
    </>
  );
}
