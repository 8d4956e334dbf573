import { z } from 'zod';
import type { ActionContext } from '../history/events';
import { describeRequestCommand, replayRequestCommand, requestCommandSchema } from '../requests/commands';
import { describeTaskRequest, replayTaskCommand, taskCommandSchema } from '../tasks/commands';
import type { RecordsByKind, RecordTables } from './records';

/** A write that can be queued offline. Devices store these, so a change of shape needs a migration. */
export const commandSchema = z.discriminatedUnion('kind', [taskCommandSchema, requestCommandSchema]);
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
  return command.kind === 'task' ? describeTaskRequest(command) : describeRequestCommand(command);
}

/** Returns the command's record as the server would leave it, or throws the server's refusal. */
export function replayCommand(command: Command, tables: RecordTables, context: ActionContext): CommandRecord {
  return command.kind === 'task'
    ? replayTaskCommand(command, tables, context)
    : replayRequestCommand(command, tables, context);
}
