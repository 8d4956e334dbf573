import { addMilliseconds } from '@trm/domain/durations';
import type { TemplatePin } from '@trm/domain/forms/schemas';
import type { Change, ChangePage } from '@trm/domain/sync/changes';
import { CACHE_RETENTION_MS, RECORD_KINDS, type SyncedRecord } from '@trm/domain/sync/records';
import { decodeCursor, encodeCursor } from '../db/pagination';
import type { ReadContext } from '../db/selection';
import { loadPinnedVersions } from '../forms/queries';
import { feedPositionSchema, getHeadPosition, type FeedPosition } from './cursor';
import { RECORD_LOADERS } from './loaders';
import { CHANGES_PER_PAGE, readLogPage, type LogPage } from './log';

interface ChangeSet {
  items: Change[];
  position: FeedPosition;
  hasMore: boolean;
}

/** Reads the records after `position.snapshot`, kind by kind. The version stays where the snapshot began. */
async function readSnapshot(context: ReadContext, { snapshot, ...position }: FeedPosition): Promise<ChangeSet> {
  const items: Change[] = [];
  for (const kind of RECORD_KINDS.slice(snapshot ? RECORD_KINDS.indexOf(snapshot.kind) : 0)) {
    const afterId = kind === snapshot?.kind ? snapshot.id : null;
    const records = await RECORD_LOADERS[kind](context, { afterId, limit: CHANGES_PER_PAGE - items.length });
    items.push(...records.map((record) => ({ kind, id: record.id, record })));
    const lastItem = items[CHANGES_PER_PAGE - 1];
    if (lastItem) return { items, position: { ...position, snapshot: { kind, id: lastItem.id } }, hasMore: true };
  }
  const head = await getHeadPosition(context);
  return { items, position, hasMore: head.version > position.version };
}

/** Loads the current state of the records that `entries` name. */
async function loadLoggedRecords(context: ReadContext, { head, entries }: LogPage): Promise<ChangeSet> {
  const items: Change[] = [];
  for (const kind of new Set(entries.map((entry) => entry.kind))) {
    const ids = [...new Set(entries.filter((entry) => entry.kind === kind).map(({ recordId }) => recordId))];
    const records: SyncedRecord[] = await RECORD_LOADERS[kind](context, { ids });
    const recordsById = new Map(records.map((record) => [record.id, record]));
    items.push(...ids.map((id) => ({ kind, id, record: recordsById.get(id) ?? null })));
  }

  const pageEndEntry = entries[CHANGES_PER_PAGE - 1];
  if (!pageEndEntry) return { items, position: head, hasMore: false };
  const { version, changedAt } = pageEndEntry;
  return { items, position: { ...head, version, changedAt }, hasMore: version < head.version };
}

function listPins({ record }: Change): TemplatePin[] {
  if (record && 'templateVersion' in record) return [record];
  // A task created offline pins its template's newest version before the server has seen it.
  if (record && 'fields' in record) return [{ templateId: record.id, templateVersion: record.version }];
  return [];
}

/** Returns the page after `cursor`, or the first page of a snapshot if `cursor` is absent or no longer usable. */
export async function readChanges(context: ReadContext, cursor: string | undefined): Promise<ChangePage> {
  const position = cursor ? decodeCursor(cursor, feedPositionSchema) : undefined;
  const logPage = position && (await readLogPage(context, position));
  const changeSet =
    logPage && !position.snapshot
      ? await loadLoggedRecords(context, logPage)
      : await readSnapshot(context, logPage ? position : await getHeadPosition(context));

  const versions = await loadPinnedVersions(context.db, context.actor.orgId, changeSet.items.flatMap(listPins));
  const versionItems = Array.from(versions, ([id, record]): Change => ({ kind: 'templateVersion', id, record }));
  return {
    items: [...versionItems, ...changeSet.items],
    fromCursor: logPage && cursor ? cursor : null,
    nextCursor: encodeCursor(changeSet.position),
    version: changeSet.position.version,
    hasMore: changeSet.hasMore,
    retainedSince: addMilliseconds(context.now, -CACHE_RETENTION_MS),
  };
}
