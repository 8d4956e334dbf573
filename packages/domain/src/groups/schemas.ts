import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { audienceSchema } from '../sites/audience';
import { taskContentSchema } from '../tasks/schemas';

/** One task sent to many people. Each gets their own copy, with the group's id as its `groupId`. */
export const createTaskGroupSchema = taskContentSchema.extend({ audience: audienceSchema, dueAt: instantSchema });
export type CreateTaskGroupInput = z.infer<typeof createTaskGroupSchema>;

export const createdTaskGroupSchema = z.object({ id: idSchema, taskCount: z.int() });
export type CreatedTaskGroup = z.infer<typeof createdTaskGroupSchema>;

export const moveTaskGroupSchema = z.object({ dueAt: instantSchema });

/** The copies of a task sent to many that the caller may see, in summary. */
export const taskGroupSchema = z.object({
  id: idSchema,
  title: z.string(),
  creatorId: idSchema,
  dueAt: instantSchema.describe('The earliest due time of the copies still to do, or else of all copies'),
  taskCount: z.int().describe('Excludes cancelled copies, as do the other counts'),
  submittedCount: z.int().describe('Submitted or accepted'),
  activeCount: z.int().describe('Open, in progress or returned'),
  awaitingReviewCount: z.int(),
  overdueCount: z.int(),
  flaggedCount: z.int(),
});
export type TaskGroup = z.infer<typeof taskGroupSchema>;
