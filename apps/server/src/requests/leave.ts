import { addMilliseconds } from '@trm/domain/durations';
import { hasPermission } from '@trm/domain/members/permissions';
import { getDatePart, getDateRange, type DateRange } from '@trm/domain/requests/date-ranges';
import { absenceSchema, type Absence, type LeaveImpact } from '@trm/domain/requests/leave';
import type { RequestSummary } from '@trm/domain/requests/schemas';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import { ACTIVE_STATUSES } from '@trm/domain/tasks/status';
import { Temporal } from 'temporal-polyfill';
import { acquireLock } from '../db/locks';
import { applySelection, requireRecord, type ReadContext, type RecordLoader } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { getOrganisation } from '../organisations/queries';
import { loadRequests } from './queries';

/** Recent, current and future absences. Empty for a member who may not view them. */
export const loadAbsences: RecordLoader<Absence> = async ({ db, actor, now }, selection) => {
  if (!hasPermission(actor, 'viewAbsences')) return [];
  const absences = db
    .selectFrom('absences')
    .select(absenceSchema.keyof().options)
    .where('orgId', '=', actor.orgId)
    .where('endDate', '>=', getDatePart(addMilliseconds(now, -CACHE_RETENTION_MS)));
  return applySelection(absences, selection).execute();
};

export async function insertAbsence(write: Write, memberId: string, dateRange: DateRange): Promise<void> {
  const absence = { ...dateRange, id: write.createId(), orgId: write.orgId, memberId };
  await write.db.insertInto('absences').values(absence).execute();
  write.recordChange('absence', absence.id, [write.orgId]);
}

/** Returns the actor's leave requests that end on or after `startDate`. No other can be added until `write` commits. */
export async function lockOwnLeave({ db, orgId, actor }: MemberWrite, startDate: string): Promise<RequestSummary[]> {
  await acquireLock(db, `${orgId}:leave:${actor.id}`);
  return db
    .selectFrom('requests')
    .selectAll()
    .where((eb) => eb.and({ orgId, requesterId: actor.id, isLeave: true }))
    .where('endDate', '>=', startDate)
    .execute();
}

/** Counts tasks from every creator, since the approver needs the whole workload. It reveals nothing else of them. */
export async function getLeaveImpact(context: ReadContext, requestId: string): Promise<LeaveImpact> {
  const request = requireRecord(await loadRequests(context, { ids: [requestId] }), 'request');
  const dateRange = getDateRange(request);
  if (!dateRange) return { dueTaskCount: 0 };

  const { timezone } = await getOrganisation(context.db, request.orgId);
  const getDayStart = (date: Temporal.PlainDate): string => date.toZonedDateTime(timezone).toInstant().toString();
  return context.db
    .selectFrom('tasks')
    .select((eb) => eb.fn.countAll<number>().as('dueTaskCount'))
    .where('orgId', '=', request.orgId)
    .where('assigneeId', '=', request.requesterId)
    .where('status', 'in', ACTIVE_STATUSES)
    .where('dueAt', '>=', getDayStart(Temporal.PlainDate.from(dateRange.startDate)))
    .where('dueAt', '<', getDayStart(Temporal.PlainDate.from(dateRange.endDate).add({ days: 1 })))
    .executeTakeFirstOrThrow();
}
