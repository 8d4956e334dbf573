import type { z } from 'zod';
import { idSchema } from '../primitives';
import { notificationTargetSchema, type NotificationTarget } from './schemas';

/** What a tap or an e-mailed link opens. With `memberId`, only for that member. */
export const notificationLinkSchema = notificationTargetSchema.extend({
  orgId: idSchema,
  memberId: idSchema.optional(),
});
export type NotificationLink = z.infer<typeof notificationLinkSchema>;

const TARGET_KEYS = notificationTargetSchema.keyof().options;

export function getTargetId({ taskId, requestId, scheduleId, batchId }: NotificationTarget): string | undefined {
  return taskId ?? requestId ?? scheduleId ?? batchId;
}

/** Returns the app's route for `target`. */
export function getTargetPath({ taskId, requestId, scheduleId, batchId }: NotificationTarget): string {
  if (taskId) return `/tasks/${taskId}`;
  if (requestId) return `/requests/${requestId}`;
  if (scheduleId) return `/schedules/${scheduleId}`;
  return batchId ? '/?tab=tasks' : '/inbox';
}

export function formatLinkUrl(publicUrl: string, link: NotificationLink): string {
  const parameters = TARGET_KEYS.flatMap((key) => (link[key] ? `&${key}=${link[key]}` : []));
  return `${publicUrl}/open?orgId=${link.orgId}${parameters.join('')}`;
}
