import { getOnTimePercentage, toPeriodFilter, toSiteFilter } from '@trm/domain/overview/figures';
import type { Overview } from '@trm/domain/overview/schemas';
import { compareNames } from '@trm/domain/sites/names';
import type { RecordTables } from '@trm/domain/sync/records';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { sortBy } from 'es-toolkit';
import type { FigureScope } from './figures';
import { formatPeriod } from './periods';

export type Breakdown = 'site' | 'person' | 'date';

function sortByOnTimeRate(rows: FigureScope[]): FigureScope[] {
  const rowsByLabel = [...rows].sort((left, right) => compareNames(left.label, right.label));
  return sortBy(rowsByLabel, [({ figures }) => getOnTimePercentage(figures) ?? Infinity]);
}

/** The rows of one breakdown of the tasks that match `filter`: lowest on-time rate first, or latest date first. */
export function listBreakdownRows(
  { bySite, byAssignee, trend }: Overview,
  breakdown: Breakdown,
  filter: TaskFilter,
  tables: Pick<RecordTables, 'site' | 'member'>,
): FigureScope[] {
  switch (breakdown) {
    case 'site':
      return sortByOnTimeRate(
        bySite.map(({ siteId, ...figures }) => ({
          label: siteId === null ? 'No site' : (tables.site.get(siteId)?.name ?? 'A site'),
          figures,
          filter: { ...filter, ...toSiteFilter(siteId) },
        })),
      );
    case 'person':
      return sortByOnTimeRate(
        byAssignee.map(({ assigneeId, ...figures }) => ({
          label: tables.member.get(assigneeId)?.name ?? 'A colleague',
          figures,
          filter: { ...filter, assigneeId },
        })),
      );
    case 'date':
      return trend
        .map((point) => ({
          label: formatPeriod(point),
          figures: point,
          filter: { ...filter, ...toPeriodFilter(point) },
        }))
        .reverse();
  }
}
