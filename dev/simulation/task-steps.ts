import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { canPerformTaskAction } from '@trm/domain/tasks/permissions';
import type { Task, TaskAction, TaskActionType } from '@trm/domain/tasks/schemas';
import { formatTaskDraftId } from '@trm/sync/drafts';
import { sortBy } from 'es-toolkit';
import { pickAvailableItem, type Step, type StepContext } from './step';

/** Picks a task on which the device, from its possibly stale view, offers the action. */
function pickTask({ device, random }: StepContext, actionType: TaskActionType): Task {
  const { tables } = device.client.getState();
  const actor = device.getActor();
  const tasks = [...tables.task.values()].filter((task) => canPerformTaskAction(actor, task, actionType));
  return pickAvailableItem(random, sortBy(tasks, ['title']));
}

function createTask({ device, random, marker, staffIds, templateId }: StepContext): void {
  const action = {
    type: 'create' as const,
    title: marker,
    assigneeId: random.pickItem(staffIds),
    dueAt: addMilliseconds(new Date().toISOString(), 7 * DAY_MS),
    templateId,
    autoAccept: random.drawBoolean(20),
  };
  device.dispatchCommand({ kind: 'task', recordId: randomUUID(), action }, { title: marker });
}

function submitTask(context: StepContext): void {
  const { device, random, marker } = context;
  const task = pickTask(context, 'submit');
  const photoPaths = random.drawBoolean(30) ? [device.takePhoto()] : [];
  const values = { note: marker, photos: photoPaths };
  const draftId = formatTaskDraftId(task);
  device.client.drafts.saveDraft(draftId, { values, notes: {} });
  device.dispatchCommand(
    { kind: 'task', recordId: task.id, action: { type: 'submit', values, attempt: task.attempt + 1 } },
    { title: marker, photoPaths, draftId },
  );
}

function createActionStep(
  weight: number,
  actionType: TaskActionType,
  createAction: (task: Task, context: StepContext) => TaskAction,
): Step {
  const dispatchAction = (context: StepContext): void => {
    const task = pickTask(context, actionType);
    const action = createAction(task, context);
    context.device.dispatchCommand({ kind: 'task', recordId: task.id, action }, { title: context.marker });
  };
  return { weight, run: dispatchAction };
}

export const TASK_STEPS: Step[] = [
  { weight: 90, run: createTask },
  { weight: 50, run: submitTask },
  createActionStep(20, 'start', () => ({ type: 'start' })),
  createActionStep(15, 'accept', ({ attempt }) => ({ type: 'accept', attempt })),
  createActionStep(70, 'return', ({ attempt }, { marker }) => ({ type: 'return', attempt, comment: marker })),
  createActionStep(10, 'cancel', () => ({ type: 'cancel' })),
  createActionStep(20, 'edit', (_task, { marker }) => ({ type: 'edit', description: marker })),
  createActionStep(40, 'edit', (_task, { random, staffIds }) => ({
    type: 'edit',
    assigneeId: random.pickItem(staffIds),
  })),
];
