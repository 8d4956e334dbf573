import { ValidationError } from '@trm/domain/errors';
import { applyScheduleChanges, buildSchedule } from '@trm/domain/schedules/editing';
import { refreshNextRun, type StoredSchedule } from '@trm/domain/schedules/planning';
import type { CreateScheduleInput, Schedule, UpdateScheduleInput } from '@trm/domain/schedules/schemas';
import { hasDueRun } from '@trm/domain/schedules/status';
import { getSiteIds, type TaskDraft } from '@trm/domain/schedules/task-draft';
import { assertAssignable } from '@trm/domain/tasks/assignment';
import { isEqual, pick } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { insertRows, updateRows } from '../db/bulk';
import { isAnyOf } from '../db/expressions';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { findTemplate } from '../forms/queries';
import { lockMember } from '../members/queries';
import { selectSites } from '../sites/queries';
import { lockRecipients } from '../sites/recipients';
import { runSchedules } from './generation';
import { enqueueUpcomingRun } from './jobs';
import { lockRoster, presentSchedule, selectSchedulesForUpdate, selectVisibleSchedule } from './queries';

/** Checks the ids in `draft` that differ from `previous`. An unchanged template, say, may have been archived since. */
async function assertValidReferences(write: Write, draft: TaskDraft, previous?: TaskDraft): Promise<void> {
  const { assigneeId, audience, templateId } = draft;
  if (assigneeId !== null && assigneeId !== previous?.assigneeId) assertAssignable(await lockMember(write, assigneeId));
  if (audience !== null && !isEqual(audience, previous?.audience)) {
    const recipients = await lockRecipients(write, audience);
    if (recipients.length === 0) throw new ValidationError({ audience: 'None of these people can be given tasks' });
  }
  if (templateId !== null && templateId !== previous?.templateId) {
    const template = await findTemplate(write.db, write.orgId, templateId);
    if (!template || template.archived) {
      throw new ValidationError({ templateId: 'This form is archived or does not exist. Choose another.' });
    }
  }
}

async function lockSchedule(write: MemberWrite, scheduleId: string): Promise<StoredSchedule> {
  return requireRecord(await selectVisibleSchedule(write, scheduleId).forUpdate().execute(), 'schedule');
}

export async function createSchedule(write: MemberWrite, input: CreateScheduleInput): Promise<Schedule> {
  const { db, orgId, now } = write;
  await assertValidReferences(write, input.taskDraft);
  const siteIds = getSiteIds(input.taskDraft);
  const schedule = buildSchedule(input, await selectSites(db, orgId).where(isAnyOf('id', siteIds)).execute(), write);
  await insertRows(db, 'schedules', [schedule]);
  await enqueueUpcomingRun(db, schedule.nextRunAt, now);
  return presentSchedule(schedule);
}

/** Edits, pauses or resumes a schedule. A catch-up task exists by the time that this commits. */
export async function updateSchedule(
  write: MemberWrite,
  scheduleId: string,
  changes: UpdateScheduleInput,
): Promise<Schedule> {
  const { db, orgId, now } = write;
  const roster = await lockRoster(write);
  const previous = await lockSchedule(write, scheduleId);
  const schedule = applyScheduleChanges(previous, changes, { ...write, ...roster });
  await assertValidReferences(write, schedule.taskDraft, previous.taskDraft);
  await updateRows(db, 'schedules', orgId, [schedule]);
  if (schedule.paused) return presentSchedule(schedule);

  if (hasDueRun(schedule, now)) await runSchedules(write, [schedule], roster);
  const advancedSchedule = await lockSchedule(write, scheduleId);
  await enqueueUpcomingRun(db, advancedSchedule.nextRunAt, now);
  return presentSchedule(advancedSchedule);
}

export async function deleteSchedule(write: MemberWrite, scheduleId: string): Promise<Schedule> {
  const schedule = await lockSchedule(write, scheduleId);
  await write.db.deleteFrom('schedules').where('orgId', '=', write.orgId).where('id', '=', scheduleId).execute();
  return presentSchedule(schedule);
}

/** Recomputes the next run of each schedule that goes to `siteId`. To be called after its time zone changes. */
export async function refreshSiteSchedules(write: Write, siteId: string): Promise<void> {
  const { db, orgId, now } = write;
  const schedules = await selectSchedulesForUpdate(write)
    .where(sql<SqlBool>`task_draft -> 'audience' -> 'siteIds' ? ${siteId}`)
    .execute();
  const sites = await selectSites(db, orgId).execute();
  const rows = schedules.map((schedule) => pick(refreshNextRun(schedule, sites, now), ['id', 'nextRunAt']));
  await updateRows(db, 'schedules', orgId, rows);
  for (const runAt of new Set(rows.map(({ nextRunAt }) => nextRunAt))) await enqueueUpcomingRun(db, runAt, now);
}
