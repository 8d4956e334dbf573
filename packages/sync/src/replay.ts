import { NotAMemberError, ProblemError } from '@trm/domain/errors';
import { replayCommand } from '@trm/domain/sync/commands';
import type { RecordTables } from '@trm/domain/sync/records';
import { listUnblockedEntries, type QueueEntry } from './queue';
import { applyChanges } from './tables';

type ReplayableEntry = Pick<QueueEntry, 'id' | 'command' | 'queuedAt'>;

/** Returns `tables` after the entry's command, or throws the refusal that the server would give. */
export function replayEntry(
  tables: RecordTables,
  { id, command, queuedAt }: ReplayableEntry,
  memberId: string,
): RecordTables {
  const actor = tables.member.get(memberId);
  if (!actor) throw new NotAMemberError();
  // Derived ids are the same in every replay, so they work as list keys.
  let idCount = 0;
  const record = replayCommand(command, tables, { actor, now: queuedAt, createId: () => `${id}/${idCount++}` });
  return applyChanges(tables, [{ kind: command.kind, id: command.recordId, record }]);
}

/** What the member sees: confirmed records with queued commands on top. Rollback is omitting a command. */
export function replayQueue(
  confirmedTables: RecordTables,
  entries: readonly QueueEntry[],
  memberId: string,
): RecordTables {
  let tables = confirmedTables;
  for (const entry of listUnblockedEntries(entries)) {
    try {
      tables = replayEntry(tables, entry, memberId);
    } catch (error) {
      // The record has changed, possibly through this same command. The server's response settles it.
      if (!(error instanceof ProblemError)) throw error;
    }
  }
  return tables;
}
