import { SyncClient } from '@trm/sync/client';
import { isParked, isWaiting } from '@trm/sync/queue-entry';
import { atom, useAtomValue } from 'jotai';
import { servicesAtom } from '../../services';
import { photoUploaderAtom } from '../photos/uploader';
import { sessionAtom } from '../sign-in/session';

export const syncClientAtom = atom((get) => {
  const session = get(sessionAtom);
  if (!session?.orgId) throw new Error('syncClientAtom was read without a session that has an orgId');
  const { serverUrl, openStore, runExclusive } = get(servicesAtom);
  return new SyncClient({
    ...session,
    orgId: session.orgId,
    serverUrl,
    openStore,
    runExclusive,
    openSocket: (url) => new WebSocket(url),
    photos: get(photoUploaderAtom),
  });
});

const currentStateAtomAtom = atom((get) => {
  const client = get(syncClientAtom);
  const stateAtom = atom(client.getState());
  stateAtom.onMount = (setState) => {
    setState(client.getState());
    return client.subscribe(() => setState(client.getState()));
  };
  return stateAtom;
});

export const syncStateAtom = atom((get) => get(get(currentStateAtomAtom)));
export const connectionAtom = atom((get) => get(syncStateAtom).connection);
export const queueAtom = atom((get) => get(syncStateAtom).queue);
export const waitingEntriesAtom = atom((get) => get(queueAtom).filter(isWaiting));
export const parkedEntriesAtom = atom((get) => get(queueAtom).filter(isParked));
export const omittedCountsAtom = atom((get) => get(syncStateAtom).omittedCounts);

export function useSyncClient(): SyncClient {
  return useAtomValue(syncClientAtom);
}

export function useIsOffline(): boolean {
  return useAtomValue(connectionAtom) === 'offline';
}
