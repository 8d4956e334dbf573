import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { audienceSchema } from '../sites/audience';
import { taskContentSchema } from '../tasks/schemas';

/** One task sent to many people. Each gets their own copy, with the group's id as its `groupId`. */
export const createTaskGroupSchema = taskContentSchema.extend({ audience: audienceSchema, dueAt: instantSchema });
export type CreateTaskGroupInput = z.infer<typeof createTaskGroupSchema>;

export const createdTaskGroupSchema = z.object({ id: idSchema, taskCount: z.int() });
export type CreatedTaskGroup = z.infer<typeof createdTaskGroupSchema>;
