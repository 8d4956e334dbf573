import { FIGURE_FILTERS, FIGURE_NAMES, toPeriodFilter, ZERO_FIGURES } from '@trm/domain/overview/figures';
import type { Figures, Overview, OverviewQuery, Period } from '@trm/domain/overview/schemas';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { ReadContext } from '../db/selection';
import { getOrganisation } from '../organisations/queries';
import { COUNTED_AT, matchesTaskFilter } from '../tasks/filters';
import { isVisibleTask } from '../tasks/visibility';
import { buildPeriod, listTrendPeriods, selectPeriodIndex } from './periods';

type FigureRow = Figures &
  (
    | { dimension: 'total' }
    | { dimension: 'site'; siteId: string | null }
    | { dimension: 'assignee'; assigneeId: string }
    | { dimension: 'period'; periodIndex: number }
  );

/** Counts every figure in every dimension in one scan, so that they all describe the same moment. */
async function loadFigureRows(
  { db, actor, now }: ReadContext,
  filter: TaskFilter,
  trendPeriods: readonly Period[],
): Promise<FigureRow[]> {
  const counts = FIGURE_NAMES.map(
    (name) => sql`count(*) filter (where ${matchesTaskFilter(FIGURE_FILTERS[name], now)})::integer as ${sql.ref(name)}`,
  );
  const sums = FIGURE_NAMES.map((name) => sql`sum(${sql.ref(name)}) as ${sql.ref(name)}`);
  // PostgreSQL cannot run grouping sets in parallel, so a plain aggregate reduces the rows first.
  const { rows } = await sql<FigureRow>`
    select site_id, assignee_id, period_index, ${sql.join(sums)},
      case
        when grouping(site_id) = 0 then 'site'
        when grouping(assignee_id) = 0 then 'assignee'
        when grouping(period_index) = 0 then 'period'
        else 'total'
      end as dimension
    from (
      select site_id, assignee_id, ${selectPeriodIndex(COUNTED_AT, trendPeriods)} as period_index, ${sql.join(counts)}
      from tasks
      where ${isVisibleTask(actor)} and ${matchesTaskFilter(filter, now)}
      group by site_id, assignee_id, period_index
    ) as counts
    group by grouping sets ((), site_id, assignee_id, period_index)
    having count(*) > 0
  `.execute(db);
  return rows;
}

function toFigures(row: Figures = ZERO_FIGURES): Figures {
  return pick(row, FIGURE_NAMES);
}

export async function getOverview(context: ReadContext, query: OverviewQuery): Promise<Overview> {
  const timeZone = query.timezone ?? (await getOrganisation(context.db, context.actor.orgId)).timezone;
  const firstDay = Temporal.PlainDate.from(query.startDate);
  const lastDay = Temporal.PlainDate.from(query.endDate);
  const period = buildPeriod(firstDay, lastDay, timeZone);
  const trendPeriods = listTrendPeriods(firstDay, lastDay, timeZone);
  const rows = await loadFigureRows(context, { ...toPeriodFilter(period), siteId: query.siteId }, trendPeriods);

  return {
    period,
    totals: toFigures(rows.find((row) => row.dimension === 'total')),
    bySite: rows.filter((row) => row.dimension === 'site').map((row) => ({ siteId: row.siteId, ...toFigures(row) })),
    byAssignee: rows
      .filter((row) => row.dimension === 'assignee')
      .map((row) => ({ assigneeId: row.assigneeId, ...toFigures(row) })),
    trend: trendPeriods.map((trendPeriod, index) => ({
      ...trendPeriod,
      ...toFigures(rows.find((row) => row.dimension === 'period' && row.periodIndex === index)),
    })),
  };
}
