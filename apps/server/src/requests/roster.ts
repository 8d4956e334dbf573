import type { Roster } from '@trm/domain/requests/routing';
import { sql, type SqlBool } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { Write } from '../db/write';
import { selectMembers } from '../members/queries';

const LOCK_FUNCTIONS = { shared: 'pg_advisory_xact_lock_shared', exclusive: 'pg_advisory_xact_lock' };

/**
 * A new request is routed under the `shared` lock, and rerouting holds the `exclusive` one. So a request either sees a
 * change of members, approvers or leave, or is seen by it. Take this after member rows and before request rows.
 */
export async function lockRouting({ db, orgId }: Write, mode: keyof typeof LOCK_FUNCTIONS): Promise<void> {
  await sql`select ${sql.id(LOCK_FUNCTIONS[mode])}(hashtextextended(${`${orgId}:routing`}, 0))`.execute(db);
}

/** Loads who can take requests on the current date in `timezone`. The routing lock must be held. */
export async function loadRoster({ db, orgId, now }: Write, timezone: string): Promise<Roster> {
  const today = Temporal.Instant.from(now).toZonedDateTimeISO(timezone).toPlainDate().toString();
  const members = await selectMembers(db, orgId)
    .where(sql<SqlBool>`active and roles && '{approver,admin}'`)
    .execute();
  const absences = await db
    .selectFrom('absences')
    .select('memberId')
    .where('orgId', '=', orgId)
    .where('startDate', '<=', today)
    .where('endDate', '>=', today)
    .execute();
  return { members, absentMemberIds: new Set(absences.map(({ memberId }) => memberId)) };
}
