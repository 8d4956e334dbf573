import { sessionSchema } from '@trm/domain/sign-in/schemas';
import { ApiClient } from '@trm/sync/api-client';
import { formatCacheStoreId, readJson } from '@trm/sync/storage';
import { noop, union } from 'es-toolkit';
import { atom } from 'jotai';
import { atomWithDefault } from 'jotai/utils';
import { z } from 'zod';
import { servicesAtom } from '../../services';

const SESSION_KEY = 'session';

const deviceSessionSchema = sessionSchema.extend({
  /** The open organisation; null while one is being chosen. */
  orgId: z.string().nullable(),
  /** Every organisation opened in this session, so that sign-out can clear each cache. */
  openedOrgIds: z.array(z.string()),
});
type DeviceSession = z.infer<typeof deviceSessionSchema>;

const sessionStoreAtom = atom((get) => get(servicesAtom).openStore('session'));
const loadedSessionAtom = atomWithDefault(
  (get) => deviceSessionSchema.safeParse(readJson(get(sessionStoreAtom), SESSION_KEY)).data ?? null,
);

export const sessionAtom = atom(
  (get) => get(loadedSessionAtom),
  (get, set, session: DeviceSession | null) => {
    if (session) get(sessionStoreAtom).set(SESSION_KEY, JSON.stringify(session));
    else get(sessionStoreAtom).remove(SESSION_KEY);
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

/** Forgets the token and the cached records. Queues and drafts stay for the member's return. */
const clearSessionAtom = atom(null, (get, set) => {
  const session = get(sessionAtom);
  if (!session) return;
  for (const orgId of session.openedOrgIds)
    get(servicesAtom).openStore(formatCacheStoreId(session.memberId, orgId)).clearAll();
  set(sessionAtom, null);
});

export const signOutAtom = atom(null, (get, set) => {
  // Offline, the token cannot be ended on the server. It is deleted here and expires there.
  get(accountApiAtom).request({ method: 'DELETE', path: '/auth/session', schema: z.undefined() }).catch(noop);
  set(clearSessionAtom);
});

export const expireSessionAtom = atom(null, (_get, set) => {
  set(clearSessionAtom);
  set(sessionNoticeAtom, 'You’ve been signed out. Sign in again, and any unsent work will be sent.');
});

export const loseMembershipAtom = atom(null, (_get, set) => {
  set(openOrganisationAtom, null);
  set(sessionNoticeAtom, 'You no longer have access to that organisation. Ask its admin if this is a mistake.');
});
