import { createRowReader } from '@trm/domain/imports/columns';
import { MAX_ASSIGNEE_TEXT_LENGTH } from '@trm/domain/imports/mapping';
import type { ErrorRow, ImportPlan, ImportSource, PlannedTask, SkippedRow } from '@trm/domain/imports/schemas';
import { sortBy } from 'es-toolkit';

export interface PreviewErrorRow extends ErrorRow {
  title: string;
  /** The assignee cell, if matching it to a member would resolve the error. */
  unmatchedAssignee: string | undefined;
}

export interface PreviewSkippedRow extends SkippedRow {
  /** Above 1 for consecutive blank rows. */
  rowCount: number;
}

export type PreviewRow = PlannedTask | PreviewErrorRow | PreviewSkippedRow;

/** Blank rows are not sent to the server. They are the gaps between row numbers. */
function listBlankRows({ rows }: ImportSource): PreviewSkippedRow[] {
  return rows.flatMap(({ row }, index): PreviewSkippedRow[] => {
    const rowCount = (rows[index + 1]?.row ?? row) - row - 1;
    return rowCount > 0 ? [{ row: row + 1, kind: 'blank', rowCount }] : [];
  });
}

function listErrorRows({ headers, rows, mapping }: ImportSource, errorRows: readonly ErrorRow[]): PreviewErrorRow[] {
  const readField = createRowReader(mapping, headers);
  const errorsByRow = new Map(errorRows.map((error) => [error.row, error]));
  return rows.flatMap((sourceRow) => {
    const error = errorsByRow.get(sourceRow.row);
    if (!error) return [];
    const isAssigneeError = error.code === 'unknown-assignee' || error.code === 'ambiguous-assignee';
    const assigneeText = isAssigneeError && mapping.columns.assignee ? readField(sourceRow, 'assignee') : '';
    const isMatchable = assigneeText !== '' && assigneeText.length <= MAX_ASSIGNEE_TEXT_LENGTH;
    return {
      ...error,
      title: readField(sourceRow, 'title'),
      unmatchedAssignee: isMatchable ? assigneeText : undefined,
    };
  });
}

/** Merges the parts of `plan` into the file's order. */
export function listPreviewRows(source: ImportSource, plan: ImportPlan): PreviewRow[] {
  const skippedRows = plan.skippedRows.map((skippedRow) => ({ ...skippedRow, rowCount: 1 }));
  return sortBy(
    [...plan.tasks, ...listErrorRows(source, plan.errorRows), ...skippedRows, ...listBlankRows(source)],
    ['row'],
  );
}
