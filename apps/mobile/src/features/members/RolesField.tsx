import { ROLES, type Role } from '@trm/domain/members/schemas';
import { capitalize, xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Checkbox } from '../../ui/choices';
import { FieldFrame } from '../../ui/FieldFrame';
import type { FieldBinding } from '../../ui/input-form';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  admin: 'Manages members and settings, and sees everything',
  creator: 'Builds forms, hands out tasks and reviews them',
  assignee: 'Is given tasks and completes them',
  approver: 'Approves or rejects requests',
};

export function formatRoles(roles: readonly Role[]): string {
  return roles.map((role) => capitalize(role)).join(', ');
}

export function RolesField({ value, error, onChange }: FieldBinding<Role[]>): ReactNode {
  return (
    <FieldFrame label="Roles" error={error}>
      {ROLES.map((role) => (
        <Checkbox
          key={role}
          label={capitalize(role)}
          description={ROLE_DESCRIPTIONS[role]}
          value={value.includes(role)}
          onChange={() => onChange(xor(value, [role]))}
        />
      ))}
    </FieldFrame>
  );
}
