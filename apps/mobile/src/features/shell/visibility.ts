import { hasPermission, type Permission } from '@trm/domain/members/permissions';
import { atom, type Atom } from 'jotai';
import { actorAtom } from '../sync/records';

export function createPermissionAtom(permission: Permission): Atom<boolean> {
  return atom((get) => hasPermission(get(actorAtom), permission));
}

/** Derives the menu `entries` that the member may see. */
export function createVisibleEntriesAtom<Entry extends { isVisibleAtom?: Atom<boolean> }>(
  entries: Entry[],
): Atom<Entry[]> {
  return atom((get) => entries.filter(({ isVisibleAtom }) => !isVisibleAtom || get(isVisibleAtom)));
}
