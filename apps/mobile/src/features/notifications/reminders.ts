import { isPreferenceEnabled } from '@trm/domain/notifications/preferences';
import { listNextReminders } from '@trm/domain/notifications/reminders';
import { atom, useAtomValue } from 'jotai';
import { useDeferredValue, useEffect } from 'react';
import { servicesAtom, useServices } from '../../services';
import { useNow } from '../../ui/now';
import { sessionAtom } from '../sign-in/session';
import { useSyncClient } from '../sync/client';
import { useActor } from '../sync/records';
import { ownTasksAtoms } from '../tasks/list/own-tasks';
import { notifierPermissionAtom } from './permission';
import { preferencesAtom } from './preferences';
import { MAX_PENDING_COUNT, ReminderScheduler } from './reminder-scheduler';

export const reminderSchedulerAtom = atom((get) => {
  const { notifier, openStore } = get(servicesAtom);
  return new ReminderScheduler(notifier, openStore('reminders'));
});

/** Null while the permission is unknown. Queued commands count, so a submission made offline withdraws its reminder. */
const remindableTasksAtom = atom((get) => {
  const permission = get(notifierPermissionAtom);
  if (permission === null) return null;
  const isEnabled = permission === 'granted' && isPreferenceEnabled(get(preferencesAtom), 'task_due');
  return isEnabled ? get(ownTasksAtoms.assigneeId) : [];
});

export function useScheduleReminders(): void {
  const { monitor } = useServices();
  const { orgId } = useActor();
  const client = useSyncClient();
  const scheduler = useAtomValue(reminderSchedulerAtom);
  const tasks = useDeferredValue(useAtomValue(remindableTasksAtom));
  // Each tick fills the slots of the reminders that have fired. Its value is too coarse to schedule by.
  const clockTick = useNow();

  useEffect(() => {
    if (!tasks) return;
    const now = new Date().toISOString();
    scheduler.replaceReminders(orgId, listNextReminders(tasks, now, MAX_PENDING_COUNT), now).catch(monitor.reportError);
  }, [scheduler, monitor, orgId, tasks, clockTick]);

  // Reminders outlive a switch to another organisation, but not the membership.
  useEffect(
    () => () => {
      if (client.getState().connection !== 'not-a-member') return;
      scheduler.replaceReminders(orgId, [], new Date().toISOString()).catch(monitor.reportError);
    },
    [scheduler, monitor, orgId, client],
  );
}

/** Devices are shared, so a member's scheduled and displayed notifications end with their session. */
export function useClearNotificationsOnSignOut(): void {
  const { monitor } = useServices();
  const scheduler = useAtomValue(reminderSchedulerAtom);
  const isSignedOut = useAtomValue(sessionAtom) === null;
  useEffect(() => {
    if (isSignedOut) scheduler.clearAll().catch(monitor.reportError);
  }, [scheduler, monitor, isSignedOut]);
}
