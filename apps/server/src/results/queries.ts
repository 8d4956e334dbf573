import type { TemplatePin } from '@trm/domain/forms/schemas';
import type { Page } from '@trm/domain/pagination';
import { buildAnswerColumns } from '@trm/domain/results/columns';
import type { AnswerColumn, ResultResponse, ResultRow, ResultSummary } from '@trm/domain/results/schemas';
import type { TaskFilter, TaskListQuery } from '@trm/domain/tasks/schemas';
import { sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { ReadContext } from '../db/selection';
import type { Tables } from '../db/tables';
import { loadPinnedVersions } from '../forms/queries';
import { matchesTaskFilter } from '../tasks/filters';
import { paginateTasks } from '../tasks/pagination';
import { selectVisibleTasks } from '../tasks/queries';

/** A subquery for the latest response of each row of `parentTable`. */
export function selectLatestResponse(parentTable: keyof Tables): RawBuilder<ResultResponse | null> {
  return sql`(
    select json_build_object('values', "values", 'notes', notes, 'flaggedFieldIds', flagged_field_ids)
    from responses
    where org_id = ${sql.ref(`${parentTable}.orgId`)} and parent_id = ${sql.ref(`${parentTable}.id`)}
    order by attempt desc
    limit 1
  )`;
}

export function listResults(context: ReadContext, query: TaskListQuery): Promise<Page<ResultRow>> {
  const results = selectVisibleTasks(context).selectAll('tasks').select(selectLatestResponse('tasks').as('response'));
  return paginateTasks(context, results, query);
}

export async function loadAnswerColumns(
  { db, actor }: ReadContext,
  pins: readonly TemplatePin[],
): Promise<AnswerColumn[]> {
  const versionsById = await loadPinnedVersions(db, actor.orgId, pins);
  return buildAnswerColumns(versionsById.values());
}

export async function summariseResults(context: ReadContext, filter: TaskFilter): Promise<ResultSummary> {
  const countsByVersion = await selectVisibleTasks(context)
    .where(matchesTaskFilter(filter, context.now))
    .select(({ fn }) => [
      'templateId',
      'templateVersion',
      fn.countAll<number>().as('taskCount'),
      fn.countAll<number>().filterWhere('status', 'in', ['submitted', 'accepted']).as('submittedCount'),
      fn.countAll<number>().filterWhere('flagged', '=', true).as('flaggedCount'),
    ])
    .groupBy(['templateId', 'templateVersion'])
    .execute();
  return {
    columns: await loadAnswerColumns(context, countsByVersion),
    taskCount: sumBy(countsByVersion, ({ taskCount }) => taskCount),
    submittedCount: sumBy(countsByVersion, ({ submittedCount }) => submittedCount),
    flaggedCount: sumBy(countsByVersion, ({ flaggedCount }) => flaggedCount),
  };
}
