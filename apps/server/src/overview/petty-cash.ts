import type { PettyCashTotal } from '@trm/domain/overview/schemas';
import { sql } from 'kysely';
import type { ReadContext } from '../db/selection';
import { getOrganisation } from '../organisations/queries';
import { isVisibleRequest } from '../requests/visibility';
import { listRecentMonths, selectPeriodIndex } from './periods';

const MONTH_COUNT = 12;

/** Sums the approved amounts that the actor may see, by month of approval and currency, latest month first. */
export async function listPettyCashTotals({ db, actor, now }: ReadContext): Promise<PettyCashTotal[]> {
  const { timezone } = await getOrganisation(db, actor.orgId);
  const months = listRecentMonths(now, MONTH_COUNT, timezone);
  const rows = await db
    .selectFrom('requests')
    .select((eb) => [
      selectPeriodIndex(eb.ref('decidedAt'), months).as('monthIndex'),
      'currency',
      sql<string>`sum(amount)::text`.as('amount'),
      eb.fn.countAll<number>().as('requestCount'),
    ])
    .where(isVisibleRequest(actor))
    .where('status', '=', 'approved')
    .where('amount', 'is not', null)
    .where('decidedAt', '>=', months[0]?.from ?? now)
    .groupBy(['monthIndex', 'currency'])
    .orderBy('monthIndex', 'desc')
    .orderBy('currency')
    .execute();

  return rows.flatMap(({ monthIndex, ...total }) => {
    const month = months[monthIndex];
    return month ? { ...total, month: month.startDate.slice(0, 'YYYY-MM'.length), from: month.from, to: month.to } : [];
  });
}
