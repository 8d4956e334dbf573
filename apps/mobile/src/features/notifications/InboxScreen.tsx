import Inbox from '@lucide/icons/icons/inbox';
import MailOpen from '@lucide/icons/icons/mail-open';
import { getTargetId, getTargetPath } from '@trm/domain/notifications/links';
import type { Notification } from '@trm/domain/notifications/schemas';
import { orderBy } from 'es-toolkit';
import { router } from 'expo-router';
import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { useCallback, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { ListDetail, type ListSelection } from '../../ui/ListDetail';
import { Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { VirtualList } from '../../ui/VirtualList';
import { RequestDetail } from '../requests/RequestScreen';
import { tableAtoms, useRecord } from '../sync/records';
import { TaskDetail } from '../tasks/TaskScreen';
import { NotificationRow } from './NotificationRow';
import { markReadAtom, markRecordReadAtom, unreadNotificationsAtom } from './unread';

const inboxAtom = atom((get) => orderBy([...get(tableAtoms.notification).values()], ['createdAt', 'id'], ['desc']));
const isInboxEmptyAtom = atom((get) => get(tableAtoms.notification).size === 0);
const unreadIdsAtom = atom((get) => new Set(get(unreadNotificationsAtom).map(({ id }) => id)));

function InboxList({ openId, onOpen }: ListSelection): ReactNode {
  const notifications = useAtomValue(inboxAtom);
  const unreadIds = useAtomValue(unreadIdsAtom);
  const markRead = useSetAtom(markReadAtom);
  const markRecordRead = useSetAtom(markRecordReadAtom);

  const openNotification = ({ id, data }: Notification): void => {
    markRecordRead(getTargetId(data));
    if (data.taskId ?? data.requestId) onOpen(id);
    else router.push(getTargetPath(data));
  };
  const markAllButton = unreadIds.size > 0 && (
    <Button variant="text" label="Mark all as read" onPress={() => markRead([...unreadIds])} />
  );

  return (
    <Screen title="Inbox" layout="fill" onBack={null} headerActions={markAllButton}>
      <VirtualList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isUnread={unreadIds.has(item.id)}
            isOpen={item.id === openId}
            onPress={() => openNotification(item)}
          />
        )}
      />
    </Screen>
  );
}

function TargetDetail({ notificationId }: { notificationId: string }): ReactNode {
  const data = useRecord('notification', notificationId)?.data;
  if (data?.requestId) return <RequestDetail key={data.requestId} requestId={data.requestId} onBack={null} />;
  return data?.taskId && <TaskDetail taskId={data.taskId} onBack={null} />;
}

export function InboxScreen(): ReactNode {
  const store = useStore();
  const getDetailHref = useCallback(
    (notificationId: string) => getTargetPath(store.get(tableAtoms.notification).get(notificationId)?.data ?? {}),
    [store],
  );

  if (useAtomValue(isInboxEmptyAtom)) {
    return (
      <Screen title="Inbox" layout="fill" onBack={null}>
        <EmptyState icon={Inbox} title="Nothing new" message="News of your tasks and requests appears here." />
      </Screen>
    );
  }
  return (
    <ListDetail
      getDetailHref={getDetailHref}
      renderList={(selection) => <InboxList {...selection} />}
      renderDetail={(notificationId) => <TargetDetail notificationId={notificationId} />}
      placeholder={
        <EmptyState icon={MailOpen} title="Nothing open" message="Choose a notification to see its task or request." />
      }
    />
  );
}
