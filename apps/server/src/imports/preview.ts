import { planImport } from '@trm/domain/imports/plan';
import type {
  DateOrderQuestion,
  ImportPlan,
  ImportSource,
  PreviewInput,
  PreviewResponse,
  SkippedRow,
} from '@trm/domain/imports/schemas';
import type { ReadContext } from '../db/selection';
import { selectTemplates } from '../forms/queries';
import { selectMembers } from '../members/queries';
import { getOrganisation } from '../organisations/queries';
import { selectSites } from '../sites/queries';
import { findDuplicates } from './duplicates';

/** Plans `source` against the organisation as it is now. */
export async function planRows(
  { db, actor, now }: ReadContext,
  source: ImportSource,
): Promise<ImportPlan | DateOrderQuestion> {
  const [{ timezone }, members, sites, templates] = await Promise.all([
    getOrganisation(db, actor.orgId),
    selectMembers(db, actor.orgId).execute(),
    // Without each site's members, which planning does not use.
    selectSites(db, actor.orgId).clearSelect().selectAll().execute(),
    selectTemplates(db, actor.orgId).execute(),
  ]);
  return planImport(source, { timezone, members, sites, templates, now });
}

/** `planRows`, with the rows that were imported before. They are left out of the plan if `input` asks for that. */
export async function previewImport(context: ReadContext, input: PreviewInput): Promise<PreviewResponse> {
  const plan = await planRows(context, input);
  if ('question' in plan) return plan;

  const plannedRows = new Set(plan.tasks.map(({ row }) => row));
  const duplicates = await findDuplicates(
    context,
    input.rows.filter(({ row }) => plannedRows.has(row)),
  );
  if (!duplicates || !input.skipDuplicates) return { ...plan, duplicates };

  const duplicateRows = new Set(duplicates.rows);
  return {
    tasks: plan.tasks.filter(({ row }) => !duplicateRows.has(row)),
    errorRows: plan.errorRows,
    skippedRows: [...plan.skippedRows, ...duplicates.rows.map((row): SkippedRow => ({ row, kind: 'duplicate' }))],
    duplicates,
  };
}
