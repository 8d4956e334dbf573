import { getTargetId, getTargetPath, type NotificationLink } from '@trm/domain/notifications/links';
import { router } from 'expo-router';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useServices } from '../../services';
import { openOrganisationAtom, sessionAtom } from '../sign-in/session';
import { useActor } from '../sync/records';
import { markRecordReadAtom } from './unread';

/** A tapped notification or an opened link that waits for a session. */
export const requestedLinkAtom = atom<NotificationLink | null>(null);

/** A link that waits for its organisation's screens to mount. */
const acceptedLinkAtom = atom<NotificationLink | null>(null);

/** Receives taps and, once somebody is signed in, opens the organisation of the requested link. */
export function useAcceptLinks(): void {
  const { notifier } = useServices();
  const session = useAtomValue(sessionAtom);
  const [link, setRequestedLink] = useAtom(requestedLinkAtom);
  const setAcceptedLink = useSetAtom(acceptedLinkAtom);
  const openOrganisation = useSetAtom(openOrganisationAtom);

  useEffect(() => notifier.onTap(setRequestedLink), [notifier, setRequestedLink]);

  useEffect(() => {
    if (!link || !session) return;
    setRequestedLink(null);
    if (link.memberId !== undefined && link.memberId !== session.memberId) return;
    if (link.orgId !== session.orgId) openOrganisation(link.orgId);
    setAcceptedLink(link);
  }, [link, session, setRequestedLink, setAcceptedLink, openOrganisation]);
}

export function useOpenAcceptedLink(): void {
  const { orgId } = useActor();
  const [link, setLink] = useAtom(acceptedLinkAtom);
  const markRecordRead = useSetAtom(markRecordReadAtom);
  useEffect(() => {
    if (link?.orgId !== orgId) return;
    setLink(null);
    markRecordRead(getTargetId(link));
    router.push(getTargetPath(link));
  }, [link, orgId, setLink, markRecordRead]);
}
