import { hasPermission, type Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export function isOwnTask(actor: Actor): RawBuilder<SqlBool> {
  return sql`(tasks.assignee_id = ${actor.id} or tasks.creator_id = ${actor.id})`;
}

/** A task is visible to its assignee, its creator, its site's lead and admins. Every read of `tasks` applies this. */
export function isVisibleTask(actor: Actor): RawBuilder<SqlBool> {
  const isInOrganisation = sql<SqlBool>`tasks.org_id = ${actor.orgId}`;
  if (hasPermission(actor, 'administer')) return isInOrganisation;
  const ledSiteIds = sql`array(select sites.id from sites where sites.org_id = ${actor.orgId} and sites.lead_id = ${actor.id})`;
  return sql`(${isInOrganisation} and (${isOwnTask(actor)} or tasks.site_id = any(${ledSiteIds})))`;
}
