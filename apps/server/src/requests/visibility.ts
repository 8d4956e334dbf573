import { hasPermission, type Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export function isOwnRequest(actor: Actor): RawBuilder<SqlBool> {
  return sql`(requests.requester_id = ${actor.id} or requests.approver_id = ${actor.id})`;
}

/** A request is visible to its requester, its approver and admins. Every member's read of `requests` applies this. */
export function isVisibleRequest(actor: Actor): RawBuilder<SqlBool> {
  const isInOrganisation = sql<SqlBool>`requests.org_id = ${actor.orgId}`;
  return hasPermission(actor, 'administer') ? isInOrganisation : sql`(${isInOrganisation} and ${isOwnRequest(actor)})`;
}
