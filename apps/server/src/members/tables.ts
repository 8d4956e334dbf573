import type { Invite, Member } from '@trm/domain/members/schemas';

/** A member as stored, with the e-mail address that some callers may not see. */
export type StoredMember = Member & { email: string };

declare module '../db/tables' {
  interface Tables {
    members: StoredMember;
    invites: Invite;
  }
}
