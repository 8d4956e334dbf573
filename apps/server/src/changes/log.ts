import { sql } from 'kysely';
import { formatInstant } from '../db/expressions';
import { requireRecord, type ReadContext } from '../db/selection';
import type { Tables } from '../db/tables';
import { listScopes, type FeedPosition } from './cursor';

export const CHANGES_PER_PAGE = 500;
const PAGE_SIZE = sql.lit(CHANGES_PER_PAGE);

type LogEntry = Pick<Tables['changes'], 'kind' | 'recordId' | 'version' | 'changedAt'>;

export interface LogPage {
  head: FeedPosition;
  /** In version order. A page ends on a version boundary, so it may exceed `CHANGES_PER_PAGE`. */
  entries: LogEntry[];
}

interface LogRow extends Pick<FeedPosition, 'version' | 'changedAt'> {
  positionChangedAt: string | null;
  entries: LogEntry[];
}

/**
 * Reads the actor's log entries after `position`. Returns null if the log no longer leads on from there: it is pruned
 * from the oldest version up, and after a database restore a version is missing or has another time.
 */
export async function readLogPage({ db, actor }: ReadContext, position: FeedPosition): Promise<LogPage | null> {
  const roles = actor.roles.join();
  if (position.roles !== roles) return null;

  const scopes = sql`unnest(array[${sql.join(listScopes(actor))}]::uuid[]) as scope_id`;
  const unreadChanges = sql`changes where org_id = head.org_id and scope = scope_id and version > ${position.version}`;
  // Each scope is read separately, so that it is one ordered range of the primary key.
  const { rows } = await sql<LogRow>`
    select version, changed_at,
      (select changed_at from changes where org_id = head.org_id and version = ${position.version} limit 1)
        as position_changed_at,
      to_json(array(
        select json_build_object(
          'kind', kind, 'recordId', record_id, 'version', version, 'changedAt', ${formatInstant('changedAt')}
        )
        from ${scopes}, lateral (select * from ${unreadChanges} and version <= end_version order by version) as entry
        order by version
      )) as entries
    from organisation_versions as head, least(head.version, (
      select version
      from ${scopes}, lateral (select version from ${unreadChanges} order by version limit ${PAGE_SIZE}) as entry
      order by version offset ${PAGE_SIZE} - 1 limit 1
    )) as end_version
    where org_id = ${actor.orgId}
  `.execute(db);
  const { version, changedAt, positionChangedAt, entries } = requireRecord(rows, 'organisation');
  const expectedChangedAt = position.version === version ? changedAt : positionChangedAt;
  return position.changedAt === expectedChangedAt ? { head: { version, changedAt, roles }, entries } : null;
}
