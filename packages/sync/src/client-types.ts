import type { Session } from '@trm/domain/sign-in/schemas';
import type { RecordTables } from '@trm/domain/sync/records';
import type { Fetch } from './api-client';
import type { RecordCounts } from './cache-policy';
import type { FeedSocket } from './feed';
import type { QueueEntry } from './queue-entry';
import type { PendingPhotos } from './sender';
import type { KeyValueStore } from './storage';

/** Runs `operation` while holding the lock `name`, which every browser tab of the app shares. */
export type RunExclusive = (name: string, operation: () => Promise<void>) => Promise<void>;

export interface SyncClientOptions extends Session {
  serverUrl: string;
  orgId: string;
  /** The organisations whose caches this member has on the device. */
  openedOrgIds?: readonly string[];
  openStore: (storeId: string) => KeyValueStore;
  openSocket: (url: string) => FeedSocket;
  runExclusive: RunExclusive;
  photos: PendingPhotos;
  fetch?: Fetch;
}

/** The outcome of the latest request. The device's own report of connectivity is not trusted. */
export type Connection = 'online' | 'offline' | 'unauthenticated' | 'not-a-member';

export interface SyncState {
  /** Confirmed records with the queue replayed over them. */
  tables: RecordTables;
  /** Only the records that the feed keeps current. */
  cachedTables: RecordTables;
  /** What the tables lack after an offline start from full storage. Add these to counts of the tables. */
  omittedCounts: RecordCounts;
  queue: QueueEntry[];
  /** Stored commands that are corrupt or come from a newer release. They are kept but not sent. */
  unreadableEntryCount: number;
  connection: Connection;
  /** The organisation version that the cache has reached. */
  version: number;
}

export type DispatchDetails = Pick<QueueEntry, 'title'> & Partial<Pick<QueueEntry, 'photoPaths' | 'draftId'>>;
