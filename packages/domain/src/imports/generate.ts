import { ValidationError } from '../errors';
import { buildTask, type BuildTaskContext } from '../tasks/create';
import type { Task } from '../tasks/schemas';
import { RowError } from './row-error';
import type { PlannedTask } from './schemas';

const ROW_ERRORS_BY_FIELD = new Map([
  ['assigneeId', new RowError('unknown-assignee', 'The assignee can no longer be given tasks.')],
  ['siteId', new RowError('unknown-assignee', 'The assignee is no longer a member of this site.')],
  ['dueAt', new RowError('past-date', 'The due time passed before this row was imported.')],
  ['templateId', new RowError('unknown-template', 'The template was archived before this row was imported.')],
]);

/** Builds `plannedTask`, or says why it has become invalid since it was planned. */
export function buildPlannedTask(plannedTask: PlannedTask, context: BuildTaskContext): Task | RowError {
  try {
    return buildTask({ autoAccept: false, ...plannedTask }, context);
  } catch (error) {
    const [field = ''] = error instanceof ValidationError ? Object.keys(error.errors ?? {}) : [];
    const rowError = ROW_ERRORS_BY_FIELD.get(field);
    if (!rowError) throw error;
    return rowError;
  }
}
