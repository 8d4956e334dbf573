import type { FormField } from '@trm/domain/forms/schemas';
import { taskSchema, type Task } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import { sql, type Expression, type SqlBool } from 'kysely';
import { precompileFragment } from '../db/expressions';
import type { MemberWrite } from '../db/write';
import { selectAttempts, selectHistory } from '../history/queries';
import { isVisibleTask } from './visibility';

interface LockedTask {
  task: Task;
  /** The fields of the task's pinned template version. */
  fields: FormField[];
}

type LockedRow = Task & { fields: FormField[] | null; isStale: boolean };

const TASK_KEYS = taskSchema.keyof().options;

// After a lock wait the task's row is current, but subqueries still read the older snapshot. `xmin` reveals that.
const LOCKED_COLUMNS = precompileFragment(sql`
  tasks.*, ${selectAttempts('tasks')} as attempts, ${selectHistory('tasks')} as history,
  (
    select fields from template_versions
    where org_id = tasks.org_id and template_id = tasks.template_id and version = tasks.template_version
  ) as fields,
  tasks.xmin <> (select xmin from tasks as snapshot where org_id = tasks.org_id and id = tasks.id) as is_stale
`);

/** Locks and loads the visible tasks that meet `condition`, in id order. */
export async function lockTasks({ db, actor }: MemberWrite, condition: Expression<SqlBool>): Promise<LockedTask[]> {
  const query = sql<LockedRow>`
    select ${LOCKED_COLUMNS} from tasks where ${isVisibleTask(actor)} and (${condition}) order by id for no key update
  `;
  let { rows } = await query.execute(db);
  // A row that is already locked cannot be stale again.
  while (rows.some(({ isStale }) => isStale)) ({ rows } = await query.execute(db));
  return rows.map((row) => ({ task: pick(row, TASK_KEYS), fields: row.fields ?? [] }));
}
