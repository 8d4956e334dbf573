import { shouldDeliver } from '@trm/domain/notifications/delivery';
import { getReminderId } from '@trm/domain/notifications/reminders';
import type { Notification } from '@trm/domain/notifications/schemas';
import type { Organisation } from '@trm/domain/organisations/schemas';
import { sortBy } from 'es-toolkit';
import { atom, useSetAtom } from 'jotai';
import { useEffect, useRef } from 'react';
import { servicesAtom } from '../../services';
import { formatCount } from '../../ui/locale';
import { actorAtom, organisationAtom, tableAtoms, useTable } from '../sync/records';
import type { LocalMessage } from './notifier';
import { preferencesAtom } from './preferences';
import { reminderSchedulerAtom } from './reminders';

/** More than this in one sync, as after a day offline, are raised as one summary. */
const MAX_SEPARATE_ALERT_COUNT = 5;

function buildAlerts(notifications: readonly Notification[], { id: orgId, name }: Organisation): LocalMessage[] {
  const alerts = sortBy(notifications, ['id']).map(({ id, title, body, data }) => ({ id, orgId, title, body, data }));
  const newestAlert = alerts.at(-1);
  if (!newestAlert || alerts.length <= MAX_SEPARATE_ALERT_COUNT) return alerts;
  return [{ ...newestAlert, title: formatCount(alerts.length, 'new notification'), body: name, data: {} }];
}

const raiseAlertsAtom = atom(null, async (get, _set, newNotifications: readonly Notification[]) => {
  const { notifier, monitor } = get(servicesAtom);
  const memberId = get(actorAtom).id;
  const scheduler = get(reminderSchedulerAtom);
  const context = {
    preferences: get(preferencesAtom),
    tasksById: get(tableAtoms.task),
    requestsById: get(tableAtoms.request),
    now: new Date().toISOString(),
  };
  const notifications = newNotifications
    .filter((notification) => shouldDeliver(notification, context))
    .filter(({ data }) => data.kind !== 'task_due' || !scheduler.hasReminder(getReminderId(data)));
  const alerts = buildAlerts(notifications, get(organisationAtom));
  try {
    if ((await notifier.getPermission()) !== 'granted') return;
    for (const alert of alerts) await notifier.send(memberId, alert);
  } catch (error) {
    monitor.reportError(error);
  }
});

/** Raises a local notification for each one that a sync adds. Those cached at mount, as on first sign-in, are old. */
export function useRaiseAlerts(): void {
  const raiseAlerts = useSetAtom(raiseAlertsAtom);
  const notifications = useTable('notification');
  const knownNotificationsRef = useRef(notifications);
  useEffect(() => {
    const newNotifications = [...notifications.values()].filter(({ id }) => !knownNotificationsRef.current.has(id));
    knownNotificationsRef.current = notifications;
    if (newNotifications.length > 0) void raiseAlerts(newNotifications);
  }, [notifications, raiseAlerts]);
}
