import { MINUTE_MS } from '@trm/domain/durations';
import { NOT_A_MEMBER_CODE, NotFoundError, parseInput, ProblemError } from '@trm/domain/errors';
import { MAX_CONFIRMED_KEY_COUNT, type Change, type ChangePage, type ServerFrame } from '@trm/domain/sync/changes';
import { commandSchema, type CommandInput, type CommandRecord } from '@trm/domain/sync/commands';
import { once, throttle, without } from 'es-toolkit';
import { v4 as createRandomId } from 'uuid';
import { ApiClient, UnreachableError } from './api-client';
import { RecordCache } from './cache';
import type { DispatchDetails, SyncClientOptions, SyncState } from './client-types';
import type { DraftStore } from './drafts';
import { Feed } from './feed';
import { LocalWork } from './local-work';
import { pullChanges } from './pull';
import { isSent } from './queue-entry';
import { RetryLoop } from './retry-loop';
import { CommandSender } from './sender';
import { evictShard } from './shards';
import {
  createEvictingStore,
  formatCacheStoreId,
  formatWorkStoreId,
  StorageFullError,
  type KeyValueStore,
} from './storage';
import { SyncView } from './sync-view';

const PULL_INTERVAL_MS = MINUTE_MS;
const MIN_QUEUE_RELOAD_INTERVAL_MS = 100;

/** When storage is full, the member's caches give way: first those of their other organisations. */
function openWorkStore({ openStore, memberId, orgId, openedOrgIds = [] }: SyncClientOptions): KeyValueStore {
  const orgIds = [...without(openedOrgIds, orgId), orgId];
  return createEvictingStore(openStore(formatWorkStoreId(memberId, orgId)), () =>
    orgIds.some((id) => evictShard(openStore(formatCacheStoreId(memberId, id)))),
  );
}

/** One member's view of one organisation: the cache, the outgoing queue and the feed. */
export class SyncClient {
  /** Its paths are relative to `/orgs/{orgId}`. */
  readonly api: ApiClient;
  readonly drafts: DraftStore;

  private readonly cache: RecordCache;
  private readonly workStore: KeyValueStore;
  private readonly work: LocalWork;
  private readonly view: SyncView;
  private readonly sender: CommandSender;
  private readonly feed: Feed;
  private readonly sendLoop = new RetryLoop(() => this.trackConnection(() => this.sendQueue()));
  private readonly pullLoop = new RetryLoop(() => this.trackConnection(() => this.pullAndRetire()));
  private lifecycle: 'created' | 'started' | 'stopped' = 'created';
  private pullTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribeFromStore: (() => void) | undefined;

  constructor(private readonly options: SyncClientOptions) {
    const { serverUrl, orgId, memberId, token, openStore, photos } = options;
    this.api = new ApiClient({ baseUrl: `${serverUrl}/orgs/${orgId}`, token, fetch: options.fetch });
    this.cache = new RecordCache(openStore(formatCacheStoreId(memberId, orgId)), memberId);
    this.workStore = openWorkStore(options);
    this.work = new LocalWork(this.workStore, photos);
    this.drafts = this.work.drafts;
    this.view = new SyncView(this.cache, this.work.queue, memberId);
    this.sender = new CommandSender({
      api: this.api,
      queue: this.work.queue,
      photos,
      onSent: (change) => this.view.publishResponse(change),
      onParked: () => this.view.rebuildState(),
    });
    this.feed = new Feed({
      openSocket: () => options.openSocket(this.api.buildUrl('/feed').replace(/^http/, 'ws')),
      getSubscription: () => ({ token, cursor: this.cache.position?.cursor }),
      onFrame: (frame) => this.handleFrame(frame),
      onConnectionChange: () => void this.exchangeChanges(),
    });
  }

  getState(): SyncState {
    return this.view.getState();
  }

  subscribe(listener: () => void): () => void {
    return this.view.subscribe(listener);
  }

  /** Starts the feed, the periodic pull and automatic retries, and follows other browser tabs. */
  start(): void {
    this.lifecycle = 'started';
    this.sendLoop.setRetryEnabled(true);
    this.pullLoop.setRetryEnabled(true);
    this.pullTimer = setInterval(() => void this.exchangeChanges(), PULL_INTERVAL_MS);
    this.unsubscribeFromStore = this.workStore.subscribeToExternalWrites?.(
      throttle(() => this.reloadQueue(), MIN_QUEUE_RELOAD_INTERVAL_MS),
    );
    void this.syncNow();
  }

