import { hasPermission, type Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A batch and its source rows are visible to its creator and admins. Every read of `import_batches` applies this. */
export function isVisibleBatch(actor: Actor): RawBuilder<SqlBool> {
  const isInOrganisation = sql<SqlBool>`import_batches.org_id = ${actor.orgId}`;
  if (hasPermission(actor, 'administer')) return isInOrganisation;
  return sql`(${isInOrganisation} and import_batches.creator_id = ${actor.id})`;
}
