import type { TaskFilter } from '../tasks/schemas';
import { figuresSchema, type FigureName, type Figures, type Period } from './schemas';

export const FIGURE_NAMES = figuresSchema.keyof().options;

/** A figure is the count of a list filter, so the list that it opens cannot disagree with it. */
export const FIGURE_FILTERS: Record<FigureName, TaskFilter> = {
  onTime: { timeliness: 'on_time' },
  late: { timeliness: 'late' },
  overdue: { overdue: true },
  awaitingReview: { status: ['submitted'] },
  flagged: { flagged: true },
};

export const ZERO_FIGURES: Figures = { onTime: 0, late: 0, overdue: 0, awaitingReview: 0, flagged: 0 };

export function toPeriodFilter({ from, to }: Period): TaskFilter {
  return { countedFrom: from, countedTo: to };
}

export function toSiteFilter(siteId: string | null): TaskFilter {
  return siteId === null ? { hasSite: false } : { siteId };
}

/** The denominator of the on-time rate: tasks that are submitted or past their due time. */
export function countRatedTasks({ onTime, late, overdue }: Figures): number {
  return onTime + late + overdue;
}

/** A whole percentage, rounded down so that 100 means every task. Null if no task is rated. */
export function getOnTimePercentage(figures: Figures): number | null {
  const ratedCount = countRatedTasks(figures);
  return ratedCount === 0 ? null : Math.floor((figures.onTime * 100) / ratedCount);
}
