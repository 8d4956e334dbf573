import { formResponseSchema, type FormResponse } from '@trm/domain/forms/schemas';
import { statusEventSchema, type StatusEvent } from '@trm/domain/history/events';
import { sql, type RawBuilder } from 'kysely';
import { formatInstant, precompileFragment } from '../db/expressions';
import { applySelection, type ReadContext, type Selection } from '../db/selection';
import type { Tables } from '../db/tables';
import { hasVisibleParent } from './visibility';

const EVENT_COLUMNS = statusEventSchema.keyof().options;
const RESPONSE_COLUMNS = formResponseSchema.keyof().options;
const INSTANT_COLUMNS = new Set(['at', 'receivedAt', 'submittedAt']);

export type ChildTableName = 'statusEvents' | 'responses';

interface ChildTable {
  name: ChildTableName;
  columns: readonly string[];
  orderColumn: string;
}

function aggregateChildren<Child>(
  parentTable: keyof Tables,
  { name, columns, orderColumn }: ChildTable,
): RawBuilder<Child[]> {
  const properties = columns.map((column) => {
    const reference = `child.${column}`;
    return sql`${sql.lit(column)}, ${INSTANT_COLUMNS.has(column) ? formatInstant(reference) : sql.ref(reference)}`;
  });
  return precompileFragment(sql`(
    select coalesce(json_agg(json_build_object(${sql.join(properties)}) order by ${sql.ref(`child.${orderColumn}`)}), '[]')
    from ${sql.table(name)} as child
    where child.org_id = ${sql.ref(`${parentTable}.orgId`)} and child.parent_id = ${sql.ref(`${parentTable}.id`)}
  )`);
}

/** A subquery for the events of each row of `parentTable`, oldest first. */
export function selectHistory(parentTable: keyof Tables): RawBuilder<StatusEvent[]> {
  return aggregateChildren(parentTable, { name: 'statusEvents', columns: EVENT_COLUMNS, orderColumn: 'historyIndex' });
}

/** A subquery for the responses of each row of `parentTable`, oldest first. */
export function selectAttempts(parentTable: keyof Tables): RawBuilder<FormResponse[]> {
  return aggregateChildren(parentTable, { name: 'responses', columns: RESPONSE_COLUMNS, orderColumn: 'attempt' });
}

export function loadEvents(
  { db, actor }: ReadContext,
  selection: Selection,
  parentId?: string,
): Promise<StatusEvent[]> {
  const events = db
    .selectFrom('statusEvents')
    .select(EVENT_COLUMNS)
    .where('orgId', '=', actor.orgId)
    .where(hasVisibleParent(actor, 'statusEvents.parentId'));
  return applySelection(parentId ? events.where('parentId', '=', parentId) : events, selection).execute();
}

export function loadResponses(
  { db, actor }: ReadContext,
  selection: Selection,
  parentId?: string,
): Promise<FormResponse[]> {
  const responses = db
    .selectFrom('responses')
    .select(RESPONSE_COLUMNS)
    .where('orgId', '=', actor.orgId)
    .where(hasVisibleParent(actor, 'responses.parentId'));
  return applySelection(parentId ? responses.where('parentId', '=', parentId) : responses, selection).execute();
}
