import { NotFoundError, ValidationError } from '@trm/domain/errors';
import type { Mapping, SavedMapping, SavedMappingInput } from '@trm/domain/imports/mapping';
import { idSchema } from '@trm/domain/primitives';
import { omit } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { applySelection, requireRecord, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';
import type { Write } from '../db/write';
import { findTemplate } from '../forms/queries';
import { lockMembers } from '../members/queries';

function toSavedMapping({ mapping, ...row }: Selectable<Tables['columnMappings']>): SavedMapping {
  return { ...mapping, ...row };
}

export const loadMappings: RecordLoader<SavedMapping> = async ({ db, actor }, selection) => {
  const query = db.selectFrom('columnMappings').selectAll().where('orgId', '=', actor.orgId);
  return (await applySelection(query, selection).execute()).map(toSavedMapping);
};

/** Locks the mapping until `write` commits, and returns whether it exists. */
export async function lockMapping({ db, orgId }: Write, id: string): Promise<boolean> {
  const query = db.selectFrom('columnMappings').select('id').where('orgId', '=', orgId).where('id', '=', id);
  return (await query.forUpdate().executeTakeFirst()) !== undefined;
}

async function assertIdsExist(write: Write, { assigneeMatches, defaults }: Mapping): Promise<void> {
  const defaultAssigneeId = idSchema.safeParse(defaults.assignee).data;
  const memberIds = assigneeMatches.map(({ memberId }) => memberId).concat(defaultAssigneeId ?? []);
  const members = await lockMembers(write, memberIds);
  const unknownId = memberIds.find((id) => !members.has(id));
  if (unknownId) {
    const path = unknownId === defaultAssigneeId ? 'defaults.assignee' : 'assigneeMatches';
    throw new ValidationError({ [path]: 'Choose a member of this organisation' });
  }
  const templateId = idSchema.safeParse(defaults.template).data;
  if (templateId && !(await findTemplate(write.db, write.orgId, templateId))) {
    throw new ValidationError({ 'defaults.template': 'Choose a template of this organisation' });
  }
}

export async function createMapping(
  write: Write,
  { id = write.createId(), name, ...mapping }: SavedMappingInput,
): Promise<SavedMapping> {
  await assertIdsExist(write, mapping);
  const row = { orgId: write.orgId, id, name, updatedAt: write.now };
  await write.db
    .insertInto('columnMappings')
    .values({ ...row, mapping: JSON.stringify(mapping) })
    .execute();
  return { ...mapping, ...row };
}

export async function replaceMapping(write: Write, id: string, input: SavedMappingInput): Promise<SavedMapping> {
  await assertIdsExist(write, input);
  const rows = await write.db
    .updateTable('columnMappings')
    .set({ name: input.name, mapping: JSON.stringify(omit(input, ['id', 'name'])), updatedAt: write.now })
    .where('orgId', '=', write.orgId)
    .where('id', '=', id)
    .returningAll()
    .execute();
  return toSavedMapping(requireRecord(rows, 'mapping'));
}

export async function deleteMapping(write: Write, id: string): Promise<SavedMapping> {
  const { db, orgId } = write;
  if (!(await lockMapping(write, id))) throw new NotFoundError('mapping');
  await db
    .updateTable('importBatches')
    .set({ mappingId: null })
    .where('orgId', '=', orgId)
    .where('mappingId', '=', id)
    .execute();
  const query = db.deleteFrom('columnMappings').where('orgId', '=', orgId).where('id', '=', id);
  return toSavedMapping(await query.returningAll().executeTakeFirstOrThrow());
}
