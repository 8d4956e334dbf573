import type { FormResponse } from '@trm/domain/forms/schemas';
import type { StatusEvent } from '@trm/domain/history/events';
import type { Write } from '../db/write';
import { attachPhotos } from '../files/attachments';

interface WithHistory {
  history: readonly StatusEvent[];
}

/** A record before a write (null if the write creates it) and after. */
export interface Revision<Item> {
  previous: Item | null;
  current: Item;
}

/** Inserts the events that each revision appended to its record's history. */
export function insertNewEvents({ buffer, orgId }: Write, revisions: readonly Revision<WithHistory>[]): void {
  const rows = revisions.flatMap(({ previous, current }) =>
    current.history
      .map((event, historyIndex) => ({ orgId, historyIndex, ...event }))
      .slice(previous?.history.length ?? 0),
  );
  buffer.insertRows('statusEvents', rows);
}

/** Inserts `response` and attaches its photos to the task or request `parentId`. */
export async function insertResponse(write: Write, parentId: string, response: FormResponse): Promise<void> {
  await attachPhotos(write, parentId, response);
  write.buffer.insertRows('responses', [{ orgId: write.orgId, ...response }]);
}
