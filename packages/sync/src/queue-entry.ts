import { templateVersionSchema } from '@trm/domain/forms/schemas';
import { commandSchema, type Command } from '@trm/domain/sync/commands';
import { z } from 'zod';

const deliverySchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('waiting') }),
  /** Committed at `version`. Kept until a pull has brought its effect and confirmed its receipt. */
  z.object({ state: z.literal('sent'), version: z.int() }),
  /** Refused, or queued on top of a refused command. Neither replayed nor sent until the member retries it. */
  z.object({ state: z.literal('parked'), code: z.string(), reason: z.string() }),
]);
export type Delivery = z.infer<typeof deliverySchema>;

/** Devices hold entries across releases. A new shape needs a new `formatVersion`, and this one must stay readable. */
export const queueEntrySchema = z.object({
  formatVersion: z.literal(1),
  /** Also the request's idempotency key. */
  id: z.string(),
  sequence: z.int(),
  queuedAt: z.string(),
  command: commandSchema,
  /** Names the record for the member, even after it has left the cache. */
  title: z.string(),
  /** Labels the command's answers, even after their form has left the cache. */
  fields: templateVersionSchema.shape.fields,
  /** Uploaded before the command is sent. */
  photoPaths: z.array(z.string()),
  /** The draft that is deleted when the command retires. */
  draftId: z.string().nullable(),
  delivery: deliverySchema,
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function isParked({ delivery }: QueueEntry): boolean {
  return delivery.state === 'parked';
}

export function isWaiting({ delivery }: QueueEntry): boolean {
  return delivery.state === 'waiting';
}

export function isSent({ delivery }: QueueEntry): boolean {
  return delivery.state === 'sent';
}

/** Whether `newAction` does everything that `parkedAction`, on the same record, was meant to do. */
export function isSupersededBy(parkedAction: Command['action'], newAction: Command['action']): boolean {
  if (parkedAction.type === 'start' && newAction.type === 'submit') return true;
  return parkedAction.type === newAction.type && Object.keys(parkedAction).every((key) => key in newAction);
}
