import { MINUTE_MS } from '@trm/domain/durations';
import { NOT_A_MEMBER_CODE, NotFoundError, parseInput, ProblemError } from '@trm/domain/errors';
import type { Change, ServerFrame } from '@trm/domain/sync/changes';
import { commandSchema, type CommandInput } from '@trm/domain/sync/commands';
import { v4 as createRandomId } from 'uuid';
import { ApiClient, UnreachableError } from './api-client';
import { RecordCache } from './cache';
import type { Connection, DispatchDetails, SyncClientOptions, SyncState } from './client-types';
import { DraftStore } from './drafts';
import { Feed } from './feed';
import { pullChanges, type PullResult } from './pull';
import { CommandQueue } from './queue';
import { replayEntry, replayQueue } from './replay';
import { RetryLoop } from './retry-loop';
import { CommandSender } from './sender';
import { createEvictingStore, formatCacheStoreId } from './storage';
import { applyChanges } from './tables';

const PULL_INTERVAL_MS = MINUTE_MS;

/** One member's view of one organisation: the cache, the outgoing queue and the feed. */
export class SyncClient {
  /** Its paths are relative to `/orgs/{orgId}`. */
  readonly api: ApiClient;
  readonly drafts: DraftStore;

  private readonly cache: RecordCache;
  private readonly queue: CommandQueue;
  private readonly sender: CommandSender;
  private readonly feed: Feed;
  private readonly sendLoop = new RetryLoop(() => this.trackConnection(() => this.sendQueue()));
  private readonly pullLoop = new RetryLoop(() => this.trackConnection(() => this.pull()));
  private readonly heldRecords = new Set<Change>();
  private readonly listeners = new Set<() => void>();
  private lifecycle: 'created' | 'started' | 'stopped' = 'created';
  private connection: Connection = 'online';
  private pullTimer: ReturnType<typeof setInterval> | undefined;
  private state: SyncState;

  constructor(private readonly options: SyncClientOptions) {
    const { serverUrl, orgId, memberId, token, openStore, photos } = options;
    this.api = new ApiClient({ baseUrl: `${serverUrl}/orgs/${orgId}`, token, fetch: options.fetch });
    this.cache = new RecordCache(openStore(formatCacheStoreId(memberId, orgId)));
    const workStore = createEvictingStore(openStore(`work.${memberId}.${orgId}`), () => this.cache.evictStoredCopy());
    this.queue = new CommandQueue(workStore);
    this.drafts = new DraftStore(workStore);
    this.sender = new CommandSender({
      api: this.api,
      queue: this.queue,
      photos,
      onDelivery: (change) => this.handleDelivery(change),
    });
    this.feed = new Feed({
      openSocket: () => options.openSocket(this.api.buildUrl('/feed').replace(/^http/, 'ws')),
      getSubscription: () => ({ token, cursor: this.cache.position?.cursor }),
      onFrame: (frame) => this.handleFrame(frame),
      onConnectionChange: () => void this.exchangeChanges(),
    });
    this.state = this.computeState();
  }

