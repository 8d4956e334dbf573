import { ConflictError, ForbiddenError } from '@trm/domain/errors';
import { canEditTemplate } from '@trm/domain/forms/permissions';
import type { ReviseTemplateInput, Template, TemplateInput } from '@trm/domain/forms/schemas';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { selectTemplates } from './queries';

async function insertVersion(write: Write, template: Template): Promise<Template> {
  const { orgId, id, version, name, fields } = template;
  await write.db
    .insertInto('templateVersions')
    .values({ orgId, templateId: id, version, name, fields: JSON.stringify(fields) })
    .execute();
  write.recordChange('template', id, [orgId]);
  return template;
}

export async function createTemplate(
  write: Write,
  { id = write.createId(), name, fields }: TemplateInput,
): Promise<Template> {
  const row = { orgId: write.orgId, id, version: 1, archived: false, updatedAt: write.now };
  await write.db.insertInto('templates').values(row).execute();
  return insertVersion(write, { ...row, name, fields });
}

async function assertCanEdit({ db, orgId, actor }: MemberWrite, templateId: string): Promise<void> {
  const requestTypes = await db.selectFrom('requestTypes').select('templateId').where('orgId', '=', orgId).execute();
  if (!canEditTemplate(actor, templateId, requestTypes))
    throw new ForbiddenError('Only an admin can change a request’s form.');
}

/** Adds a version. Earlier versions never change, because tasks and requests pin them. */
export async function reviseTemplate(
  write: MemberWrite,
  templateId: string,
  { name, fields, baseVersion }: ReviseTemplateInput,
): Promise<Template> {
  await assertCanEdit(write, templateId);
  const rows = await write.db
    .updateTable('templates')
    .set((eb) => ({ version: eb('version', '+', 1), updatedAt: write.now }))
    .where('orgId', '=', write.orgId)
    .where('id', '=', templateId)
    .returningAll()
    .execute();
  const row = requireRecord(rows, 'template');
  if (baseVersion !== undefined && baseVersion !== row.version - 1) {
    throw new ConflictError('stale-version', 'Somebody else has saved this template since you opened it.');
  }
  return insertVersion(write, { ...row, name, fields });
}

export async function setTemplateArchived(
  write: MemberWrite,
  templateId: string,
  archived: boolean,
): Promise<Template> {
  const { db, orgId, now } = write;
  await assertCanEdit(write, templateId);
  await db
    .updateTable('templates')
    .set({ archived, updatedAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', templateId)
    .execute();
  write.recordChange('template', templateId, [orgId]);
  return requireRecord(await selectTemplates(db, orgId).where('id', '=', templateId).execute(), 'template');
}
