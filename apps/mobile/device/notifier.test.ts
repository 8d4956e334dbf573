import { randomUUID } from 'node:crypto';
import * as Notifications from 'expo-notifications';
import { createNotifier } from './notifier';

// A factory, because jest-expo lacks the Android modules that an automatic mock would load.
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const link = { orgId: randomUUID(), memberId: randomUUID(), taskId: randomUUID() };
const message = {
  id: 'reminder',
  orgId: link.orgId,
  title: 'Due within 24 hours',
  body: 'Count oat milk',
  data: { kind: 'task_due', taskId: link.taskId },
};

const getLastRequest = () => jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0];

test('a reminder is scheduled for its time under its own id', async () => {
  await createNotifier().schedule(link.memberId, message, '2030-03-04T09:00:00.000Z');

  expect(getLastRequest()).toMatchObject({
    identifier: 'reminder',
    trigger: { type: 'date', date: new Date('2030-03-04T09:00:00.000Z') },
  });
});

test('the tap that launched the app reaches the handler', async () => {
  await createNotifier().send(link.memberId, message);
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: getLastRequest() } });
  const handleTap = jest.fn();

  createNotifier().onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[link]]);
});
