import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import { router, usePathname } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import type { Action } from '../../ui/Button';
import { formatCount, formatNumber } from '../../ui/locale';
import { omittedCountsAtom, parkedEntriesAtom, useIsOffline, waitingEntriesAtom } from './client';

const SYNC_PATH = '/settings/sync';

const parkedCountAtom = atom((get) => get(parkedEntriesAtom).length);
const waitingCountAtom = atom((get) => get(waitingEntriesAtom).length);

function createOpenSyncAction(label: string): Action {
  return { label, onPress: () => router.navigate(SYNC_PATH) };
}

function OfflineBanners(): ReactNode {
  const waitingCount = useAtomValue(waitingCountAtom);
  const { assignedTasks, createdTasks } = useAtomValue(omittedCountsAtom);
  const action = waitingCount > 0 ? createOpenSyncAction(`${formatNumber(waitingCount)} waiting`) : undefined;
  return (
    <>
      <Banner tone="warning" icon={CloudOff} message="Offline – showing saved data" action={action} />
      {assignedTasks + createdTasks > 0 && (
        <Banner tone="neutral" message="This device is short of space, so some tasks show only when you’re online." />
      )}
    </>
  );
}

function ParkedWorkBanner({ parkedCount }: { parkedCount: number }): ReactNode {
  if (usePathname() === SYNC_PATH) return null;
  return (
    <Banner
      tone="danger"
      icon={CloudExclamationPoint}
      message={`${formatCount(parkedCount, 'change')} could not be sent`}
      action={createOpenSyncAction('See why')}
    />
  );
}

export function SyncStatusBar(): ReactNode {
  const isOffline = useIsOffline();
  const parkedCount = useAtomValue(parkedCountAtom);
  return (
    <>
      {isOffline && <OfflineBanners />}
      {parkedCount > 0 && <ParkedWorkBanner parkedCount={parkedCount} />}
    </>
  );
}
