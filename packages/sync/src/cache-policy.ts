import { getDatePart } from '@trm/domain/requests/date-ranges';
import { isPending } from '@trm/domain/requests/transitions';
import type { Change } from '@trm/domain/sync/changes';
import { RECORD_KINDS, type RecordKind, type RecordsByKind, type RecordTables } from '@trm/domain/sync/records';
import { isActive, isFinished } from '@trm/domain/tasks/status';
import { z } from 'zod';

/** When storage is short, records with a lower number are kept. */
export const STORAGE_PRIORITIES = { reference: 0, ownWork: 1, unfinished: 2, unread: 3, finished: 4, read: 5 };

interface CachePolicy<Item> {
  getPriority: (record: Item, memberId: string | undefined) => number;
  /** The inverse of the condition on age in the server's loader for this kind. */
  isExpired: (record: Item, retainedSince: string) => boolean;
}

/** The other kinds are reference data, such as members and forms, which never expires. */
const POLICIES: { [Kind in RecordKind]?: CachePolicy<RecordsByKind[Kind]> } = {
  task: {
    getPriority: (task, memberId) => {
      if (isFinished(task)) return STORAGE_PRIORITIES.finished;
      const isOwnWork = task.assigneeId === memberId && isActive(task);
      return isOwnWork ? STORAGE_PRIORITIES.ownWork : STORAGE_PRIORITIES.unfinished;
    },
    isExpired: (task, retainedSince) => isFinished(task) && task.updatedAt <= retainedSince,
  },
  request: {
    getPriority: (request) => (isPending(request) ? STORAGE_PRIORITIES.ownWork : STORAGE_PRIORITIES.finished),
    isExpired: ({ decidedAt, endDate }, retainedSince) =>
      decidedAt !== null && decidedAt <= retainedSince && (endDate === null || endDate < getDatePart(retainedSince)),
  },
  absence: {
    getPriority: () => STORAGE_PRIORITIES.reference,
    isExpired: ({ endDate }, retainedSince) => endDate < getDatePart(retainedSince),
  },
  notification: {
    getPriority: ({ readAt }) => (readAt === null ? STORAGE_PRIORITIES.unread : STORAGE_PRIORITIES.read),
    isExpired: ({ createdAt }, retainedSince) => createdAt <= retainedSince,
  },
};

export function getStoragePriority<Kind extends RecordKind>(
  kind: Kind,
  record: RecordsByKind[Kind],
  memberId: string | undefined,
): number {
  return POLICIES[kind]?.getPriority(record, memberId) ?? STORAGE_PRIORITIES.reference;
}

function isExpired<Kind extends RecordKind>(kind: Kind, record: RecordsByKind[Kind], retainedSince: string): boolean {
  return POLICIES[kind]?.isExpired(record, retainedSince) ?? false;
}

/** Lists removals of the records that a snapshot would now omit. Ageing is not a write, so the feed has none. */
export function listExpirations(tables: RecordTables, retainedSince: string): Change[] {
  return RECORD_KINDS.flatMap((kind) =>
    [...tables[kind].values()]
      .filter((record) => isExpired(kind, record, retainedSince))
      .map(({ id }) => ({ kind, id, record: null })),
  );
}

/** The figures on the app's badges. They are stored, so that they stay right when not every record fits. */
export const recordCountsSchema = z.object({
  assignedTasks: z.int(),
  createdTasks: z.int(),
  unreadNotifications: z.int(),
});
export type RecordCounts = z.infer<typeof recordCountsSchema>;

export function countRecords(tables: RecordTables, memberId?: string): RecordCounts {
  const tasks = [...tables.task.values()];
  return {
    assignedTasks: tasks.filter((task) => task.assigneeId === memberId && isActive(task)).length,
    createdTasks: tasks.filter((task) => task.creatorId === memberId && !isFinished(task)).length,
    unreadNotifications: [...tables.notification.values()].filter(({ readAt }) => readAt === null).length,
  };
}
