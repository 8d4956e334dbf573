import { NotAMemberError, ProblemError } from '@trm/domain/errors';
import { getPinnedVersionId, type FormField } from '@trm/domain/forms/schemas';
import { replayCommand, type Command, type CommandRecord } from '@trm/domain/sync/commands';
import type { RecordKind, RecordTables, SyncedRecord } from '@trm/domain/sync/records';
import { isParked, type QueueEntry } from './queue-entry';

interface ReplayOptions {
  confirmedTables: RecordTables;
  /** The organisation version of `confirmedTables`. */
  version: number;
  entries: readonly QueueEntry[];
  memberId: string;
}

function needsReplay({ delivery }: QueueEntry, confirmedVersion: number): boolean {
  return delivery.state === 'waiting' || (delivery.state === 'sent' && delivery.version > confirmedVersion);
}

/** What the member sees: confirmed records with queued commands on top. Rollback is omitting a command. */
export class QueueReplay {
  readonly parkedRecordIds: ReadonlySet<string>;

  private tables: RecordTables;
  /** The copies made since the last `getTables`. They change in place, so a batch of commands copies a table once. */
  private readonly unsharedTables = new Map<RecordKind, Map<string, SyncedRecord>>();
  private readonly memberId: string;

  constructor({ confirmedTables, version, entries, memberId }: ReplayOptions) {
    this.tables = confirmedTables;
    this.memberId = memberId;
    this.parkedRecordIds = new Set(entries.filter(isParked).map(({ command }) => command.recordId));
    for (const entry of entries) {
      try {
        if (needsReplay(entry, version)) this.setRecord(entry.command, this.predictRecord(entry));
      } catch (error) {
        // The record has changed, possibly through this same command. The server's response settles it.
        if (!(error instanceof ProblemError)) throw error;
      }
    }
  }

  /** The returned tables never change afterwards. */
  getTables(): RecordTables {
    this.unsharedTables.clear();
    return this.tables;
  }

  /** Returns the record after the entry's command, or throws the refusal that the server would give. */
  predictRecord({ id, command, queuedAt }: Pick<QueueEntry, 'id' | 'command' | 'queuedAt'>): CommandRecord {
    const actor = this.tables.member.get(this.memberId);
    if (!actor) throw new NotAMemberError();
    // Derived ids are the same in every replay, so they work as list keys.
    let idCount = 0;
    return replayCommand(command, this.tables, { actor, now: queuedAt, createId: () => `${id}/${idCount++}` });
  }

  setRecord({ kind, recordId }: Command, record: CommandRecord): void {
    const table = this.unsharedTables.get(kind) ?? new Map<string, SyncedRecord>(this.tables[kind]);
    this.unsharedTables.set(kind, table.set(recordId, record));
    this.tables = { ...this.tables, [kind]: table };
  }

  getPinnedFields(record: CommandRecord): FormField[] {
    return this.tables.templateVersion.get(getPinnedVersionId(record) ?? '')?.fields ?? [];
  }
}
