import { z } from 'zod';
import { NOTIFICATION_KINDS } from './schemas';

const preferenceNameSchema = z.enum([...NOTIFICATION_KINDS, 'email']);
export type PreferenceName = z.infer<typeof preferenceNameSchema>;

/** One member's toggles. A kind that is off still reaches the inbox, but raises no alert and is not e-mailed. */
export const notificationPreferencesSchema = z
  .partialRecord(preferenceNameSchema, z.boolean())
  .describe('A toggle that has never been set is absent, and on');
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export function isPreferenceEnabled(preferences: NotificationPreferences, name: PreferenceName): boolean {
  return preferences[name] ?? true;
}
