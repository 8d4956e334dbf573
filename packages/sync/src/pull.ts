import { changePageSchema, type Change } from '@trm/domain/sync/changes';
import type { ApiClient } from './api-client';
import type { CachePosition } from './cache';

export interface PullResult {
  changes: Change[];
  position: CachePosition;
  /** Whether `changes` replace the cache rather than update it. */
  isSnapshot: boolean;
}

/** Reads every page after `startCursor`. Nothing is applied until the last, so an interruption keeps the old cache. */
export async function pullChanges(api: ApiClient, startCursor: string | undefined): Promise<PullResult> {
  let pages: Change[][] = [];
  let cursor = startCursor;
  let isSnapshot = false;
  for (;;) {
    const page = await api.request({ path: '/changes', query: { cursor }, schema: changePageSchema });
    if (page.fromCursor === null) {
      pages = [];
      isSnapshot = true;
    }
    pages.push(page.items);
    cursor = page.nextCursor;
    if (!page.hasMore) return { changes: pages.flat(), position: { cursor, version: page.version }, isSnapshot };
  }
}
