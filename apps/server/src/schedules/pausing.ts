import type { Member } from '@trm/domain/members/schemas';
import type { Schedule } from '@trm/domain/schedules/schemas';
import { findPauseReason, listPauseMessages, type Roster } from '@trm/domain/schedules/status';
import { sql, type SqlBool } from 'kysely';
import { updateRows } from '../db/bulk';
import type { Write } from '../db/write';
import { selectMembers } from '../members/queries';
import { selectSites } from '../sites/queries';
import { selectSchedulesForUpdate } from './queries';

/** Pauses those of the locked `schedules` that cannot run, sends the reason, and returns their ids. */
export async function pauseIfUnrunnable(
  write: Write,
  schedules: readonly Schedule[],
  roster: Roster,
): Promise<Set<string>> {
  const rows: Pick<Schedule, 'id' | 'paused' | 'pauseReason'>[] = [];
  for (const schedule of schedules) {
    const pauseReason = findPauseReason(schedule, roster);
    if (pauseReason === null) continue;
    rows.push({ id: schedule.id, paused: true, pauseReason });
    for (const { memberId, message } of listPauseMessages(schedule, pauseReason, roster)) {
      // An admin who changes a member cannot see that it stops a schedule.
      write.queueNotification(memberId, message, { includeActor: true });
    }
  }
  await updateRows(write.db, 'schedules', write.orgId, rows);
  return new Set(rows.map(({ id }) => id));
}

/** Pauses the schedules that the change to `member` left without a creator or without recipients. */
export async function pauseUnrunnableSchedules(write: Write, member: Member): Promise<void> {
  const { db, orgId } = write;
  const involvesMember = sql<SqlBool>`(
    creator_id = ${member.id}
    or task_draft ->> 'assigneeId' = ${member.id}
    or task_draft -> 'audience' -> 'memberIds' ? ${member.id}
    or task_draft -> 'audience' -> 'siteIds' ?| ${member.siteIds}
  )`;
  const schedules = await selectSchedulesForUpdate(write)
    .where('paused', '=', false)
    .where('nextRunAt', 'is not', null)
    .where(involvesMember)
    .execute();
  if (schedules.length === 0) return;

  const roster = { members: await selectMembers(db, orgId).execute(), sites: await selectSites(db, orgId).execute() };
  await pauseIfUnrunnable(write, schedules, roster);
}
