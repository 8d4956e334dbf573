import { getTargetId } from '@trm/domain/notifications/links';
import { useIsFocused } from 'expo-router';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useMemo } from 'react';
import { isForegroundAtom } from './foreground';
import { markRecordReadAtom, unreadNotificationsAtom } from './unread';

/** For a record's detail view: marks the notifications about `recordId` as read while the view is visible. */
export function useMarkRecordRead(recordId: string | null): void {
  const markRecordRead = useSetAtom(markRecordReadAtom);
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  const hasUnread = useAtomValue(
    useMemo(
      () => atom((get) => get(unreadNotificationsAtom).some(({ data }) => getTargetId(data) === recordId)),
      [recordId],
    ),
  );
  useEffect(() => {
    if (recordId && hasUnread && isFocused && isForeground) markRecordRead(recordId);
  }, [hasUnread, isFocused, isForeground, markRecordRead, recordId]);
}