  stop(): void {
    this.lifecycle = 'stopped';
    this.sendLoop.setRetryEnabled(false);
    this.pullLoop.setRetryEnabled(false);
    clearInterval(this.pullTimer);
    this.unsubscribeFromStore?.();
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
    const id = createRandomId();
    const queuedAt = new Date().toISOString();
    const command = parseInput(commandSchema, { ...input, action: { ...input.action, performedAt: queuedAt } });
    const replay = this.view.getReplay();
    let record: CommandRecord | undefined;
    try {
      record = replay.predictRecord({ id, queuedAt, command });
    } catch (error) {
      // A row paged from the server is not in the tables, so only the server can check the command.
      if (!(error instanceof NotFoundError)) throw error;
    }

    const fields = record && 'values' in command.action ? replay.getPinnedFields(record) : [];
    this.work.queue.addEntry({ id, queuedAt, command, title, fields, photoPaths, draftId });
    if (replay.parkedRecordIds.has(command.recordId)) this.work.removeSupersededEntries(command);
    if (record) replay.setRecord(command, record);
    this.view.schedulePublish();
    void this.sendLoop.requestRun();
  }

  /** Sends a parked command again, with those that depend on it. */
  retryEntry(entryId: string): void {
    const { queue } = this.work;
    for (const { id } of queue.listEntryWithDependents(entryId)) queue.setDelivery(id, { state: 'waiting' });
    this.view.invalidateReplay();
    this.view.schedulePublish();
    void this.sendLoop.requestRun();
  }

  countDependentEntries(entryId: string): number {
    return this.work.queue.listEntryWithDependents(entryId).slice(1).length;
  }

  /** Removes a command and those that depend on it. Their drafts stay for as long as they can be used. */
  discardEntry(entryId: string): void {
    const { queue } = this.work;
    for (const { id } of queue.listEntryWithDependents(entryId).reverse()) queue.removeEntry(id);
    this.view.rebuildState();
  }

  /** Call before storing a photo on the device. It is deleted once no draft or command cites it. */
  registerPhoto(path: string): void {
    this.work.registerPhoto(path);
  }

  /** Adds a record fetched outside the feed to the tables, so that commands replay over it. Returns its release. */
  holdRecord(change: Change): () => void {
    return this.view.holdRecord(change);
  }

  private async exchangeChanges(): Promise<void> {
    await Promise.all([this.sendLoop.requestRun(), this.pullLoop.requestRun()]);
  }

  private reloadQueue(): void {
    if (this.work.queue.reloadEntries()) this.view.rebuildState();
  }

  private async sendQueue(): Promise<void> {
    const { runExclusive, memberId, orgId } = this.options;
    let deliveredCount = 0;
    await runExclusive(`send.${memberId}.${orgId}`, async () => {
      this.reloadQueue();
      while (this.lifecycle !== 'stopped' && (await this.sender.sendNextEntry())) deliveredCount++;
    });
    if (deliveredCount > 0) await this.pullLoop.requestRun();
  }

  private async pullAndRetire(): Promise<void> {
    const startCursor = this.cache.position?.cursor;
    const sentEntries = this.work.queue.listEntries().filter(isSent).slice(0, MAX_CONFIRMED_KEY_COUNT);
    const sentKeys = sentEntries.map(({ id }) => id);
    const page = await pullChanges(this.api, startCursor, sentKeys);
    // A response that arrives after sign-out must not refill the cache.
    if (this.lifecycle === 'stopped') return;

    this.applyPage(page);
    for (const entry of sentEntries) {
      if (page.confirmedKeys?.includes(entry.id)) this.work.retireEntry(entry);
      // The receipt is gone, so the database was restored to a time before this command.
      else this.retryEntry(entry.id);
    }
    if (sentEntries.length > 0) this.view.rebuildState();
    this.deleteUnusedWorkOnce();
    if (page.nextCursor !== startCursor) this.feed.sendSubscription();
    if (sentEntries.length === MAX_CONFIRMED_KEY_COUNT) void this.pullLoop.requestRun();
  }

  private readonly deleteUnusedWorkOnce = once(() => {
    const now = new Date().toISOString();
    this.work.deleteUnusedDrafts(this.getState().tables, now);
    void this.work.deleteUnusedPhotos(now);
  });

  private applyPage({ items, fromCursor, nextCursor, version, retainedSince }: ChangePage): void {
    const position = { cursor: nextCursor, version };
    if (fromCursor === null) this.cache.replaceAll(items, position);
    else this.cache.applyChanges(items, position, retainedSince);
    this.view.connection = 'online';
    this.view.publishState();
  }

  private handleFrame(frame: ServerFrame): void {
    const fitsCache = frame.type === 'changes' && frame.fromCursor === this.cache.position?.cursor;
    if (fitsCache && !this.pullLoop.isRunning()) this.applyPage(frame);
    else void this.pullLoop.requestRun();
  }

  /** Runs `operation` and returns whether it succeeded. A failed request updates `connection`. */
  private async trackConnection(operation: () => Promise<void>): Promise<boolean> {
    const { view } = this;
    try {
      await operation();
      return true;
    } catch (error) {
      if (error instanceof StorageFullError) return false;
      if (error instanceof UnreachableError) view.connection = 'offline';
      else if (!(error instanceof ProblemError)) throw error;
      else if (error.status === 401) view.connection = 'unauthenticated';
      else if (error.code === NOT_A_MEMBER_CODE) view.connection = 'not-a-member';

      if (view.connection === 'not-a-member') this.cache.clear();
      view.publishState();
      return false;
    }
  }
}
