import type { Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isVisibleTask } from '../tasks/visibility';

/** Events, responses and photos are visible to whoever may see the record whose id is in `parentIdColumn`. */
export function hasVisibleParent(actor: Actor, parentIdColumn: string): RawBuilder<SqlBool> {
  return sql`exists (select from tasks where tasks.id = ${sql.ref(parentIdColumn)} and ${isVisibleTask(actor)})`;
}
