import { hasPermission, type Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The columns that make a request a member's own. */
export const PARTY_COLUMNS = ['requests.requesterId', 'requests.approverId'] as const;

export function isOwnRequest(actor: Actor): RawBuilder<SqlBool> {
  return sql`${actor.id} in (${sql.join(PARTY_COLUMNS.map((column) => sql.ref(column)))})`;
}

/** A request is visible to its requester, its approver and admins. Every member's read of `requests` applies this. */
export function isVisibleRequest(actor: Actor): RawBuilder<SqlBool> {
  const isInOrganisation = sql<SqlBool>`requests.org_id = ${actor.orgId}`;
  return hasPermission(actor, 'administer') ? isInOrganisation : sql`(${isInOrganisation} and ${isOwnRequest(actor)})`;
}
