import { addMilliseconds, HOUR_MS } from '@trm/domain/durations';
import { listReminders } from '@trm/domain/notifications/reminders';
import { range } from 'es-toolkit';
import { buildMember, ORG_ID } from '../../../../../packages/domain/test/builders';
import { buildAssignedTask } from '../../../../../packages/domain/test/notifications';
import { createMemoryStorage } from '../../../../../packages/sync/test/memory-storage';
import { createRecordingNotifier } from '../../../test/notifier';
import { ReminderScheduler } from './reminder-scheduler';

const START = '2030-03-04T09:00:00.000Z';

const getInstant = (hour) => addMilliseconds(START, hour * HOUR_MS);
const listScheduledTimes = (notifier) => notifier.listScheduled().map(({ showAt }) => showAt);

function buildReminders(hours) {
  return listReminders(hours.map((hour) => buildAssignedTask(buildMember(), START, { dueInHours: hour + 24 })));
}

function createScheduler(notifier = createRecordingNotifier(), store = createMemoryStorage()('reminders')) {
  return { notifier, store, scheduler: new ReminderScheduler(notifier, store) };
}

test('only the nearest 64 reminders are scheduled', async () => {
  const { notifier, scheduler } = createScheduler();

  await scheduler.replaceReminders(ORG_ID, buildReminders(range(70, 0, -1)), START);

  expect(listScheduledTimes(notifier)).toEqual(range(1, 65).map(getInstant));
});

test('a reminder that has fired frees its slot', async () => {
  const { notifier, scheduler } = createScheduler();
  const reminders = buildReminders(range(1, 71));
  await scheduler.replaceReminders(ORG_ID, reminders, START);

  await scheduler.replaceReminders(ORG_ID, reminders, getInstant(1));

  expect(listScheduledTimes(notifier).at(-1)).toBe(getInstant(65));
});

test('the reminders of another organisation stay scheduled', async () => {
  const { notifier, scheduler } = createScheduler();
  await scheduler.replaceReminders('other-org', buildReminders([1]), START);

  await scheduler.replaceReminders(ORG_ID, buildReminders([2]), START);

  expect(notifier.listScheduled()).toMatchObject([{ orgId: 'other-org' }, { orgId: ORG_ID }]);
});

test('an unchanged reminder is not scheduled again', async () => {
  const { notifier, scheduler } = createScheduler();
  const reminders = buildReminders([1]);
  await scheduler.replaceReminders(ORG_ID, reminders, START);
  jest.spyOn(notifier, 'schedule');

  await scheduler.replaceReminders(ORG_ID, reminders, START);

  expect(notifier.schedule).not.toHaveBeenCalled();
});

test('a reminder that fired with the app closed is recognised after a restart', async () => {
  const { notifier, store, scheduler } = createScheduler();
  const reminders = buildReminders([1]);
  await scheduler.replaceReminders(ORG_ID, reminders, START);

  const restartedScheduler = createScheduler(notifier, store).scheduler;
  await restartedScheduler.replaceReminders(ORG_ID, reminders, getInstant(5));

  expect(restartedScheduler.hasReminder(reminders[0].id)).toBe(true);
});

test('a reminder that the system refused is left to the server', async () => {
  const { notifier, scheduler } = createScheduler();
  const reminders = buildReminders([1]);
  jest.spyOn(notifier, 'schedule').mockRejectedValue(new Error('Refused'));

  await expect(scheduler.replaceReminders(ORG_ID, reminders, START)).rejects.toThrow('Refused');

  expect(scheduler.hasReminder(reminders[0].id)).toBe(false);
});
