import CloudCheck from '@lucide/icons/icons/cloud-check';
import type { QueueEntry } from '@trm/sync/queue-entry';
import { atom, useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormError, SubmitButton, useAction } from '../../ui/input-form';
import { ListHeading } from '../../ui/list';
import { formatCount } from '../../ui/locale';
import { ActionBar, Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { VirtualList } from '../../ui/VirtualList';
import { parkedEntriesAtom, syncStateAtom, useSyncClient, waitingEntriesAtom } from './client';
import { QueueEntryRow } from './QueueEntryRow';

interface Heading {
  id: string;
  count: number;
  isUrgent: boolean;
}

function createSection(title: string, entries: QueueEntry[], isUrgent: boolean): (Heading | QueueEntry)[] {
  return entries.length > 0 ? [{ id: title, count: entries.length, isUrgent }, ...entries] : [];
}

const listItemsAtom = atom((get) => [
  ...createSection('Not sent', get(parkedEntriesAtom), true),
  ...createSection('Waiting to send', get(waitingEntriesAtom), false),
]);

function renderItem({ item }: { item: Heading | QueueEntry }): ReactElement {
  if ('command' in item) return <QueueEntryRow key={item.id} entry={item} />;
  return <ListHeading title={item.id} count={item.count} isUrgent={item.isUrgent} />;
}

function SyncActionBar(): ReactNode {
  const client = useSyncClient();
  const parkedEntries = useAtomValue(parkedEntriesAtom);
  const { unreadableEntryCount } = useAtomValue(syncStateAtom);
  const syncAction = useAction(() => client.syncNow());
  const retryAllAction = useAction(() => {
    for (const { id } of parkedEntries) client.retryEntry(id);
  });

  const notice = (
    <>
      {unreadableEntryCount > 0 && (
        <Banner
          tone="warning"
          message={`This version of the app can’t read ${formatCount(unreadableEntryCount, 'saved change')}. Nothing has been deleted. Update the app, or tell your admin.`}
        />
      )}
      <FormError form={retryAllAction} />
    </>
  );
  return (
    <ActionBar notice={notice}>
      {parkedEntries.length > 1 && <Button label="Retry all" onPress={retryAllAction.submit} />}
      <SubmitButton form={syncAction} label="Sync now" />
    </ActionBar>
  );
}

export function SyncScreen(): ReactNode {
  const items = useAtomValue(listItemsAtom);
  return (
    <Screen title="Sync" layout="fill" footer={<SyncActionBar />}>
      {items.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="Everything is sent"
          message="Work that you do offline waits here until there is a connection."
        />
      ) : (
        <VirtualList data={items} keyExtractor={({ id }) => id} renderItem={renderItem} />
      )}
    </Screen>
  );
}