  getState(): SyncState {
    return this.state;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Starts the feed, the periodic pull and automatic retries. */
  start(): void {
    this.lifecycle = 'started';
    this.sendLoop.setRetryEnabled(true);
    this.pullLoop.setRetryEnabled(true);
    this.pullTimer = setInterval(() => void this.exchangeChanges(), PULL_INTERVAL_MS);
    void this.syncNow();
  }

  stop(): void {
    this.lifecycle = 'stopped';
    this.sendLoop.setRetryEnabled(false);
    this.pullLoop.setRetryEnabled(false);
    clearInterval(this.pullTimer);
    this.feed.disconnect();
  }

  /** Sends the queue and pulls, skipping any backoff. A failure shows in the state rather than rejecting. */
  syncNow(): Promise<void> {
    if (this.lifecycle === 'started') this.feed.connect();
    return this.exchangeChanges();
  }

  /** Pulls without waiting for the queue, which may be busy with uploads. */
  pullNow(): Promise<void> {
    return this.pullLoop.requestRun();
  }

  /** Queues a command and shows its effect at once. Throws if the domain refuses it or it cannot be stored. */
  dispatch(input: CommandInput, { title, photoPaths = [], draftId = null }: DispatchDetails): void {
    const queuedAt = new Date().toISOString();
    const command = parseInput(commandSchema, { ...input, action: { ...input.action, performedAt: queuedAt } });
    const entry = { id: createRandomId(), queuedAt, command, title, photoPaths, draftId };
    try {
      replayEntry(this.state.tables, entry, this.options.memberId);
    } catch (error) {
      // A row paged from the server is not in the tables, so only the server can check the command.
      if (!(error instanceof NotFoundError)) throw error;
    }
    this.queue.addEntry(entry);
    this.handleQueueEdit();
  }

  retryEntry(entryId: string): void {
    this.queue.setDelivery(entryId, { state: 'waiting' });
    this.handleQueueEdit();
  }

  /** Removes a command. Its draft and photos stay. */
  discardEntry(entryId: string): void {
    this.queue.removeEntry(entryId);
    this.handleQueueEdit();
  }

  /** Adds a record fetched outside the feed to the tables, so that commands replay over it. Returns its release. */
  holdRecord(change: Change): () => void {
    const heldRecord = { ...change };
    this.heldRecords.add(heldRecord);
    this.publishState();
    return () => {
      this.heldRecords.delete(heldRecord);
      this.publishState();
    };
  }

  private async exchangeChanges(): Promise<void> {
    await Promise.all([this.sendLoop.requestRun(), this.pullLoop.requestRun()]);
  }

  private async sendQueue(): Promise<void> {
    const { runExclusive, memberId, orgId } = this.options;
    let deliveredCount = 0;
    await runExclusive(`send.${memberId}.${orgId}`, async () => {
      while (this.lifecycle !== 'stopped' && (await this.sender.sendNextEntry())) deliveredCount++;
    });
    if (deliveredCount > 0) await this.pullLoop.requestRun();
  }

  private async pull(): Promise<void> {
    const startCursor = this.cache.position?.cursor;
    const result = await pullChanges(this.api, startCursor);
    // A response that arrives after sign-out must not refill the cache.
    if (this.lifecycle === 'stopped') return;
    this.applyPullResult(result);
    if (result.position.cursor !== startCursor) this.feed.sendSubscription();
  }

  private applyPullResult({ changes, position, isSnapshot }: PullResult): void {
    if (isSnapshot) this.cache.replaceAll(changes, position);
    else this.cache.applyChanges(changes, position);
    this.retireEntries(position.version);
    this.connection = 'online';
    this.publishState();
  }

  /** Removes the commands whose effect the cache now holds. The entry goes last, so a crash repeats the clean-up. */
  private retireEntries(cachedVersion: number): void {
    for (const { id, delivery, draftId, photoPaths } of this.queue.listEntries()) {
      if (delivery.state !== 'sent' || delivery.version > cachedVersion) continue;
      if (draftId) this.drafts.deleteDraft(draftId);
      for (const path of photoPaths) void this.options.photos.deletePhoto(path);
      this.queue.removeEntry(id);
    }
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'changes' && frame.fromCursor === this.cache.position?.cursor && !this.pullLoop.isRunning()) {
      const position = { cursor: frame.nextCursor, version: frame.version };
      this.applyPullResult({ changes: frame.items, position, isSnapshot: false });
    } else {
      void this.pullLoop.requestRun();
    }
  }

  private handleDelivery(change: Change | undefined): void {
    for (const heldRecord of this.heldRecords) {
      if (heldRecord.id === change?.id) heldRecord.record = change.record;
    }
    this.publishState();
  }

  private handleQueueEdit(): void {
    this.publishState();
    void this.sendLoop.requestRun();
  }

  /** Runs `operation` and returns whether it succeeded. A failed request updates `connection`. */
  private async trackConnection(operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      if (error instanceof UnreachableError) this.connection = 'offline';
      else if (!(error instanceof ProblemError)) throw error;
      else if (error.status === 401) this.connection = 'unauthenticated';
      else if (error.code === NOT_A_MEMBER_CODE) this.connection = 'not-a-member';

      if (this.connection === 'not-a-member') this.cache.clear();
      this.publishState();
      return false;
    }
  }

  private computeState(): SyncState {
    const cachedTables = this.cache.tables;
    const uncachedRecords = [...this.heldRecords].filter(({ kind, id }) => !cachedTables[kind].has(id));
    const queue = this.queue.listEntries();
    const tables = replayQueue(applyChanges(cachedTables, uncachedRecords), queue, this.options.memberId);
    return { tables, cachedTables, queue, connection: this.connection, version: this.cache.position?.version ?? 0 };
  }

  private publishState(): void {
    this.state = this.computeState();
    for (const listener of this.listeners) listener();
  }
}
