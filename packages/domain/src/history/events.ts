import { z } from 'zod';
import type { Actor } from '../members/permissions';
import { idSchema, instantSchema } from '../primitives';

export const statusEventSchema = z.object({
  id: idSchema,
  parentId: idSchema,
  type: z.enum(['created', 'transitioned', 'edited', 'reassigned', 'routed']),
  from: z.string().nullable(),
  to: z.string(),
  byId: idSchema.nullable().describe('Null if the server acted by itself'),
  at: instantSchema.describe('When it was done, possibly offline'),
  receivedAt: instantSchema.describe('When it reached the server'),
  note: z.string().nullable(),
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

/** The base of every action's body. */
export const actionInputSchema = z.object({
  performedAt: instantSchema.optional().describe('The device’s time, for an action that was queued offline'),
});

/** The impure inputs of a state transition, passed in so that the transition stays pure. */
export interface ActionContext {
  actor: Actor;
  now: string;
  createId: () => string;
}

/** Clamps a device's `performedAt` to the interval from `createdAt` to `now`. */
export function clampPerformedAt(performedAt: string | undefined, createdAt: string, now: string): string {
  if (performedAt === undefined || performedAt > now) return now;
  return performedAt < createdAt ? createdAt : performedAt;
}

export type EventDetails = Pick<StatusEvent, 'parentId' | 'type' | 'from' | 'to' | 'byId'> &
  Partial<Pick<StatusEvent, 'at' | 'note'>>;

export function createEvent(details: EventDetails, { now, createId }: Omit<ActionContext, 'actor'>): StatusEvent {
  const { parentId, type, from, to, byId, at = now, note = null } = details;
  return { id: createId(), parentId, type, from, to, byId, at, receivedAt: now, note };
}
