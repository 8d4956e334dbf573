import { getTargetId } from '@trm/domain/notifications/links';
import { MAX_READ_IDS_PER_REQUEST, markReadSchema } from '@trm/domain/notifications/schemas';
import { RetryLoop } from '@trm/sync/retry-loop';
import { chunk, difference, union } from 'es-toolkit';
import { atom, useStore } from 'jotai';
import { useEffect } from 'react';
import { z } from 'zod';
import { connectionAtom, omittedCountsAtom, useSyncClient } from '../sync/client';
import { tableAtoms } from '../sync/records';
import { createStoredAtom } from './stored-atom';

/** The notifications read on this device that the server has yet to hear of. */
const unsentReadIdsAtom = createStoredAtom('unsent-read-ids', z.array(z.string()).catch([]));

export const unreadNotificationsAtom = atom((get) => {
  const readIds = new Set(get(unsentReadIdsAtom));
  return [...get(tableAtoms.notification).values()].filter(({ id, readAt }) => readAt === null && !readIds.has(id));
});

export const unreadCountAtom = atom(
  (get) => get(unreadNotificationsAtom).length + get(omittedCountsAtom).unreadNotifications,
);

export const markReadAtom = atom(null, (_get, set, notificationIds: readonly string[]) => {
  if (notificationIds.length > 0) set(unsentReadIdsAtom, (ids) => union(ids, notificationIds));
});

/** Marks every notification about the task, request, schedule or import `recordId` as read. */
export const markRecordReadAtom = atom(null, (get, set, recordId: string | undefined) => {
  const notificationIds = get(unreadNotificationsAtom)
    .filter(({ data }) => getTargetId(data) === recordId)
    .map(({ id }) => id);
  set(markReadAtom, notificationIds);
});

/** Sends read marks to the server. They bypass the command queue, so that they never count as unsent work. */
export function useSendReadMarks(): void {
  const store = useStore();
  const client = useSyncClient();
  useEffect(() => {
    let isMounted = true;
    const sendReadMarks = async (): Promise<void> => {
      const sentIds = isMounted ? store.get(unsentReadIdsAtom) : [];
      if (sentIds.length === 0) return;
      for (const ids of chunk(sentIds, MAX_READ_IDS_PER_REQUEST)) {
        await client.api.request({
          method: 'POST',
          path: '/notifications/read',
          body: { ids },
          schema: markReadSchema,
        });
      }
      // Until the cache has `readAt`, these ids are all that marks the notifications as read.
      await client.pullNow();
      if (isMounted) store.set(unsentReadIdsAtom, (ids) => difference(ids, sentIds));
    };
    const sendLoop = new RetryLoop(() =>
      sendReadMarks().then(
        () => true,
        () => false,
      ),
    );
    const requestSend = (): void => void sendLoop.requestRun();
    const subscriptions = [store.sub(unsentReadIdsAtom, requestSend), store.sub(connectionAtom, requestSend)];
    sendLoop.setRetryEnabled(true);
    requestSend();
    return () => {
      isMounted = false;
      sendLoop.setRetryEnabled(false);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [store, client]);
}
