import Stamp from '@lucide/icons/icons/stamp';
import { REQUEST_STATUSES, requestSchema } from '@trm/domain/requests/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { ListSelection } from '../../../ui/ListDetail';
import { useNow } from '../../../ui/now';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { useDebouncedValue } from '../../../ui/use-debounced-value';
import { ExportButton } from '../../exports/ExportButton';
import { useServerList } from '../../sync/server-data';
import { toRequestFilter, UNFILTERED_CHOICES, type RequestChoices } from './filters';
import { RequestList } from './RequestList';
import { RequestPane } from './RequestPane';

type LinkFilter = Record<string, string>;

function ServerRequestList({ linkFilter, ...selection }: ListSelection & { linkFilter: LinkFilter }): ReactNode {
  // A single status in the link only presets the status choice. Its other parameters always apply.
  const presetStatus = REQUEST_STATUSES.find((status) => status === linkFilter.status);
  const defaultChoices: RequestChoices = { ...UNFILTERED_CHOICES, status: presetStatus ?? 'all' };
  const [choices, setChoices] = useState(defaultChoices);
  const chosenFilter = toRequestFilter({ ...choices, search: useDebouncedValue(choices.search) }, useNow());
  const query = { ...linkFilter, ...(presetStatus && { status: null }), ...chosenFilter };
  const requests = useServerList({ path: '/requests', query, schema: requestSchema });

  return (
    <RequestList
      {...selection}
      items={requests.items}
      serverList={requests}
      choices={choices}
      defaultChoices={defaultChoices}
      onChoose={setChoices}
      action={<ExportButton variant="text" label="Export" path="/requests/export" query={query} />}
      emptyState={
        <EmptyState icon={Stamp} title="No requests here" message="Try another status, or come back later." />
      }
    />
  );
}

/** Every request that the member may see, narrowed by the route's parameters. */
export function AllRequestsScreen(): ReactNode {
  const { title = 'All requests', ...linkFilter } = useLocalSearchParams<LinkFilter>();
  return (
    <Screen title={title} layout="fill">
      <RequestPane renderList={(selection) => <ServerRequestList linkFilter={linkFilter} {...selection} />} />
    </Screen>
  );
}
