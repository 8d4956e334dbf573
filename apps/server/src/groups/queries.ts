import { NotFoundError } from '@trm/domain/errors';
import type { TaskGroup } from '@trm/domain/groups/schemas';
import { summariseTaskGroup } from '@trm/domain/groups/summary';
import type { ReadContext } from '../db/selection';
import { selectVisibleTasks } from '../tasks/queries';

export async function getTaskGroup(context: ReadContext, groupId: string): Promise<TaskGroup> {
  const copies = await selectVisibleTasks(context).selectAll().where('groupId', '=', groupId).orderBy('id').execute();
  const group = summariseTaskGroup(copies, context.now);
  if (!group) throw new NotFoundError('task');
  return group;
}
