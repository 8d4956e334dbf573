import type { Template, TemplateInput } from '@trm/domain/forms/schemas';
import { requireRecord } from '../db/selection';
import type { Write } from '../db/write';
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

/** Adds a version. Earlier versions never change, because tasks and requests pin them. */
export async function reviseTemplate(
  write: Write,
  templateId: string,
  { name, fields }: TemplateInput,
): Promise<Template> {
  const rows = await write.db
    .updateTable('templates')
    .set((eb) => ({ version: eb('version', '+', 1), updatedAt: write.now }))
    .where('orgId', '=', write.orgId)
    .where('id', '=', templateId)
    .returningAll()
    .execute();
  return insertVersion(write, { ...requireRecord(rows, 'template'), name, fields });
}

export async function setTemplateArchived(write: Write, templateId: string, archived: boolean): Promise<Template> {
  const { db, orgId, now } = write;
  await db
    .updateTable('templates')
    .set({ archived, updatedAt: now })
    .where('orgId', '=', orgId)
    .where('id', '=', templateId)
    .execute();
  write.recordChange('template', templateId, [orgId]);
  return requireRecord(await selectTemplates(db, orgId).where('id', '=', templateId).execute(), 'template');
}
