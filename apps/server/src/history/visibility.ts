import type { Actor } from '@trm/domain/members/permissions';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isVisibleRequest } from '../requests/visibility';
import { isVisibleTask } from '../tasks/visibility';

/** Events, responses and photos are visible to whoever may see the record whose id is in `parentIdColumn`. */
export function hasVisibleParent(actor: Actor, parentIdColumn: string): RawBuilder<SqlBool> {
  const parentId = sql.ref(parentIdColumn);
  // One `exists`, because PostgreSQL may answer a plain one by hashing every visible parent.
  return sql`exists (
    select from tasks where tasks.id = ${parentId} and ${isVisibleTask(actor)}
    union all select from requests where requests.id = ${parentId} and ${isVisibleRequest(actor)}
  )`;
}
