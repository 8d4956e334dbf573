import CircleCheck from '@lucide/icons/icons/circle-check';
import Plus from '@lucide/icons/icons/plus';
import Send from '@lucide/icons/icons/send';
import { isPending } from '@trm/domain/requests/transitions';
import { partition } from 'es-toolkit';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, FloatingButton } from '../../../ui/Button';
import type { ListSelection } from '../../../ui/ListDetail';
import { useNow } from '../../../ui/now';
import { EmptyState } from '../../../ui/states';
import { usePermission } from '../../sync/records';
import { refusedRequestsAtom } from '../refused-requests';
import { toRequestFilter, UNFILTERED_CHOICES, type RequestChoices } from './filters';
import { useFilteredRequests, type RequestParty } from './own-requests';
import { RequestList, type RequestListItem } from './RequestList';

interface ListSettings {
  defaultChoices: RequestChoices;
  allRequestsHref: string;
  emptyState: ReactNode;
}

const SETTINGS_BY_PARTY: Record<RequestParty, ListSettings> = {
  requesterId: {
    defaultChoices: UNFILTERED_CHOICES,
    allRequestsHref: '/requests',
    emptyState: (
      <EmptyState icon={Send} title="No requests yet" message="What you ask for, such as leave, appears here." />
    ),
  },
  approverId: {
    defaultChoices: { ...UNFILTERED_CHOICES, status: 'pending' },
    allRequestsHref: '/requests?status=pending',
    emptyState: (
      <EmptyState icon={CircleCheck} title="Nothing to approve" message="Requests that wait for you appear here." />
    ),
  },
};

function createSection(heading: string, items: readonly RequestListItem[]): RequestListItem[] {
  return items.length === 0 ? [] : [{ id: heading, heading }, ...items];
}

/** Home's list of the requests that the member made, or of those routed to them. */
export function OwnRequestList({ party, ...selection }: ListSelection & { party: RequestParty }): ReactNode {
  const { defaultChoices, allRequestsHref, emptyState } = SETTINGS_BY_PARTY[party];
  const now = useNow();
  const canDecide = usePermission('decideRequests');
  const refusedRequests = useAtomValue(refusedRequestsAtom);
  const [choices, setChoices] = useState(defaultChoices);
  const filter = useMemo(() => toRequestFilter(choices, now), [choices, now]);
  const { requests, olderRequests } = useFilteredRequests(party, filter);

  const items = useMemo(() => {
    const [pendingRequests, finishedRequests] = partition(requests, isPending);
    return [
      ...createSection('Needs your attention', party === 'requesterId' ? refusedRequests : []),
      ...createSection('Awaiting a decision', pendingRequests),
      ...createSection('Finished', finishedRequests),
    ];
  }, [requests, refusedRequests, party]);

  return (
    <>
      <RequestList
        {...selection}
        items={items}
        serverList={olderRequests}
        choices={choices}
        defaultChoices={defaultChoices}
        onChoose={setChoices}
        action={
          canDecide && <Button variant="text" label="All requests" onPress={() => router.push(allRequestsHref)} />
        }
        emptyState={emptyState}
      />
      {party === 'requesterId' && (
        <FloatingButton label="New request" icon={Plus} onPress={() => router.push('/requests/new')} />
      )}
    </>
  );
}
