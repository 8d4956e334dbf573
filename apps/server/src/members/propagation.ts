import type { Member } from '@trm/domain/members/schemas';
import type { Write } from '../db/write';

/** Applies everything that follows from `member` joining, leaving or changing roles. */
export function propagateMemberChange(write: Write, member: Member): Promise<void> {
  write.recordChange('member', member.id, [write.orgId]);
  return Promise.resolve();
}
