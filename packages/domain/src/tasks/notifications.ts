import type { NotificationKind, NotificationMessage } from '../notifications/schemas';
import type { Task } from './schemas';

export interface AddressedMessage {
  memberId: string;
  message: NotificationMessage;
}

/** Lists the messages caused by the change from `previousTask` (null on creation) to `task`. */
export function listTaskMessages(previousTask: Task | null, task: Task, actorName: string): AddressedMessage[] {
  const createMessage = (
    memberId: string,
    kind: NotificationKind,
    title: string,
    body = task.title,
  ): AddressedMessage => ({
    memberId,
    message: { title, body, data: { kind, taskId: task.id } },
  });

  if (previousTask?.assigneeId !== task.assigneeId) {
    return [createMessage(task.assigneeId, 'task_assigned', `New task from ${actorName}`)];
  }
  if (task.status === 'returned' && previousTask.status === 'submitted') {
    const body = `${task.title}: ${task.attempts.at(-1)?.returnComment ?? ''}`;
    return [createMessage(task.assigneeId, 'task_returned', `${actorName} returned a task`, body)];
  }
  if (task.attempt > previousTask.attempt && task.status === 'submitted') {
    return task.flagged
      ? [createMessage(task.creatorId, 'task_flagged', `${actorName} reported an unexpected answer`)]
      : [createMessage(task.creatorId, 'task_submitted', `${actorName} submitted a task`)];
  }
  return [];
}
