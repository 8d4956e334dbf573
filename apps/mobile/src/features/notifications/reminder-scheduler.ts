import { addMilliseconds } from '@trm/domain/durations';
import { REMINDER_LEAD_TIME_MS, type Reminder } from '@trm/domain/notifications/reminders';
import { notificationMessageSchema } from '@trm/domain/notifications/schemas';
import { readJson, type KeyValueStore } from '@trm/sync/storage';
import { differenceBy, differenceWith, isEqual, noop, partition, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Notifier } from './notifier';

// iOS keeps only this many pending local notifications.
export const MAX_PENDING_COUNT = 64;

const storedReminderSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  memberId: z.string(),
  remindAt: z.string(),
  message: notificationMessageSchema,
});
type StoredReminder = z.infer<typeof storedReminderSchema>;

function isSameReminder(left: StoredReminder, right: StoredReminder): boolean {
  // Comparing ids first avoids a deep comparison of every pair.
  return left.id === right.id && isEqual(left, right);
}

/** Keeps the nearest reminders of all organisations scheduled with the system, and records in `store` which those are. */
export class ReminderScheduler {
  private lastOperation = Promise.resolve();

  constructor(
    private readonly notifier: Notifier,
    private readonly store: KeyValueStore,
  ) {}

  /** Whether the system has shown the reminder `reminderId`, or will. */
  hasReminder(reminderId: string): boolean {
    return this.store.getString(reminderId) !== undefined;
  }

  /** Replaces the pending reminders of `orgId` with those of `reminders` that are after `now`. */
  replaceReminders(orgId: string, reminders: readonly Reminder[], now: string): Promise<void> {
    return this.runInSeries(async () => {
      const [pending, elapsed] = partition(this.listStoredReminders(), ({ remindAt }) => remindAt > now);
      const candidates = [
        ...pending.filter((reminder) => reminder.orgId !== orgId),
        ...reminders.filter(({ remindAt }) => remindAt > now).map((reminder) => ({ ...reminder, orgId })),
      ];
      const nearest = sortBy(candidates, ['remindAt', 'id']).slice(0, MAX_PENDING_COUNT);

      for (const { id } of differenceBy(pending, nearest, ({ id }) => id)) await this.cancelReminder(id);
      for (const reminder of differenceWith(nearest, pending, isSameReminder)) await this.scheduleReminder(reminder);
      for (const { id, remindAt } of elapsed) {
        // Kept until the task is due, because the server's copy can be delivered until then.
        if (addMilliseconds(remindAt, REMINDER_LEAD_TIME_MS) <= now) this.store.remove(id);
      }
    });
  }

  clearAll(): Promise<void> {
    return this.runInSeries(() => {
      this.store.clearAll();
      return this.notifier.clearAll();
    });
  }

  private listStoredReminders(): StoredReminder[] {
    return this.store.getAllKeys().map((key) => storedReminderSchema.parse(readJson(this.store, key)));
  }

  private async scheduleReminder(reminder: StoredReminder): Promise<void> {
    const { id, orgId, memberId, remindAt, message } = reminder;
    const isScheduled = await this.notifier.schedule(memberId, { ...message, id, orgId }, remindAt);
    if (isScheduled) this.store.set(id, JSON.stringify(reminder));
  }

  private async cancelReminder(reminderId: string): Promise<void> {
    await this.notifier.cancelScheduled(reminderId);
    this.store.remove(reminderId);
  }

  private runInSeries(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(noop);
    return result;
  }
}
