import type { Member } from '../members/schemas';
import { hasPermission } from '../members/permissions';
import { resolveAudience } from '../sites/audience';
import type { Site } from '../sites/schemas';
import type { AddressedMessage } from '../tasks/notifications';
import { canManage } from '../tasks/permissions';
import type { PauseReason, Schedule } from './schemas';
import { getAudience } from './task-draft';

export type ScheduleStatus = 'active' | 'paused' | 'blocked' | 'ended';

/** The members and sites from which a schedule picks its recipients. */
export interface Roster {
  members: readonly Member[];
  sites: readonly Site[];
}

export const PAUSE_REASON_MESSAGES: Record<PauseReason, string> = {
  'no-recipients': 'Nobody was left to do it. Check who it goes to, then resume it.',
  'creator-unavailable': 'Its creator left or lost the role. An admin can resume it to take it over.',
};

export function getScheduleStatus({ nextRunAt, paused, pauseReason }: Schedule): ScheduleStatus {
  if (nextRunAt === null) return 'ended';
  if (!paused) return 'active';
  return pauseReason === null ? 'paused' : 'blocked';
}

export function hasDueRun({ nextRunAt }: Schedule, now: string): boolean {
  return nextRunAt !== null && nextRunAt <= now;
}

/** Returns the schedule's creator if they can still review its tasks. */
export function findAvailableCreator(schedule: Schedule, { members }: Roster): Member | undefined {
  return members.find((member) => member.id === schedule.creatorId && member.active && canManage(member, schedule));
}

/** Returns why `schedule` cannot run, or null if it can. */
export function findPauseReason(schedule: Schedule, roster: Roster): PauseReason | null {
  if (!findAvailableCreator(schedule, roster)) return 'creator-unavailable';
  const recipients = resolveAudience(getAudience(schedule.taskDraft), roster.members, roster.sites);
  return recipients.length === 0 ? 'no-recipients' : null;
}

/** Names the selected members and open sites for which a run would create no task. */
export function listUnreachedNames({ taskDraft }: Schedule, { members, sites }: Roster): string[] {
  const audience = getAudience(taskDraft);
  const unreachedIds = new Set(audience.type === 'members' ? audience.memberIds : audience.siteIds);
  for (const { member, site } of resolveAudience(audience, members, sites)) unreachedIds.delete(site?.id ?? member.id);
  const openSites = sites.filter(({ closed }) => !closed);
  return [...members, ...openSites].filter(({ id }) => unreachedIds.has(id)).map(({ name }) => name);
}

/** Addresses the creator, or the admins if the creator is the `reason`. */
export function listPauseMessages(schedule: Schedule, reason: PauseReason, { members }: Roster): AddressedMessage[] {
  const memberIds =
    reason === 'creator-unavailable'
      ? members.filter((member) => member.active && hasPermission(member, 'administer')).map(({ id }) => id)
      : [schedule.creatorId];
  return memberIds.map((memberId) => ({
    memberId,
    message: {
      title: 'A schedule was paused',
      body: `${schedule.taskDraft.title}: ${PAUSE_REASON_MESSAGES[reason]}`,
      data: { kind: 'schedule_paused', scheduleId: schedule.id },
    },
  }));
}
