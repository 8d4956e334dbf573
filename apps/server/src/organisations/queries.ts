import type { Organisation } from '@trm/domain/organisations/schemas';
import type { Database } from '../db/database';
import { applySelection, type RecordLoader } from '../db/selection';

export function getOrganisation(db: Database, orgId: string): Promise<Organisation> {
  return db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirstOrThrow();
}

export const loadOrganisations: RecordLoader<Organisation> = ({ db, actor }, selection) =>
  applySelection(db.selectFrom('organisations').selectAll().where('id', '=', actor.orgId), selection).execute();
