import type { SourceRow, SourceTable } from '../imports/schemas';
import { appendColumns, type ExportColumn } from './cells';
import { buildSourceColumns } from './source-columns';
import { buildTaskColumns, type ExportedTask, type TaskExportLayout } from './task-columns';

export interface BatchRow extends SourceRow {
  taskId: string | null;
  errorReason: string | null;
}

export interface RoundTripRow extends BatchRow {
  task: ExportedTask | undefined;
}

const ERROR_COLUMN: ExportColumn<BatchRow> = {
  header: 'Import error',
  getCell: ({ taskId, errorReason }) => (taskId ? null : (errorReason ?? 'Not generated yet. Resume the import.')),
};

/** The imported file's own columns, then each row's task and answers, or the reason that it has no task. */
export function buildRoundTripColumns(source: SourceTable, layout: TaskExportLayout): ExportColumn<RoundTripRow>[] {
  const taskColumns = buildTaskColumns(layout).map(({ header, getCell }) => ({
    header,
    getCell: ({ task }: RoundTripRow) => (task ? getCell(task) : null),
  }));
  return appendColumns<RoundTripRow>(buildSourceColumns(source), [...taskColumns, ERROR_COLUMN]);
}

/** The file's own columns come first and unchanged, so that its mapping also fits the corrected rows. */
export function buildErrorRowColumns(source: SourceTable): ExportColumn<BatchRow>[] {
  return appendColumns<BatchRow>(buildSourceColumns(source), [
    { header: 'Original row', getCell: ({ row }) => row },
    ERROR_COLUMN,
  ]);
}
