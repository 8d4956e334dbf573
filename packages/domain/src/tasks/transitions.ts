import { match } from 'ts-pattern';
import { ConflictError } from '../errors';
import { buildResponseContent } from '../forms/answers';
import type { FormField, FormResponse } from '../forms/schemas';
import { clampPerformedAt, createEvent, type ActionContext, type EventDetails } from '../history/events';
import type { Member } from '../members/schemas';
import { assertAssignable, assertDueInFuture, selectSiteId } from './assignment';
import { assertCanPerformTaskAction } from './permissions';
import type { Task, TaskAction, TaskActionInput, TaskStatus } from './schemas';

export interface TaskActionContext extends ActionContext {
  /** For `submit`: the fields of the task's pinned template version. */
  fields: readonly FormField[];
  /** For `edit`: the member with the action's `assigneeId`, if the organisation has one. */
  assignee: Member | undefined;
}

interface TransitionContext extends TaskActionContext {
  performedAt: string;
}

const EDITABLE_FIELDS = [
  { key: 'title', label: 'title' },
  { key: 'description', label: 'description' },
  { key: 'dueAt', label: 'due time' },
  { key: 'priority', label: 'priority' },
] as const;

/** Sets `status` and appends the event that records it. */
function recordStatus(
  task: Task,
  status: TaskStatus,
  context: TransitionContext,
  overrides: Partial<EventDetails> = {},
): Task {
  const details: EventDetails = {
    parentId: task.id,
    type: 'transitioned',
    from: task.status,
    to: status,
    byId: context.actor.id,
    at: context.performedAt,
    ...overrides,
  };
  return { ...task, status, updatedAt: context.now, history: [...task.history, createEvent(details, context)] };
}

function assertAttempt(actualAttempt: number, expectedAttempt: number): void {
  if (actualAttempt !== expectedAttempt) {
    throw new ConflictError('stale-attempt', 'This task has a different submission now. Open it and check again.');
  }
}

function editDetails(task: Task, input: TaskActionInput<'edit'>, context: TransitionContext): Task {
  const { title = task.title, description = task.description, dueAt = task.dueAt, priority = task.priority } = input;
  const editedTask = { ...task, title, description, dueAt, priority };
  const changedLabels = EDITABLE_FIELDS.filter(({ key }) => editedTask[key] !== task[key]).map(({ label }) => label);
  if (changedLabels.length === 0) return task;
  if (dueAt !== task.dueAt) assertDueInFuture(dueAt, context.now);
  return recordStatus(editedTask, task.status, context, {
    type: 'edited',
    note: `Changed the ${changedLabels.join(', ')}`,
  });
}

function reassignTask(task: Task, context: TransitionContext): Task {
  const { assignee } = context;
  assertAssignable(assignee);
  const reassignedTask = { ...task, assigneeId: assignee.id, siteId: selectSiteId(assignee, task.siteId) };
  // The new assignee has not started. A returned task stays returned, to keep its comment in view.
  const status = task.status === 'in_progress' ? 'open' : task.status;
  return recordStatus(reassignedTask, status, context, {
    type: 'reassigned',
    note: `Now assigned to ${assignee.name}`,
  });
}

function editTask(task: Task, input: TaskActionInput<'edit'>, context: TransitionContext): Task {
  const editedTask = editDetails(task, input, context);
  const keepsAssignee = input.assigneeId === undefined || input.assigneeId === task.assigneeId;
  return keepsAssignee ? editedTask : reassignTask(editedTask, context);
}

function submitTask(task: Task, input: TaskActionInput<'submit'>, context: TransitionContext): Task {
  const attempt = task.attempt + 1;
  assertAttempt(input.attempt ?? attempt, attempt);
  const response: FormResponse = {
    id: context.createId(),
    taskId: task.id,
    requestId: null,
    attempt,
    submittedById: context.actor.id,
    submittedAt: context.performedAt,
    returnComment: null,
    ...buildResponseContent(context.fields, input.values, input.notes),
  };
  const startedTask = task.status === 'in_progress' ? task : recordStatus(task, 'in_progress', context);
  const submittedTask: Task = {
    ...recordStatus(startedTask, 'submitted', context),
    attempt,
    attempts: [...task.attempts, response],
    flagged: response.flaggedFieldIds.length > 0,
    submittedAt: response.submittedAt,
  };
  if (!task.autoAccept || submittedTask.flagged) return submittedTask;
  return recordStatus(submittedTask, 'accepted', context, { byId: null });
}

function acceptTask(task: Task, { attempt }: TaskActionInput<'accept'>, context: TransitionContext): Task {
  assertAttempt(attempt, task.attempt);
  return recordStatus(task, 'accepted', context);
}

function returnTask(task: Task, { attempt, comment }: TaskActionInput<'return'>, context: TransitionContext): Task {
  assertAttempt(attempt, task.attempt);
  const attempts = task.attempts.map((response) =>
    response.attempt === attempt ? { ...response, returnComment: comment } : response,
  );
  return recordStatus({ ...task, attempts }, 'returned', context, { note: comment });
}

/** Returns `task` after `action`, or throws the `ProblemError` that refuses it. Runs on the server and in the app. */
export function applyTaskAction(task: Task, action: TaskAction, actionContext: TaskActionContext): Task {
  assertCanPerformTaskAction(actionContext.actor, task, action.type);
  const performedAt = clampPerformedAt(action.performedAt, task.createdAt, actionContext.now);
  const context = { performedAt, ...actionContext };
  return match(action)
    .with({ type: 'edit' }, (input) => editTask(task, input, context))
    .with({ type: 'start' }, () => recordStatus(task, 'in_progress', context))
    .with({ type: 'submit' }, (input) => submitTask(task, input, context))
    .with({ type: 'accept' }, (input) => acceptTask(task, input, context))
    .with({ type: 'return' }, (input) => returnTask(task, input, context))
    .with({ type: 'cancel' }, () => recordStatus(task, 'cancelled', context))
    .exhaustive();
}
