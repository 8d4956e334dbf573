import { z } from 'zod';
import type { ActionContext } from '../history/events';
import { describeTaskRequest, replayTaskCommand, taskCommandSchema } from '../tasks/commands';
import type { RecordsByKind, RecordTables } from './records';

/** A write that can be queued offline. Devices store these, so a change of shape needs a migration. */
export const commandSchema = z.discriminatedUnion('kind', [taskCommandSchema]);
export type Command = z.infer<typeof commandSchema>;
export type CommandInput = z.input<typeof commandSchema>;
export type CommandRecord = RecordsByKind[Command['kind']];

export interface CommandRequest {
  method: 'POST' | 'PATCH';
  /** Relative to `/orgs/{orgId}`. */
  path: string;
  body: object;
}

export function describeRequest(command: Command): CommandRequest {
  return describeTaskRequest(command);
}

/** Returns the command's record as the server would leave it, or throws the server's refusal. */
export function replayCommand(command: Command, tables: RecordTables, context: ActionContext): CommandRecord {
  return replayTaskCommand(command, tables, context);
}
