import { overviewQuerySchema, overviewSchema } from '@trm/domain/overview/schemas';
import { useState, type ReactNode } from 'react';
import { DEVICE_TIME_ZONE } from '../../ui/locale';
import { useNow } from '../../ui/now';
import { useServerQuery } from '../sync/server-data';
import type { Breakdown } from './breakdowns';
import { OverviewFilters, type OverviewChoices } from './OverviewFilters';
import { resolveDateRange } from './periods';
import { QueryContent } from './QueryContent';
import { TaskFigures } from './TaskFigures';

export function TaskOverview(): ReactNode {
  const [choices, setChoices] = useState<OverviewChoices>({ period: 'last-30-days' });
  const [breakdown, setBreakdown] = useState<Breakdown>('site');
  const { period, siteId } = choices;
  const range = resolveDateRange(period, useNow());
  const periodError = overviewQuerySchema.safeParse(range).error?.issues[0]?.message;
  const query = useServerQuery({
    path: '/overview',
    query: { ...range, siteId, timezone: DEVICE_TIME_ZONE },
    schema: overviewSchema,
    enabled: periodError === undefined,
  });

  return (
    <>
      <OverviewFilters choices={choices} periodError={periodError} onChange={setChoices} />
      {periodError === undefined && (
        <QueryContent query={query}>
          {(overview) => (
            <TaskFigures overview={overview} siteId={siteId} breakdown={breakdown} onBreakdownChange={setBreakdown} />
          )}
        </QueryContent>
      )}
    </>
  );
}
