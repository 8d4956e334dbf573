import Banknote from '@lucide/icons/icons/banknote';
import { pettyCashSchema, type PettyCashTotal } from '@trm/domain/overview/schemas';
import { parseISO } from 'date-fns/parseISO';
import { sumBy, uniqBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ListHeading, ListRow } from '../../ui/list';
import { formatCount, LOCALE } from '../../ui/locale';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { formatAmount } from '../requests/request-text';
import { usePermission } from '../sync/records';
import { useServerQuery } from '../sync/server-data';
import { QueryContent } from './QueryContent';

const monthFormat = new Intl.DateTimeFormat(LOCALE, { month: 'long', year: 'numeric' });

type MonthRowProps = Pick<PettyCashTotal, 'month' | 'from' | 'to'> & { currencyTotals: PettyCashTotal[] };

function MonthRow({ month, from, to, currencyTotals }: MonthRowProps): ReactNode {
  const monthName = monthFormat.format(parseISO(month));
  const filter = { status: 'approved', hasAmount: 'true', decidedFrom: from, decidedTo: to };
  const requestCount = sumBy(currencyTotals, (total) => total.requestCount);
  const amounts = currencyTotals.map(({ amount, currency }) => formatAmount(amount, currency));
  return (
    <ListRow
      title={monthName}
      subtitle={formatCount(requestCount, 'request')}
      trailing={<Text variant="titleMedium">{amounts.join(' + ')}</Text>}
      onPress={() => router.push({ pathname: '/requests', params: { ...filter, title: `Petty cash · ${monthName}` } })}
    />
  );
}

function MonthList({ totals }: { totals: PettyCashTotal[] }): ReactNode {
  const isAdmin = usePermission('administer');
  if (totals.length === 0) {
    return (
      <EmptyState
        icon={Banknote}
        title="No approved petty cash"
        message="The approved requests that you can see are added up here, month by month."
      />
    );
  }
  return (
    <ScrollView>
      <ListHeading title={isAdmin ? 'Approved in the last 12 months' : 'Your requests and approvals, last 12 months'} />
      {uniqBy(totals, ({ month }) => month).map(({ month, from, to }) => (
        <MonthRow
          key={month}
          month={month}
          from={from}
          to={to}
          currencyTotals={totals.filter((total) => total.month === month)}
        />
      ))}
    </ScrollView>
  );
}

export function PettyCashOverview(): ReactNode {
  const query = useServerQuery({ path: '/overview/pettyCash', schema: pettyCashSchema });
  return <QueryContent query={query}>{({ totals }) => <MonthList totals={totals} />}</QueryContent>;
}
