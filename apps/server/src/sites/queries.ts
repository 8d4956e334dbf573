import type { Site } from '@trm/domain/sites/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../db/database';
import { applySelection, type RecordLoader } from '../db/selection';
import type { Tables } from '../db/tables';

const memberIds = sql<string[]>`array(
  select members.id from members where members.org_id = sites.org_id and sites.id = any(members.site_ids) order by members.id
)`;

export function selectSites(db: Database, orgId: string): SelectQueryBuilder<Tables, 'sites', Site> {
  return db.selectFrom('sites').selectAll().select(memberIds.as('memberIds')).where('orgId', '=', orgId);
}

export const loadSites: RecordLoader<Site> = ({ db, actor }, selection) =>
  applySelection(selectSites(db, actor.orgId), selection).execute();
