import { ProblemError } from '@trm/domain/errors';
import { changePageSchema, type Change, type ChangePage } from '@trm/domain/sync/changes';
import { UnreachableError, type ApiClient } from './api-client';

async function requestPage(api: ApiClient, cursor: string | undefined, keys: readonly string[]): Promise<ChangePage> {
  const query = { cursor, idempotencyKeys: keys.length > 0 ? keys : undefined };
  try {
    return await api.request({ path: '/changes', query, schema: changePageSchema });
  } catch (error) {
    if (!(error instanceof ProblemError)) throw error;
    // A cursor from another release of the server would otherwise be refused forever.
    if (cursor !== undefined && error.code === 'invalid-cursor') return requestPage(api, undefined, keys);
    // A server that cannot serve changes counts as offline, since the member sees only saved data.
    throw error.status >= 500 ? new UnreachableError({ cause: error }) : error;
  }
}

/** Reads every page after `startCursor` and joins them into one, so that an interrupted pull changes nothing. */
export async function pullChanges(
  api: ApiClient,
  startCursor: string | undefined,
  idempotencyKeys: readonly string[] = [],
): Promise<ChangePage> {
  let pageItems: Change[][] = [];
  let cursor = startCursor;
  let fromCursor = startCursor ?? null;
  for (;;) {
    const page = await requestPage(api, cursor, idempotencyKeys);
    if (page.fromCursor === null) {
      pageItems = [];
      fromCursor = null;
    }
    pageItems.push(page.items);
    cursor = page.nextCursor;
    if (!page.hasMore) return { ...page, fromCursor, items: pageItems.flat() };
  }
}
