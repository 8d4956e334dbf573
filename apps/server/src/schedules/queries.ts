import { hasPermission } from '@trm/domain/members/permissions';
import { getLastRunDate, MEMBERS_TARGET, type StoredSchedule } from '@trm/domain/schedules/planning';
import { previewRuns } from '@trm/domain/schedules/recurrence';
import { scheduleSchema, type Preview, type PreviewInput, type Schedule } from '@trm/domain/schedules/schemas';
import type { Roster } from '@trm/domain/schedules/status';
import { pick } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import { applySelection, requireRecord, type ReadContext, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import type { Write } from '../db/write';
import { selectMembers } from '../members/queries';
import { selectSites } from '../sites/queries';

type ScheduleQuery<Row> = SelectQueryBuilder<Tables, 'schedules', Row>;

const PUBLIC_COLUMNS = scheduleSchema.keyof().options;

export function presentSchedule(schedule: StoredSchedule): Schedule {
  return pick(schedule, PUBLIC_COLUMNS);
}

/** A schedule is visible to its creator and to admins. */
function selectVisibleSchedules({ db, actor }: ReadContext): ScheduleQuery<object> {
  const schedules = db.selectFrom('schedules').where('orgId', '=', actor.orgId);
  return hasPermission(actor, 'administer') ? schedules : schedules.where('creatorId', '=', actor.id);
}

export function selectVisibleSchedule(context: ReadContext, scheduleId: string): ScheduleQuery<StoredSchedule> {
  return selectVisibleSchedules(context).selectAll().where('id', '=', scheduleId);
}

export const loadSchedules: RecordLoader<Schedule> = (context, selection) =>
  applySelection(selectVisibleSchedules(context).select(PUBLIC_COLUMNS), selection).execute();

/** Selects the organisation's schedules, and locks those that match in id order. */
export function selectSchedulesForUpdate({ db, orgId }: Write): ScheduleQuery<StoredSchedule> {
  return db.selectFrom('schedules').selectAll().where('orgId', '=', orgId).orderBy('id').forUpdate();
}

/** Locks every member: members are locked before a schedule, whose recipients are known only once it is locked. */
export async function lockRoster({ db, orgId }: Write): Promise<Roster> {
  const members = await selectMembers(db, orgId).orderBy('id').forShare().execute();
  return { members, sites: await selectSites(db, orgId).execute() };
}

export async function previewSchedule(
  context: ReadContext,
  { after = context.now, scheduleId, ...recurrence }: PreviewInput,
): Promise<Preview> {
  if (scheduleId === undefined) return previewRuns(recurrence, { after });
  const schedule = requireRecord(await selectVisibleSchedule(context, scheduleId).execute(), 'schedule');
  return previewRuns(recurrence, { after, afterDate: getLastRunDate(schedule, MEMBERS_TARGET) });
}
