import { addMilliseconds } from '@trm/domain/durations';
import type { Page } from '@trm/domain/pagination';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import { CACHE_RETENTION_MS } from '@trm/domain/sync/records';
import type { Task, TaskCount, TaskFilter, TaskListQuery, TaskSummary } from '@trm/domain/tasks/schemas';
import { FINISHED_STATUSES } from '@trm/domain/tasks/status';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../db/pagination';
import { applySelection, type ReadContext, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import { selectAttempts, selectHistory } from '../history/queries';
import { matchesTaskFilter } from './filters';
import { isOwnTask, isVisibleTask } from './visibility';

type TaskQuery<Row> = SelectQueryBuilder<Tables, 'tasks', Row>;

const DETAIL_COLUMNS = [selectAttempts('tasks').as('attempts'), selectHistory('tasks').as('history')] as const;
const duePositionSchema = z.tuple([instantSchema, idSchema]);

export function selectVisibleTasks({ db, actor }: ReadContext): TaskQuery<object> {
  return db.selectFrom('tasks').where(isVisibleTask(actor));
}

function selectTaskDetails(context: ReadContext): TaskQuery<Task> {
  return selectVisibleTasks(context).selectAll('tasks').select(DETAIL_COLUMNS);
}

export const loadTasks: RecordLoader<Task> = (context, selection) =>
  applySelection(selectTaskDetails(context), selection).execute();

/** The tasks that belong in the actor's device cache: their own, unless finished long ago. */
export const loadCachedTasks: RecordLoader<Task> = (context, selection) => {
  const retainedSince = addMilliseconds(context.now, -CACHE_RETENTION_MS);
  const tasks = selectTaskDetails(context)
    .where(isOwnTask(context.actor))
    .where((eb) => eb.or([eb('status', 'not in', FINISHED_STATUSES), eb('updatedAt', '>', retainedSince)]));
  return applySelection(tasks, selection).execute();
};

/** Filters `tasks` and returns one page, sorted by due time and id. */
export async function paginateTasks<Row extends Pick<TaskSummary, 'id' | 'dueAt'>>(
  tasks: TaskQuery<Row>,
  { cursor, limit, order, ...filter }: TaskListQuery,
  now: string,
): Promise<Page<Row>> {
  let query = tasks
    .where(matchesTaskFilter(filter, now))
    .orderBy('tasks.dueAt', order)
    .orderBy('tasks.id', order)
    .limit(limit + 1);
  if (cursor) {
    const [dueAt, id] = decodeCursor(cursor, duePositionSchema);
    query = query.where((eb) =>
      eb(eb.refTuple('tasks.dueAt', 'tasks.id'), order === 'asc' ? '>' : '<', eb.tuple(dueAt, id)),
    );
  }
  return buildPage<Row>(await query.execute(), limit, ({ dueAt, id }) => [dueAt, id]);
}

export function listTasks(context: ReadContext, query: TaskListQuery): Promise<Page<TaskSummary>> {
  return paginateTasks(selectVisibleTasks(context).selectAll('tasks'), query, context.now);
}

export function countTasks(context: ReadContext, filter: TaskFilter): Promise<TaskCount> {
  return selectVisibleTasks(context)
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where(matchesTaskFilter(filter, context.now))
    .executeTakeFirstOrThrow();
}
