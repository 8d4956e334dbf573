import { ApiClient } from '@trm/sync/api-client';
import { noop, union } from 'es-toolkit';
import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';
import { z } from 'zod';
import { servicesAtom } from '../../services';
import { SessionStore, type DeviceSession } from './session-store';

const sessionStoreAtom = atom((get) => new SessionStore(get(servicesAtom).openStore));
const loadedSessionAtom = atomWithDefault((get) => get(sessionStoreAtom).readSession());

/** `loadedSessionAtom`, which while mounted follows a sign-in or sign-out in another browser tab. */
const sharedSessionAtom = atom(
  (get) => get(loadedSessionAtom),
  (get, set) => {
    const sessionStore = get(sessionStoreAtom);
    return sessionStore.subscribeToExternalWrites(() => {
      const session = get(loadedSessionAtom);
      const storedSession = sessionStore.readSession();
      // The token is compared, because each tab may have its own organisation open.
      if (storedSession?.token === session?.token) return;
      set(loadedSessionAtom, storedSession);
      // This tab may have written to a cache after the other one cleared it.
      if (session && session.memberId !== storedSession?.memberId) sessionStore.clearCaches(session);
    });
  },
);
sharedSessionAtom.onMount = (subscribe) => subscribe();

export const sessionAtom = atom(
  (get) => get(sharedSessionAtom),
  (get, set, session: DeviceSession | null) => {
    if (session) get(sessionStoreAtom).saveSession(session);
    else get(sessionStoreAtom).clearSession();
    set(loadedSessionAtom, session);
    set(sessionNoticeAtom, null);
  },
);

/** Explains why the person was taken out of their organisation. */
export const sessionNoticeAtom = atom<string | null>(null);

/** For paths outside `/orgs/{orgId}`. */
export const accountApiAtom = atom(
  (get) => new ApiClient({ baseUrl: get(servicesAtom).serverUrl, token: get(sessionAtom)?.token }),
);

/** Opens an organisation, or with null, the screen for choosing one. */
export const openOrganisationAtom = atom(null, (get, set, orgId: string | null) => {
  const session = get(sessionAtom);
  if (session) set(sessionAtom, { ...session, orgId, openedOrgIds: union(session.openedOrgIds, orgId ? [orgId] : []) });
});

export const signOutAtom = atom(null, (get, set) => {
  // Offline, the token cannot be ended on the server. It is deleted here and expires there.
  get(accountApiAtom).request({ method: 'DELETE', path: '/auth/session', schema: z.undefined() }).catch(noop);
  set(sessionAtom, null);
});

export const expireSessionAtom = atom(null, (_get, set) => {
  set(sessionAtom, null);
  set(sessionNoticeAtom, 'You’ve been signed out. Sign in again, and any unsent work will be sent.');
});

export const loseMembershipAtom = atom(null, (_get, set) => {
  set(openOrganisationAtom, null);
  set(sessionNoticeAtom, 'You no longer have access to that organisation. Ask its admin if this is a mistake.');
});
