import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useAcceptLinks } from '../notifications/links';
import { useClearNotificationsOnSignOut } from '../notifications/reminders';
import { ChooseOrganisationScreen } from '../sign-in/ChooseOrganisationScreen';
import { sessionAtom } from '../sign-in/session';
import { SignInScreen } from '../sign-in/SignInScreen';
import { SyncGate } from '../sync/SyncGate';
import { Shell } from './Shell';

/** Sign-in is rendered in place rather than by a redirect, so that an opened link survives it. */
export function MemberLayout(): ReactNode {
  const session = useAtomValue(sessionAtom);
  useAcceptLinks();
  useClearNotificationsOnSignOut();
  if (!session) return <SignInScreen />;
  if (!session.orgId) return <ChooseOrganisationScreen />;
  return (
    <SyncGate key={session.orgId}>
      <Shell />
    </SyncGate>
  );
}
