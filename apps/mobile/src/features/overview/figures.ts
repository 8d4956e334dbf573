import { FIGURE_FILTERS, getOnTimePercentage } from '@trm/domain/overview/figures';
import type { FigureName, Figures } from '@trm/domain/overview/schemas';
import type { TaskFilter } from '@trm/domain/tasks/schemas';
import { formatNumber, LOCALE } from '../../ui/locale';
import type { Tone } from '../../ui/theme';
import { openTaskList } from '../tasks/list/TasksScreen';

/** The figures of some tasks, with the filter that selects those tasks. */
export interface FigureScope {
  label: string;
  figures: Figures;
  filter: TaskFilter;
}

export const FIGURE_APPEARANCE: Record<FigureName, { label: string; tone: Tone }> = {
  onTime: { label: 'On time', tone: 'success' },
  late: { label: 'Late', tone: 'warning' },
  overdue: { label: 'Overdue', tone: 'danger' },
  awaitingReview: { label: 'Awaiting review', tone: 'info' },
  flagged: { label: 'Flagged', tone: 'warning' },
};

const percentFormat = new Intl.NumberFormat(LOCALE, { style: 'percent' });

/** On time is shown as a rate, and the other figures as counts. */
export function formatFigure(name: FigureName, figures: Figures): string {
  if (name !== 'onTime') return formatNumber(figures[name]);
  const percentage = getOnTimePercentage(figures);
  return percentage === null ? '–' : percentFormat.format(percentage / 100);
}

export function getFigureTone(name: FigureName, figures: Figures): Tone | 'faint' | undefined {
  if (name === 'onTime') return undefined;
  return figures[name] === 0 ? 'faint' : FIGURE_APPEARANCE[name].tone;
}

export function openFigure(name: FigureName, { label, filter }: FigureScope): void {
  openTaskList(`${FIGURE_APPEARANCE[name].label} · ${label}`, { ...filter, ...FIGURE_FILTERS[name] });
}
