import { hasPermission, type Permission } from '@trm/domain/members/permissions';
import { atom, type Atom } from 'jotai';
import { actorAtom, tableAtoms } from '../sync/records';

export function createPermissionAtom(permission: Permission): Atom<boolean> {
  return atom((get) => hasPermission(get(actorAtom), permission));
}

/** Whether the member sees other people's work: as a creator, an admin or a site's lead. */
export const canOverseeAtom = atom((get) => {
  const actor = get(actorAtom);
  return (
    hasPermission(actor, 'reviewTasks') || [...get(tableAtoms.site).values()].some(({ leadId }) => leadId === actor.id)
  );
});

/** Derives the menu `entries` that the member may see. */
export function createVisibleEntriesAtom<Entry extends { isVisibleAtom?: Atom<boolean> }>(
  entries: Entry[],
): Atom<Entry[]> {
  return atom((get) => entries.filter(({ isVisibleAtom }) => !isVisibleAtom || get(isVisibleAtom)));
}
