import { sessionSchema } from '@trm/domain/sign-in/schemas';
import { evictShard } from '@trm/sync/shards';
import { createEvictingStore, formatCacheStoreId, readValue, type KeyValueStore } from '@trm/sync/storage';
import { union } from 'es-toolkit';
import { z } from 'zod';
import type { AppServices } from '../../services';

const SESSION_KEY = 'session';

const deviceSessionSchema = sessionSchema.extend({
  /** The open organisation; null while one is being chosen. */
  orgId: z.string().nullable(),
  /** Every organisation opened in this session, so that sign-out can clear each cache. */
  openedOrgIds: z.array(z.string()),
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

/** The stored session, which every browser tab shares. */
export class SessionStore {
  private readonly store: KeyValueStore;

  constructor(private readonly openStore: AppServices['openStore']) {
    this.store = openStore('session');
  }

  readSession(): DeviceSession | null {
    return readValue(this.store, SESSION_KEY, deviceSessionSchema) ?? null;
  }

  saveSession(session: DeviceSession): void {
    // Another tab may have opened other organisations.
    const openedOrgIds = union(this.readSession()?.openedOrgIds ?? [], session.openedOrgIds);
    const evictCache = (): boolean => this.openCaches(session).some((cache) => evictShard(cache));
    createEvictingStore(this.store, evictCache).set(SESSION_KEY, JSON.stringify({ ...session, openedOrgIds }));
  }

  /** Forgets the token and the cached records. Queues and drafts stay for the member's return. */
  clearSession(): void {
    const session = this.readSession();
    if (session) this.clearCaches(session);
    this.store.remove(SESSION_KEY);
  }

  clearCaches(session: DeviceSession): void {
    for (const cache of this.openCaches(session)) cache.clearAll();
  }

  subscribeToExternalWrites(listener: () => void): (() => void) | undefined {
    return this.store.subscribeToExternalWrites?.(listener);
  }

  private openCaches({ memberId, openedOrgIds }: DeviceSession): KeyValueStore[] {
    return openedOrgIds.map((orgId) => this.openStore(formatCacheStoreId(memberId, orgId)));
  }
}
