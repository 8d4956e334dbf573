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

export const notificationMessageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({
    kind: z.enum(NOTIFICATION_KINDS),
    taskId: idSchema.optional(),
    requestId: idSchema.optional(),
    scheduleId: idSchema.optional(),
    batchId: idSchema.optional(),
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
