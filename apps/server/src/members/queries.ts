import { hasPermission } from '@trm/domain/members/permissions';
import { memberSchema, type Member } from '@trm/domain/members/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { isAnyOf } from '../db/expressions';
import { applySelection, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import type { Write } from '../db/write';
import type { StoredMember } from './tables';

const MEMBER_COLUMNS = memberSchema.keyof().options;

export function selectMembers(db: Database, orgId: string): SelectQueryBuilder<Tables, 'members', StoredMember> {
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('orgId', '=', orgId);
}

export const loadMembers: RecordLoader<Member> = async ({ db, actor }, selection) => {
  const members = await applySelection(selectMembers(db, actor.orgId), selection).execute();
  if (hasPermission(actor, 'viewEmails')) return members;
  return members.map((member) => (member.id === actor.id ? member : { ...member, email: null }));
};

/** Locks the members `memberIds` against deactivation and role changes until `write` commits. Unknown ids are absent. */
export async function lockMembers(
  { db, orgId }: Write,
  memberIds: readonly string[],
): Promise<Map<string, StoredMember>> {
  if (memberIds.length === 0) return new Map();
  const members = await selectMembers(db, orgId).where(isAnyOf('id', memberIds)).orderBy('id').forShare().execute();
  return new Map(members.map((member) => [member.id, member]));
}

export async function lockMember(write: Write, memberId: string): Promise<StoredMember | undefined> {
  return (await lockMembers(write, [memberId])).get(memberId);
}
