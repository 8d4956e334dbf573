import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { ProblemError } from '@trm/domain/errors';
import { assertRedeemable } from '@trm/domain/members/invites';
import { INVITE_CODE_LENGTH, type CreateInviteInput, type Invite, type Member } from '@trm/domain/members/schemas';
import type { Account } from '@trm/domain/sign-in/schemas';
import type { Database } from '../db/database';
import { applySelection, requireRecord, type RecordLoader } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { enqueueMail } from '../mail/jobs';
import { getOrganisation } from '../organisations/queries';
import { addMember } from './commands';
import { selectMembers } from './queries';

const INVITE_LIFETIME_DAYS = 7;
// Without 0, O, 1, I and L, which are easily confused.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function generateInviteCode(): string {
  const randomValues = crypto.getRandomValues(new Uint32Array(INVITE_CODE_LENGTH));
  return Array.from(randomValues, (value) => CODE_ALPHABET.charAt(value % CODE_ALPHABET.length)).join('');
}

export const loadPendingInvites: RecordLoader<Invite> = ({ db, actor }, selection) => {
  const invites = db.selectFrom('invites').selectAll().where('orgId', '=', actor.orgId);
  return applySelection(invites.where('used', '=', false).where('revoked', '=', false), selection).execute();
};

/** Finds the invite with `code`. Should two organisations draw the same code, the one for `email` wins. */
export async function getInviteByCode(db: Database, code: string, email: string): Promise<Invite> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .orderBy((eb) => eb('email', '=', email), 'desc')
    .executeTakeFirst();
  if (!invite)
    throw new ProblemError(404, 'invite-not-found', 'There is no invite with this code. Check it and try again.');
  return invite;
}

async function assertNotMember({ db, orgId }: Write, email: string): Promise<void> {
  const member = await selectMembers(db, orgId).where('email', '=', email).executeTakeFirst();
  if (!member) return;
  const message = member.active
    ? `${email} is already a member.`
    : `${email} is a deactivated member. An admin can reactivate them in Members.`;
  throw new ProblemError(409, 'already-a-member', message, { email: message });
}

/** Creates and e-mails an invite. It replaces any pending invite for the same address. */
export async function createInvite(write: MemberWrite, input: CreateInviteInput, publicUrl: string): Promise<Invite> {
  const { db, orgId, actor } = write;
  const { email, roles } = input;
  await assertNotMember(write, email);
  await db
    .updateTable('invites')
    .set({ revoked: true })
    .where('orgId', '=', orgId)
    .where('email', '=', email)
    .where('used', '=', false)
    .execute();

  const invite: Invite = {
    id: input.id ?? write.createId(),
    orgId,
    code: generateInviteCode(),
    email,
    roles,
    expiresAt: addMilliseconds(write.now, INVITE_LIFETIME_DAYS * DAY_MS),
    used: false,
    revoked: false,
  };
  await db.insertInto('invites').values(invite).execute();

  const organisation = await getOrganisation(db, orgId);
  await enqueueMail(db, {
    to: email,
    subject: `Join ${organisation.name}`,
    text: [
      `${actor.name} invited you to join ${organisation.name}.`,
      `Your invite code is ${invite.code}`,
      `Open the app or ${publicUrl}, sign in with this e-mail address and enter the code.`,
      `It works once, for ${INVITE_LIFETIME_DAYS} days.`,
    ].join('\n\n'),
  });
  return invite;
}

export async function revokeInvite({ db, orgId }: Write, inviteId: string): Promise<Invite> {
  const invites = await db
    .updateTable('invites')
    .set({ revoked: true })
    .where('orgId', '=', orgId)
    .where('id', '=', inviteId)
    .where('used', '=', false)
    .returningAll()
    .execute();
  return requireRecord(invites, 'invite');
}

/** Requires `MEMBERSHIP_LOCK`, under which the invite is read again. */
export async function redeemInvite(write: Write, code: string, account: Account, memberName: string): Promise<Member> {
  const invite = await getInviteByCode(write.db, code, account.email);
  assertRedeemable(invite, account.email, write.now);
  await assertNotMember(write, account.email);
  await write.db
    .updateTable('invites')
    .set({ used: true })
    .where('orgId', '=', write.orgId)
    .where('id', '=', invite.id)
    .execute();
  return addMember(write, { id: account.memberId, name: memberName, roles: invite.roles });
}
