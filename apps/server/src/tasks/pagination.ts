import type { Page } from '@trm/domain/pagination';
import { idSchema, instantSchema } from '@trm/domain/primitives';
import type { TaskListQuery, TaskSummary } from '@trm/domain/tasks/schemas';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { buildPage, decodeCursor } from '../db/pagination';
import type { ReadContext } from '../db/selection';
import type { Tables } from '../db/tables';
import { matchesTaskFilter } from './filters';
import { listTaskGrants } from './visibility';

export type TaskQuery<Row> = SelectQueryBuilder<Tables, 'tasks', Row>;

/** The filters whose own index reads few tasks, whoever asks. */
const SELECTIVE_FILTERS = ['assigneeId', 'creatorId', 'siteId', 'batchId', 'groupId', 'scheduleId'] as const;
const duePositionSchema = z.tuple([instantSchema, idSchema]);

function selectPage<Row>(tasks: TaskQuery<Row>, query: TaskListQuery, now: string): TaskQuery<Row> {
  const { cursor, limit, order } = query;
  const page = tasks
    .where(matchesTaskFilter(query, now))
    .orderBy('tasks.dueAt', order)
    .orderBy('tasks.id', order)
    .limit(limit + 1);
  if (!cursor) return page;
  const [dueAt, id] = decodeCursor(cursor, duePositionSchema);
  return page.where((eb) =>
    eb(eb.refTuple('tasks.dueAt', 'tasks.id'), order === 'asc' ? '>' : '<', eb.tuple(dueAt, id)),
  );
}

/**
 * Narrows `tasks` to the first page of each of the actor's grants, which together contain the requested page.
 * One index serves each grant in due order, whereas their disjunction would scan the whole organisation.
 */
function narrowByGrants<Row>(context: ReadContext, tasks: TaskQuery<Row>, query: TaskListQuery): TaskQuery<Row> {
  const grants = SELECTIVE_FILTERS.some((name) => query[name]) ? null : listTaskGrants(context.actor);
  if (!grants) return tasks;
  const taskIds = context.db.selectFrom('tasks').select('id').where('orgId', '=', context.actor.orgId);
  const pages = grants.map(({ column, ids }) => {
    const page = selectPage(taskIds.where(sql<SqlBool>`${column} = granted_id`), query, context.now);
    return sql`select page.id from unnest(${ids}) as granted_id, lateral ${page} as page`;
  });
  return tasks.where(sql<SqlBool>`tasks.id = any(array(${sql.join(pages, sql` union all `)}))`);
}

/** Filters the visible `tasks` and returns one page, sorted by due time and id. */
export async function paginateTasks<Row extends Pick<TaskSummary, 'id' | 'dueAt'>>(
  context: ReadContext,
  tasks: TaskQuery<Row>,
  query: TaskListQuery,
): Promise<Page<Row>> {
  const rows = await selectPage(narrowByGrants(context, tasks, query), query, context.now).execute();
  return buildPage<Row>(rows, query.limit, ({ dueAt, id }) => [dueAt, id]);
}
