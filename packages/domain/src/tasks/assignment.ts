import { ValidationError } from '../errors';
import { isAssignable } from '../members/permissions';
import type { Member } from '../members/schemas';

export function assertAssignable(member: Member | undefined): asserts member is Member {
  if (!member || !isAssignable(member)) {
    throw new ValidationError({ assigneeId: 'Choose an active member who has the assignee role' });
  }
}

export function assertDueInFuture(dueAt: string, now: string): void {
  if (dueAt < now) throw new ValidationError({ dueAt: 'The due time is in the past. Choose a later one.' });
}

/** Returns `preferredSiteId` if `assignee` belongs to it, else their only site, else null. */
export function selectSiteId(assignee: Member, preferredSiteId: string | null): string | null {
  if (preferredSiteId !== null && assignee.siteIds.includes(preferredSiteId)) return preferredSiteId;
  return assignee.siteIds.length === 1 ? (assignee.siteIds[0] ?? null) : null;
}
