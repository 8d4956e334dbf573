import { isAssignable } from '@trm/domain/members/permissions';
import type { Member } from '@trm/domain/members/schemas';
import { atom } from 'jotai';
import type { Option } from '../../ui/choices';
import { tableAtoms, useRecord } from '../sync/records';

export const sortedMembersAtom = atom((get) =>
  [...get(tableAtoms.member).values()].sort((left, right) => left.name.localeCompare(right.name)),
);

export function toMemberOption({ id, name, email }: Member): Option<string> {
  return { value: id, label: name, description: email ?? undefined };
}

export const assigneeOptionsAtom = atom((get) => get(sortedMembersAtom).filter(isAssignable).map(toMemberOption));

export function useMemberName(memberId: string | null): string {
  return useRecord('member', memberId)?.name ?? 'A colleague';
}
