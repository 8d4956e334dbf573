import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';

export const NOTIFICATION_KINDS = [
  'task_assigned',
  'task_returned',
  'task_due',
  'task_submitted',
  'task_flagged',
  'request_submitted',
  'request_decided',
  'schedule_paused',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The record that a notification is about. */
export const notificationTargetSchema = z
  .object({ taskId: idSchema, requestId: idSchema, scheduleId: idSchema, batchId: idSchema })
  .partial();
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: notificationTargetSchema.extend({
    kind: z.enum(NOTIFICATION_KINDS),
    dueAt: instantSchema.optional().describe('For `task_due`: the due time that the reminder is for'),
  }),
});
export type NotificationMessage = z.infer<typeof notificationMessageSchema>;

export const notificationSchema = notificationMessageSchema.extend({
  id: idSchema,
  memberId: idSchema,
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const MAX_READ_IDS_PER_REQUEST = 500;

export const markReadSchema = z.object({ ids: z.array(idSchema).max(MAX_READ_IDS_PER_REQUEST) });
