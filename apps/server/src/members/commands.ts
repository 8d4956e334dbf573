import { ConflictError } from '@trm/domain/errors';
import { assertPermission } from '@trm/domain/members/permissions';
import type { Member, UpdateMemberInput } from '@trm/domain/members/schemas';
import { sql, type SqlBool } from 'kysely';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { getAccount } from '../sign-in/queries';
import { propagateMemberChange } from './propagation';
import { selectMembers } from './queries';

/** The `lockName` of every write that adds or changes a member, since the last-admin rule spans them all. */
export const MEMBERSHIP_LOCK = 'membership';

export async function addMember(write: Write, details: Pick<Member, 'id' | 'name' | 'roles'>): Promise<Member> {
  const { email } = await getAccount(write.db, details.id);
  const member = { ...details, orgId: write.orgId, email, active: true, siteIds: [] };
  await write.db.insertInto('members').values(member).execute();
  await propagateMemberChange(write, member);
  return member;
}

async function assertAdminRemains({ db, orgId }: Write): Promise<void> {
  const admin = await selectMembers(db, orgId)
    .where(sql<SqlBool>`active and 'admin' = any(roles)`)
    .limit(1)
    .executeTakeFirst();
  if (!admin) {
    throw new ConflictError('last-admin', 'The organisation needs an active admin. Make somebody else an admin first.');
  }
}

export async function updateMember(write: MemberWrite, memberId: string, input: UpdateMemberInput): Promise<Member> {
  const { db, orgId, actor } = write;
  const isOwnRename = memberId === actor.id && input.roles === undefined && input.active === undefined;
  if (!isOwnRename) assertPermission(actor, 'administer');

  const storedMember = requireRecord(
    await selectMembers(db, orgId).where('id', '=', memberId).forNoKeyUpdate().execute(),
    'member',
  );
  const { name = storedMember.name, roles = storedMember.roles, active = storedMember.active } = input;
  await db
    .updateTable('members')
    .set({ name, roles, active })
    .where('orgId', '=', orgId)
    .where('id', '=', memberId)
    .execute();
  await assertAdminRemains(write);

  const member = { ...storedMember, name, roles, active };
  await propagateMemberChange(write, member);
  return member;
}
