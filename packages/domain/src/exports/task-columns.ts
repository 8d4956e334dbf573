import type { AnsweredRecord } from '../results/columns';
import type { TaskSummary } from '../tasks/schemas';
import { TASK_STATUS_LABELS } from '../tasks/status';
import { buildResponseColumns, createLinkColumn, toAnswerCell, type ExportLayout } from './answer-columns';
import { appendColumns, createInstantColumn, type ExportColumn } from './cells';

export interface ExportedTask
  extends AnsweredRecord, Pick<TaskSummary, 'id' | 'title' | 'status' | 'dueAt' | 'submittedAt' | 'flagged'> {
  assigneeName: string | null;
  siteName: string | null;
}

export type TaskExportLayout = ExportLayout & { hasSites: boolean };

const SITE_COLUMN: ExportColumn<ExportedTask> = { header: 'Site', getCell: (task) => task.siteName };

export function buildTaskColumns(layout: TaskExportLayout): ExportColumn<ExportedTask>[] {
  const { answerColumns, timeZone, appUrl, hasSites } = layout;
  const columns: ExportColumn<ExportedTask>[] = [
    { header: 'Task', getCell: (task) => task.title },
    ...(hasSites ? [SITE_COLUMN] : []),
    { header: 'Assignee', getCell: (task) => task.assigneeName },
    { header: 'Status', getCell: (task) => TASK_STATUS_LABELS[task.status] },
    createInstantColumn('Due', timeZone, (task) => task.dueAt),
    createInstantColumn('Submitted', timeZone, (task) => task.submittedAt),
    { header: 'Flagged', getCell: (task) => toAnswerCell('yes_no', task.flagged) },
  ];
  return appendColumns(columns, [...buildResponseColumns(answerColumns), createLinkColumn(appUrl, 'tasks')]);
}
