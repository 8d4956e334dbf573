import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, taskContentSchema } from '../tasks/schemas';
import { createAssigneeResolver, type Directory } from './assignees';
import { createRowReader } from './columns';
import { classifyRows } from './data-rows';
import { createDueResolver } from './due-resolver';
import { RowError } from './row-error';
import type { DateOrderQuestion, ImportPlan, ImportSource, PlannedTask, SourceRow } from './schemas';
import { createTemplateResolver, type ImportTemplate } from './templates';

export interface PlanContext extends Directory {
  templates: readonly ImportTemplate[];
  /** The organisation's time zone. */
  timezone: string;
  now: string;
}

function findContentError(title: string, description: string): RowError | undefined {
  if (title === '') return new RowError('empty-title', 'The title is empty.');
  if (!taskContentSchema.shape.title.safeParse(title).success) {
    return new RowError('title-too-long', `The title is longer than ${MAX_TITLE_LENGTH} characters.`);
  }
  if (!taskContentSchema.shape.description.safeParse(description).success) {
    return new RowError('description-too-long', `The description is longer than ${MAX_DESCRIPTION_LENGTH} characters.`);
  }
  return undefined;
}

/**
 * Decides what each row becomes: a task, an error or a skipped row. Preview and Generate both call this.
 * It needs named time zones, so the app must not import it.
 */
export function planImport(source: ImportSource, context: PlanContext): ImportPlan | DateOrderQuestion {
  const { mapping } = source;
  const { dataRows, skippedRows } = classifyRows(source);
  const readField = createRowReader(mapping, source.headers);
  const resolveAssignee = createAssigneeResolver(context, mapping.assigneeMatches);
  const resolveTemplate = createTemplateResolver(context.templates);
  const resolveDueAt = createDueResolver(dataRows, readField, mapping, context.now);
  if ('question' in resolveDueAt) return resolveDueAt;

  const planRow = (sourceRow: SourceRow): PlannedTask | RowError => {
    const title = readField(sourceRow, 'title').replace(/[\r\n]+/g, ' ');
    const description = readField(sourceRow, 'description').replace(/\r\n?/g, '\n');
    const contentError = findContentError(title, description);
    if (contentError) return contentError;
    const assignee = resolveAssignee(readField(sourceRow, 'assignee'));
    if (assignee instanceof RowError) return assignee;
    const dueAt = resolveDueAt(sourceRow, assignee.site?.timezone ?? context.timezone);
    if (dueAt instanceof RowError) return dueAt;
    const templateId = resolveTemplate(readField(sourceRow, 'template'));
    if (templateId instanceof RowError) return templateId;
    return {
      row: sourceRow.row,
      title,
      description,
      assigneeId: assignee.member.id,
      dueAt,
      priority: mapping.defaults.priority ?? 'normal',
      templateId,
      siteId: assignee.site?.id ?? null,
    };
  };

  const plan: ImportPlan = { tasks: [], errorRows: [], skippedRows };
  for (const sourceRow of dataRows) {
    const result = planRow(sourceRow);
    if (result instanceof RowError)
      plan.errorRows.push({ row: sourceRow.row, code: result.code, reason: result.reason });
    else plan.tasks.push(result);
  }
  return plan;
}
