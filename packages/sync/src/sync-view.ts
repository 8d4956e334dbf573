import type { Change } from '@trm/domain/sync/changes';
import type { RecordTables } from '@trm/domain/sync/records';
import type { RecordCache } from './cache';
import type { Connection, SyncState } from './client-types';
import type { CommandQueue } from './queue';
import { QueueReplay } from './replay';
import { applyChanges } from './tables';

/** Derives the `SyncState` that screens show from the cache and the queue, on demand, and notifies its subscribers. */
export class SyncView {
  connection: Connection = 'online';

  private readonly heldRecords = new Set<Change>();
  private readonly listeners = new Set<() => void>();
  private lastReplay: { tables: RecordTables; version: number; replay: QueueReplay } | undefined;
  private state: SyncState | undefined;
  private isPublishScheduled = false;

  constructor(
    private readonly cache: RecordCache,
    private readonly queue: CommandQueue,
    private readonly memberId: string,
  ) {}

  getState(): SyncState {
    return (this.state ??= {
      tables: this.getReplay().getTables(),
      cachedTables: this.cache.tables,
      omittedCounts: this.cache.omittedCounts,
      queue: this.queue.listEntries(),
      unreadableEntryCount: this.queue.countUnreadableEntries(),
      connection: this.connection,
      version: this.cache.position?.version ?? 0,
    });
  }

  /** Reused while the cache stays the same, so that an empty or failed pull gives screens no new tables to render. */
  getReplay(): QueueReplay {
    const { tables, position } = this.cache;
    const version = position?.version ?? 0;
    if (this.lastReplay?.tables !== tables || this.lastReplay.version !== version) {
      this.lastReplay = { tables, version, replay: this.replayQueue(tables, version) };
    }
    return this.lastReplay.replay;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  holdRecord(change: Change): () => void {
    const heldRecord = { ...change };
    this.heldRecords.add(heldRecord);
    this.rebuildState();
    return () => {
      this.heldRecords.delete(heldRecord);
      this.rebuildState();
    };
  }

  /** Publishes that a command was sent. The feed does not update held records, so its response does. */
  publishResponse({ id, record }: Change): void {
    for (const heldRecord of this.heldRecords) {
      if (heldRecord.id !== id) continue;
      heldRecord.record = record;
      this.invalidateReplay();
    }
    this.publishState();
  }

  /** Makes the next state replay the whole queue, after a held record changed or a command was rolled back. */
  invalidateReplay(): void {
    this.lastReplay = undefined;
  }

  rebuildState(): void {
    this.invalidateReplay();
    this.publishState();
  }

  publishState(): void {
    this.state = undefined;
    for (const listener of this.listeners) listener();
  }

  /** Like `publishState`, but a synchronous batch of calls notifies subscribers once. */
  schedulePublish(): void {
    this.state = undefined;
    if (this.isPublishScheduled) return;
    this.isPublishScheduled = true;
    queueMicrotask(() => {
      this.isPublishScheduled = false;
      this.publishState();
    });
  }

  private replayQueue(tables: RecordTables, version: number): QueueReplay {
    const uncachedRecords = [...this.heldRecords].filter(({ kind, id }) => !tables[kind].has(id));
    return new QueueReplay({
      confirmedTables: applyChanges(tables, uncachedRecords),
      version,
      entries: this.queue.listEntries(),
      memberId: this.memberId,
    });
  }
}
