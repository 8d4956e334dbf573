import ChartColumn from '@lucide/icons/icons/chart-column';
import { toPeriodFilter } from '@trm/domain/overview/figures';
import type { Overview } from '@trm/domain/overview/schemas';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../ui/states';
import { Tab, TabBar } from '../../ui/Tabs';
import { VirtualList } from '../../ui/VirtualList';
import { useRecord, useTable } from '../sync/records';
import { BreakdownHeader, BreakdownRow } from './BreakdownRow';
import { listBreakdownRows, type Breakdown } from './breakdowns';
import type { FigureScope } from './figures';
import { formatPeriod } from './periods';
import { Totals } from './Totals';
import { TrendChart } from './TrendChart';

type OverviewItem = 'summary' | 'header' | FigureScope;

const STICKY_HEADER_INDICES = [1];

interface TaskFiguresProps {
  overview: Overview;
  /** The site to which `overview` is limited. */
  siteId: string | undefined;
  breakdown: Breakdown;
  onBreakdownChange: (breakdown: Breakdown) => void;
}

export function TaskFigures({ overview, siteId, breakdown, onBreakdownChange }: TaskFiguresProps): ReactNode {
  const tables = { site: useTable('site'), member: useTable('member') };
  const site = useRecord('site', siteId ?? null);
  const filter = { ...toPeriodFilter(overview.period), siteId };
  const label = compact([site?.name, formatPeriod(overview.period)]).join(' · ');

  const hasSiteBreakdown = siteId === undefined && overview.bySite.some((row) => row.siteId !== null);
  const breakdowns: Breakdown[] = hasSiteBreakdown ? ['site', 'person', 'date'] : ['person', 'date'];
  const selectedBreakdown = breakdowns.includes(breakdown) ? breakdown : 'person';

  if (overview.byAssignee.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title="No tasks in this period"
        message="A task counts from the day on which it is submitted or falls due. Try another period."
      />
    );
  }

  const summary = (
    <>
      <Totals scope={{ label, figures: overview.totals, filter }} />
      <TrendChart trend={overview.trend} />
      <TabBar>
        {breakdowns.map((name) => (
          <Tab
            key={name}
            label={`By ${name}`}
            isSelected={name === selectedBreakdown}
            onPress={() => onBreakdownChange(name)}
          />
        ))}
      </TabBar>
    </>
  );
  const items: OverviewItem[] = [
    'summary',
    'header',
    ...listBreakdownRows(overview, selectedBreakdown, filter, tables),
  ];
  const renderItem = ({ item }: { item: OverviewItem }): ReactElement => {
    if (item === 'summary') return summary;
    return item === 'header' ? <BreakdownHeader /> : <BreakdownRow scope={item} />;
  };

  return (
    <VirtualList
      data={items}
      getItemType={(item) => (typeof item === 'string' ? item : 'row')}
      renderItem={renderItem}
      stickyHeaderIndices={STICKY_HEADER_INDICES}
    />
  );
}
