import {
  formatTemplateVersionId,
  getPinnedVersionId,
  type Template,
  type TemplatePin,
  type TemplateVersion,
} from '@trm/domain/forms/schemas';
import { uniqBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { applySelection, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';

/** Selects each template with the name and fields of its newest version. */
export function selectTemplates(
  db: Database,
  orgId: string,
): SelectQueryBuilder<Tables, 'templates' | 'templateVersions', Template> {
  return db
    .selectFrom('templates')
    .innerJoin('templateVersions', (join) =>
      join
        .onRef('templateVersions.orgId', '=', 'templates.orgId')
        .onRef('templateVersions.templateId', '=', 'templates.id')
        .onRef('templateVersions.version', '=', 'templates.version'),
    )
    .selectAll('templates')
    .select(['templateVersions.name', 'templateVersions.fields'])
    .where('templates.orgId', '=', orgId);
}

export const loadTemplates: RecordLoader<Template> = ({ db, actor }, selection) =>
  applySelection(selectTemplates(db, actor.orgId), selection).execute();

export async function findTemplate(
  db: Database,
  orgId: string,
  templateId: string | null,
): Promise<Template | undefined> {
  return templateId === null ? undefined : selectTemplates(db, orgId).where('id', '=', templateId).executeTakeFirst();
}

/** Loads the versions that `pins` refer to, keyed by `getPinnedVersionId`. */
export async function loadPinnedVersions(
  db: Database,
  orgId: string,
  pins: readonly TemplatePin[],
): Promise<Map<string, TemplateVersion>> {
  const distinctPins = uniqBy(pins, getPinnedVersionId).filter(({ templateId }) => templateId !== null);
  if (distinctPins.length === 0) return new Map();

  const templateIds = distinctPins.map(({ templateId }) => templateId);
  const versions = distinctPins.map(({ templateVersion }) => templateVersion);
  const rows = await db
    .selectFrom('templateVersions')
    .select(['templateId', 'version', 'name', 'fields'])
    .where('orgId', '=', orgId)
    .where(
      sql<SqlBool>`(template_id, version) in (select * from unnest(${templateIds}::uuid[], ${versions}::integer[]))`,
    )
    .execute();
  return new Map(
    rows.map((row) => {
      const id = formatTemplateVersionId(row.templateId, row.version);
      return [id, { ...row, id }];
    }),
  );
}
