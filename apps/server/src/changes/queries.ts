import { addMilliseconds } from '@trm/domain/durations';
import type { TemplatePin } from '@trm/domain/forms/schemas';
import type { Change, ChangePage } from '@trm/domain/sync/changes';
import { CACHE_RETENTION_MS, RECORD_KINDS, type SyncedRecord } from '@trm/domain/sync/records';
import { decodeCursor, encodeCursor } from '../db/pagination';
import type { ReadContext } from '../db/selection';
import { loadPinnedVersions } from '../forms/queries';
import { feedPositionSchema, getHeadPosition, isResumable, listScopes, type FeedPosition } from './cursor';
import { RECORD_LOADERS } from './loaders';

const CHANGES_PER_PAGE = 500;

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

/** Reads the records logged after `position`. A page ends on a version boundary, so it may exceed its size. */
async function readLog(context: ReadContext, position: FeedPosition, head: FeedPosition): Promise<ChangeSet> {
  if (position.version === head.version) return { items: [], position: head, hasMore: false };
  const { db, actor } = context;
  const unreadRows = db
    .selectFrom('changes')
    .where('orgId', '=', actor.orgId)
    .where('scope', 'in', listScopes(actor))
    .where('version', '>', position.version)
    .orderBy('version');
  const pageEndVersion = unreadRows
    .select('version')
    .offset(CHANGES_PER_PAGE - 1)
    .limit(1);
  const rows = await unreadRows
    .select(['kind', 'recordId', 'version', 'changedAt'])
    .where((eb) => eb('version', '<=', eb.fn<number>('least', [pageEndVersion, eb.val(head.version)])))
    .execute();

  const items: Change[] = [];
  for (const kind of new Set(rows.map((row) => row.kind))) {
    const ids = [...new Set(rows.filter((row) => row.kind === kind).map(({ recordId }) => recordId))];
    const records: SyncedRecord[] = await RECORD_LOADERS[kind](context, { ids });
    const recordsById = new Map(records.map((record) => [record.id, record]));
    items.push(...ids.map((id) => ({ kind, id, record: recordsById.get(id) ?? null })));
  }

  const pageEndRow = rows[CHANGES_PER_PAGE - 1];
  if (!pageEndRow) return { items, position: head, hasMore: false };
  const { version, changedAt } = pageEndRow;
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
  const head = await getHeadPosition(context);
  const canResume = position !== undefined && (await isResumable(context, position, head));
  const changeSet =
    canResume && !position.snapshot
      ? await readLog(context, position, head)
      : await readSnapshot(context, canResume ? position : head);

  const versions = await loadPinnedVersions(context.db, context.actor.orgId, changeSet.items.flatMap(listPins));
  const versionItems = Array.from(versions, ([id, record]): Change => ({ kind: 'templateVersion', id, record }));
  return {
    items: [...versionItems, ...changeSet.items],
    fromCursor: canResume && cursor ? cursor : null,
    nextCursor: encodeCursor(changeSet.position),
    version: changeSet.position.version,
    hasMore: changeSet.hasMore,
    retainedSince: addMilliseconds(context.now, -CACHE_RETENTION_MS),
  };
}
