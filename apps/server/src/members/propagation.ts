import type { Member } from '@trm/domain/members/schemas';
import type { Write } from '../db/write';
import { reroutePendingRequests } from '../requests/rerouting';
import { pauseUnrunnableSchedules } from '../schedules/pausing';

/** Applies everything that follows from `member` joining, leaving or changing roles. */
export async function propagateMemberChange(write: Write, member: Member): Promise<void> {
  write.recordChange('member', member.id, [write.orgId]);
  await reroutePendingRequests(write);
  await pauseUnrunnableSchedules(write, member);
}
