import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { listReminders } from '@trm/domain/notifications/reminders';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { buildMember } from '../../../../../packages/domain/test/builders';
import { buildAssignedTask, buildNotification } from '../../../../../packages/domain/test/notifications';
import { createRecordingNotifier } from '../../../test/notifier';
import { renderSignedIn } from '../../../test/render';
import { sessionAtom, signOutAtom } from '../sign-in/session';
import { syncClientAtom } from '../sync/client';
import { NotificationEffects } from './NotificationEffects';
import { PermissionPrompt } from './PermissionPrompt';
import { preferencesAtom } from './preferences';
import { useClearNotificationsOnSignOut } from './reminders';
import { unreadCountAtom } from './unread';

const ana = buildMember();
const task = buildAssignedTask(ana, new Date().toISOString());
const [reminder] = listReminders([task]);

function TestShell({ onMount }) {
  const store = useStore();
  useEffect(() => void onMount(store), [onMount, store]);
  useClearNotificationsOnSignOut();
  return (
    useAtomValue(sessionAtom) && (
      <>
        <PermissionPrompt />
        <NotificationEffects />
      </>
    )
  );
}

/** Starts offline with `task` in the cache. */
async function startDevice(notifier = createRecordingNotifier()) {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
  const onMount = jest.fn();
  renderSignedIn(<TestShell onMount={onMount} />, {
    member: ana,
    records: [{ kind: 'task', record: task }],
    services: { notifier },
  });
  await waitFor(() => expect(onMount).toHaveBeenCalled());
  await act(notifier.getPermission);
  return { notifier, store: onMount.mock.calls[0][0] };
}

function syncNotifications(store, notifications) {
  const items = notifications.map((record) => ({ kind: 'notification', id: record.id, record }));
  const changePage = {
    items,
    fromCursor: 'cursor',
    nextCursor: 'cursor',
    version: 2,
    hasMore: false,
    retainedSince: '2020-01-01T00:00:00.000Z',
  };
  jest.mocked(fetch).mockResolvedValueOnce({ ok: true, status: 200, json: async () => changePage });
  return act(() => store.get(syncClientAtom).pullNow());
}

test('a notification that syncs twice is raised once', async () => {
  const { notifier, store } = await startDevice();
  const notification = buildNotification(task);

  await syncNotifications(store, [notification]);
  await syncNotifications(store, [{ ...notification }]);

  expect(notifier.sentMessages).toMatchObject([{ memberId: ana.id, data: { kind: 'task_assigned', taskId: task.id } }]);
});

test('six notifications in one sync are raised as a summary', async () => {
  const { notifier, store } = await startDevice();

  await syncNotifications(
    store,
    Array.from({ length: 6 }, () => buildNotification(task)),
  );

  expect(notifier.sentMessages).toMatchObject([{ title: '6 new notifications', body: 'North Shop' }]);
});

test('a notification that the system fails to show is still in the inbox', async () => {
  const { notifier, store } = await startDevice();
  jest.spyOn(notifier, 'send').mockRejectedValue(new Error('Refused'));

  await syncNotifications(store, [buildNotification(task)]);

  expect(notifier.send).toHaveBeenCalled();
  expect(store.get(unreadCountAtom)).toBe(1);
});

test('the server’s copy of a reminder that the device scheduled is not raised', async () => {
  const { notifier, store } = await startDevice();

  await syncNotifications(store, [buildNotification(task, reminder.message.data), buildNotification(task)]);

  expect(notifier.listScheduled()).toMatchObject([{ showAt: reminder.remindAt }]);
  expect(notifier.sentMessages).toMatchObject([{ data: { kind: 'task_assigned' } }]);
});

function submitOffline(store) {
  store.get(syncClientAtom).dispatch({ kind: 'task', recordId: task.id, action: { type: 'submit' } }, task);
}

test.each([
  ['submitting offline', submitOffline],
  ['turning reminders off', (store) => store.set(preferencesAtom, () => ({ task_due: false }))],
  ['signing out', (store) => store.set(signOutAtom)],
])('%s cancels the scheduled reminder', async (_action, performAction) => {
  const { notifier, store } = await startDevice();
  expect(notifier.listScheduled()).toHaveLength(1);

  await act(async () => performAction(store));

  expect(notifier.listScheduled()).toEqual([]);
});

test('permission is offered with the first notification, and granting it schedules reminders', async () => {
  const { notifier, store } = await startDevice(createRecordingNotifier('undetermined'));
  expect(screen.queryByRole('button', { name: 'Turn on alerts' })).toBeNull();

  await syncNotifications(store, [buildNotification(task)]);
  await userEvent.press(screen.getByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(notifier.listScheduled()).toHaveLength(1));
});
