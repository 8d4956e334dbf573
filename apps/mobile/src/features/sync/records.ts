import { hasPermission, type Permission } from '@trm/domain/members/permissions';
import type { Member } from '@trm/domain/members/schemas';
import type { Organisation } from '@trm/domain/organisations/schemas';
import { RECORD_KINDS, type RecordKind, type RecordsByKind, type RecordTables } from '@trm/domain/sync/records';
import { atom, useAtomValue, type Atom } from 'jotai';
import { sessionAtom } from '../sign-in/session';
import { syncStateAtom } from './client';

/** One atom per kind, so that a change to tasks does not render what shows only members. */
export const tableAtoms = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, atom((get) => get(syncStateAtom).tables[kind])]),
) as {
  [Kind in RecordKind]: Atom<RecordTables[Kind]>;
};

const cachedActorAtom = atom((get) => get(tableAtoms.member).get(get(sessionAtom)?.memberId ?? ''));
const cachedOrganisationAtom = atom((get) => get(tableAtoms.organisation).get(get(sessionAtom)?.orgId ?? ''));

/** Whether `actorAtom` and `organisationAtom` can be read. `SyncGate` renders its children only then. */
export const isCacheUsableAtom = atom(
  (get) => get(cachedActorAtom) !== undefined && get(cachedOrganisationAtom) !== undefined,
);

function createRequiredAtom<Value>(optionalAtom: Atom<Value | undefined>, name: string): Atom<Value> {
  return atom((get) => {
    const value = get(optionalAtom);
    if (value === undefined) throw new Error(`${name} was read outside SyncGate`);
    return value;
  });
}

export const actorAtom = createRequiredAtom(cachedActorAtom, 'actorAtom');
export const organisationAtom = createRequiredAtom(cachedOrganisationAtom, 'organisationAtom');

export function useTable<Kind extends RecordKind>(kind: Kind): RecordTables[Kind] {
  return useAtomValue<RecordTables[Kind]>(tableAtoms[kind]);
}

export function useRecord<Kind extends RecordKind>(kind: Kind, id: string | null): RecordsByKind[Kind] | undefined {
  const table: ReadonlyMap<string, RecordsByKind[Kind]> = useTable(kind);
  return id === null ? undefined : table.get(id);
}

/** The signed-in member. */
export function useActor(): Member {
  return useAtomValue(actorAtom);
}

export function useOrganisation(): Organisation {
  return useAtomValue(organisationAtom);
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useActor(), permission);
}
