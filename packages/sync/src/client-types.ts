import type { Session } from '@trm/domain/sign-in/schemas';
import type { RecordTables } from '@trm/domain/sync/records';
import type { Fetch } from './api-client';
import type { FeedSocket } from './feed';
import type { QueueEntry } from './queue';
import type { PendingPhotos } from './sender';
import type { KeyValueStore } from './storage';

/** Runs `operation` while holding the lock `name`, which every browser tab of the app shares. */
export type RunExclusive = (name: string, operation: () => Promise<void>) => Promise<void>;

export interface SyncClientOptions extends Session {
  serverUrl: string;
  orgId: string;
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
  queue: QueueEntry[];
  connection: Connection;
  /** The organisation version that the cache has reached. */
  version: number;
}

export type DispatchDetails = Pick<QueueEntry, 'title'> & Partial<Pick<QueueEntry, 'photoPaths' | 'draftId'>>;
