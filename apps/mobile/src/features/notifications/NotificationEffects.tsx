import { useRaiseAlerts } from './alerts';
import { useOpenAcceptedLink } from './links';
import { useRefreshPermission } from './permission';
import { useRefreshPreferences } from './preferences';
import { useScheduleReminders } from './reminders';
import { useSendReadMarks } from './unread';

/** A component of its own, so that its subscriptions do not render the shell again. */
export function NotificationEffects(): null {
  useRefreshPermission();
  useRefreshPreferences();
  useRaiseAlerts();
  useScheduleReminders();
  useSendReadMarks();
  useOpenAcceptedLink();
  return null;
}
