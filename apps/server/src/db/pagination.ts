import { ValidationError } from '@trm/domain/errors';
import type { Page } from '@trm/domain/pagination';
import type { z } from 'zod';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError({ cursor: 'cursor must be a nextCursor value from this list' }, 'invalid-cursor');
  }
}

/** Builds a page from `rows`, which were fetched with `limit + 1` to reveal whether more follow. */
export function buildPage<Item>(rows: Item[], limit: number, getPosition: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(getPosition(lastItem)) : null };
}
