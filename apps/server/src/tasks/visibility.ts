import { hasPermission, type Actor } from '@trm/domain/members/permissions';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The columns that make a task a member's own. */
export const OWNER_COLUMNS = ['assigneeId', 'creatorId'] as const;

/** Access to the rows whose `column` holds one of the ids in the SQL array `ids`. */
export interface Grant {
  column: RawBuilder<string>;
  ids: RawBuilder<string[]>;
}

/** A task is visible to its assignee, its creator, its site's lead and admins. Returns null for an admin. */
export function listTaskGrants(actor: Actor): Grant[] | null {
  if (hasPermission(actor, 'administer')) return null;
  return [
    ...OWNER_COLUMNS.map((column): Grant => ({
      column: sql.ref(`tasks.${column}`),
      ids: sql`array[${actor.id}::uuid]`,
    })),
    {
      column: sql.ref('tasks.siteId'),
      ids: sql`array(select sites.id from sites where sites.org_id = ${actor.orgId} and sites.lead_id = ${actor.id})`,
    },
  ];
}

/** Every read of `tasks` applies this. With the query's `filter`, a member's own list gets a condition that plans faster. */
export function isVisibleTask(actor: Actor, filter: TaskFilter = {}): RawBuilder<SqlBool> {
  const isInOrganisation = sql<SqlBool>`tasks.org_id = ${actor.orgId}`;
  const ownerColumn = OWNER_COLUMNS.find((column) => filter[column] === actor.id);
  if (ownerColumn) return sql`(${isInOrganisation} and ${sql.ref(`tasks.${ownerColumn}`)} = ${actor.id})`;
  const conditions = listTaskGrants(actor)?.map(({ column, ids }) => sql`${column} = any(${ids})`);
  return conditions ? sql`(${isInOrganisation} and (${sql.join(conditions, sql` or `)}))` : isInOrganisation;
}
