import NetInfo from '@react-native-community/netinfo';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { UnreachableError } from '@trm/sync/api-client';
import { throttle } from 'es-toolkit';
import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button } from '../../ui/Button';
import { LoadingState } from '../../ui/states';
import { expireSessionAtom, loseMembershipAtom, sessionAtom, signOutAtom } from '../sign-in/session';
import { WelcomeLayout } from '../sign-in/WelcomeLayout';
import { connectionAtom, syncStateAtom, useSyncClient } from './client';
import { isCacheUsableAtom } from './records';
import { SERVER_DATA_FILTER } from './server-data';

const MIN_REFETCH_INTERVAL_MS = 2000;

const versionAtom = atom((get) => get(syncStateAtom).version);

function useRunSyncClient(): void {
  const store = useStore();
  const client = useSyncClient();
  useEffect(() => {
    client.start();
    // Stopped without waiting for a render, so that no response refills the cache after sign-out has cleared it.
    const unsubscribeFromSession = store.sub(sessionAtom, () => client.stop());
    const unsubscribeFromNetwork = NetInfo.addEventListener(() => void client.syncNow());
    // In a browser, NetInfo does not always follow the online and offline events.
    const unsubscribeFromBrowser = onlineManager.subscribe(() => void client.syncNow());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void client.syncNow();
    });
    return () => {
      unsubscribeFromSession();
      unsubscribeFromNetwork();
      unsubscribeFromBrowser();
      appStateSubscription.remove();
      client.stop();
    };
  }, [store, client]);
}

/** Refetches server data when the cache advances or the connection returns, and forgets it when the member leaves. */
function useRefreshServerData(): void {
  const store = useStore();
  const client = useSyncClient();
  const queryClient = useQueryClient();
  useEffect(() => {
    const refetchQueries = throttle(
      () => void queryClient.invalidateQueries(SERVER_DATA_FILTER),
      MIN_REFETCH_INTERVAL_MS,
    );
    const unsubscribeFromVersion = store.sub(versionAtom, refetchQueries);
    const unsubscribeFromConnection = store.sub(connectionAtom, () => {
      if (client.getState().connection === 'online') refetchQueries();
    });
    return () => {
      unsubscribeFromVersion();
      unsubscribeFromConnection();
      refetchQueries.cancel();
      queryClient.removeQueries(SERVER_DATA_FILTER);
    };
  }, [store, client, queryClient]);
}

function SessionSyncGate({ children }: PropsWithChildren): ReactNode {
  const client = useSyncClient();
  const connection = useAtomValue(connectionAtom);
  const isCacheUsable = useAtomValue(isCacheUsableAtom);
  const expireSession = useSetAtom(expireSessionAtom);
  const loseMembership = useSetAtom(loseMembershipAtom);
  const signOut = useSetAtom(signOutAtom);
  useRunSyncClient();
  useRefreshServerData();
  useCheckConnectionOnFailure();

  useEffect(() => {
    if (connection === 'unauthenticated') expireSession();
    if (connection === 'not-a-member') loseMembership();
  }, [connection, expireSession, loseMembership]);

  if (isCacheUsable) return children;
  if (connection !== 'offline') return <LoadingState />;
  return (
    <WelcomeLayout title="You’re offline" message="Connect once to load your tasks. After that they work offline.">
      <Button variant="primary" label="Retry" onPress={() => void client.syncNow()} />
      <Button variant="text" label="Sign out" onPress={signOut} />
    </WelcomeLayout>
  );
}

/** A query that cannot reach the server makes the sync client check, so that the app turns to its saved data. */
function useCheckConnectionOnFailure(): void {
  const client = useSyncClient();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        const hasJustFailed = event.type === 'updated' && event.action.type === 'error';
        if (hasJustFailed && event.query.state.error instanceof UnreachableError) void client.pullNow();
      }),
    [client, queryClient],
  );
}

/** Runs the sync client, and renders `children` once the cache knows the member and the organisation. */
export function SyncGate({ children }: PropsWithChildren): ReactNode {
  // The key discards one member's screens when somebody else signs in from another browser tab.
  return <SessionSyncGate key={useAtomValue(sessionAtom)?.memberId}>{children}</SessionSyncGate>;
}
