import type { Actor } from '@trm/domain/members/permissions';
import type { ChangePage } from '@trm/domain/sync/changes';
import { Semaphore } from 'es-toolkit';
import { encodeCursor } from '../db/pagination';
import type { Services } from '../services';
import { getHeadPosition } from './cursor';
import { readChanges } from './queries';

/** Less than the pool's size, so that the API keeps answering while a change goes out to every socket. */
const READ_CONCURRENCY = 4;

export interface FeedUpdate {
  /** Null for a snapshot or a backlog, which the client pulls over HTTP at its own pace. */
  page: ChangePage | null;
  nextCursor: string;
}

/** Reads the changes for all of a server's sockets. */
export class FeedReader {
  private readonly semaphore = new Semaphore(READ_CONCURRENCY);
  private readonly queuedUpdates = new Map<string, Promise<FeedUpdate>>();

  constructor(private readonly services: Services) {}

  /** A member's sockets share a read, but only until it starts: after that it could miss the change that woke one. */
  readUpdate(actor: Actor, cursor: string | undefined): Promise<FeedUpdate> {
    const key = JSON.stringify([actor, cursor]);
    const update =
      this.queuedUpdates.get(key) ??
      this.runInTurn(() => {
        this.queuedUpdates.delete(key);
        return this.loadUpdate(actor, cursor);
      });
    this.queuedUpdates.set(key, update);
    return update;
  }

  private async loadUpdate(actor: Actor, cursor: string | undefined): Promise<FeedUpdate> {
    const context = { db: this.services.db, actor, now: this.services.clock.getNow() };
    const page = await readChanges(context, cursor ?? encodeCursor(await getHeadPosition(context)));
    if (page.fromCursor !== null && !page.hasMore) return { page, nextCursor: page.nextCursor };
    return { page: null, nextCursor: encodeCursor(await getHeadPosition(context)) };
  }

  private async runInTurn<Result>(read: () => Promise<Result>): Promise<Result> {
    await this.semaphore.acquire();
    try {
      return await read();
    } finally {
      this.semaphore.release();
    }
  }
}
