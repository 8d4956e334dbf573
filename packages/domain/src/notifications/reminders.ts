import { takeWhile } from 'es-toolkit';
import { addMilliseconds, DAY_MS } from '../durations';
import type { StatusEvent } from '../history/events';
import { compareByDueTime } from '../tasks/ordering';
import type { Task } from '../tasks/schemas';
import { isActive } from '../tasks/status';
import type { NotificationMessage } from './schemas';

export const REMINDER_LEAD_TIME_MS = DAY_MS;
const MAX_LISTED_TITLE_COUNT = 3;

export type RemindableTask = Pick<Task, 'id' | 'title' | 'assigneeId' | 'status' | 'dueAt' | 'batchId' | 'history'>;
type TaskGroup = [RemindableTask, ...RemindableTask[]];

export interface Reminder {
  /** Equal on the device and the server, so that a device recognises a reminder that it has raised itself. */
  id: string;
  memberId: string;
  remindAt: string;
  message: NotificationMessage;
}

export function getReminderId({ batchId, taskId, dueAt }: NotificationMessage['data']): string {
  return [batchId ?? taskId, dueAt].join('/');
}

function buildReminderData({ id, batchId, dueAt }: RemindableTask): NotificationMessage['data'] {
  return { kind: 'task_due', taskId: id, dueAt, ...(batchId && { batchId }) };
}

/** Whether `event` gave the task to its assignee, who was notified of it then. */
function isAssignmentEvent({ type, to }: StatusEvent): boolean {
  return type === 'created' || type === 'reassigned' || (type === 'transitioned' && to === 'returned');
}

function getReminderTime({ dueAt }: RemindableTask): string {
  return addMilliseconds(dueAt, -REMINDER_LEAD_TIME_MS);
}

function needsReminder(task: RemindableTask): boolean {
  if (!isActive(task)) return false;
  const remindAt = getReminderTime(task);
  return task.history.filter(isAssignmentEvent).every(({ receivedAt }) => receivedAt < remindAt);
}

function buildReminderMessage(tasks: TaskGroup): NotificationMessage {
  const [task] = tasks;
  if (tasks.length === 1 || task.batchId === null) {
    return { title: 'Due within 24 hours', body: task.title, data: buildReminderData(task) };
  }
  const titles = tasks.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => title);
  return {
    title: `${tasks.length} tasks are due within 24 hours`,
    body: titles.join(', ') + (tasks.length > titles.length ? '…' : ''),
    data: { kind: 'task_due', batchId: task.batchId, dueAt: task.dueAt },
  };
}

/** Lists the past and future reminders for `tasks`. An assignee's tasks of one import and due time share one. */
export function listReminders(tasks: readonly RemindableTask[]): Reminder[] {
  const groups = new Map<string, TaskGroup>();
  for (const task of tasks.filter(needsReminder)) {
    const groupKey = `${task.assigneeId}/${getReminderId(buildReminderData(task))}`;
    const group = groups.get(groupKey);
    if (group) group.push(task);
    else groups.set(groupKey, [task]);
  }
  return Array.from(groups.values(), (group) => {
    const [task] = group;
    const message = buildReminderMessage(group);
    return { id: getReminderId(message.data), memberId: task.assigneeId, remindAt: getReminderTime(task), message };
  });
}

/** Lists the first `minCount` reminders after `now`, and any others at the same times, without building the rest. */
export function listNextReminders(tasks: readonly RemindableTask[], now: string, minCount: number): Reminder[] {
  const dueAfter = addMilliseconds(now, REMINDER_LEAD_TIME_MS);
  const laterTasks = tasks.filter(({ dueAt }) => dueAt > dueAfter).sort(compareByDueTime);
  const dueTimes = new Set<string>();
  const nextTasks = takeWhile(laterTasks, (task) => {
    if (needsReminder(task)) dueTimes.add(task.dueAt);
    return dueTimes.size <= minCount;
  });
  return listReminders(nextTasks);
}
