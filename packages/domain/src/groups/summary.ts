import type { TaskSummary } from '../tasks/schemas';
import { isActive, isOverdue, isSubmitted } from '../tasks/status';
import type { TaskGroup } from './schemas';

/** Summarises the `copies` of one task sent to many. Returns undefined if there are none. */
export function summariseTaskGroup(copies: readonly TaskSummary[], now: string): TaskGroup | undefined {
  const activeCopies = copies.filter(isActive);
  const [dueAt] = (activeCopies.length > 0 ? activeCopies : copies).map((task) => task.dueAt).sort();
  const [firstCopy] = copies;
  if (!firstCopy?.groupId || !dueAt) return undefined;

  const countedCopies = copies.filter(({ status }) => status !== 'cancelled');
  return {
    id: firstCopy.groupId,
    title: firstCopy.title,
    creatorId: firstCopy.creatorId,
    dueAt,
    taskCount: countedCopies.length,
    submittedCount: countedCopies.filter(isSubmitted).length,
    activeCount: activeCopies.length,
    awaitingReviewCount: countedCopies.filter(({ status }) => status === 'submitted').length,
    overdueCount: activeCopies.filter((task) => isOverdue(task, now)).length,
    flaggedCount: countedCopies.filter(({ flagged }) => flagged).length,
  };
}
