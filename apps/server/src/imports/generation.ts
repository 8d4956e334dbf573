import { buildPlannedTask } from '@trm/domain/imports/generate';
import { RowError } from '@trm/domain/imports/row-error';
import { assertPermission, type Actor } from '@trm/domain/members/permissions';
import { compact, uniq } from 'es-toolkit';
import { isAnyOf } from '../db/expressions';
import { runMemberWrite, type MemberWrite } from '../db/write';
import { selectTemplates } from '../forms/queries';
import { lockMembers } from '../members/queries';
import type { Services } from '../services';
import { insertTasks } from '../tasks/persistence';
import { takeFirstChunk } from './chunks';
import { findNewAssignees, notifyNewAssignees } from './notifications';
import { getStoredBatch } from './queries';
import { insertOutcomes } from './rows';

/** Every write to a batch holds this lock, so concurrent attempts cannot generate a row twice. */
export function getBatchLockName(batchId: string): string {
  return `import:${batchId}`;
}

/** Generates the batch's first pending chunk, and returns whether more remain. */
async function generateChunk(write: MemberWrite, batchId: string): Promise<boolean> {
  assertPermission(write.actor, 'reviewTasks');
  const [{ creatorId }, chunk] = await Promise.all([getStoredBatch(write, batchId), takeFirstChunk(write, batchId)]);
  if (!chunk) return false;

  const assigneeIds = uniq(chunk.rows.map(({ plannedTask }) => plannedTask.assigneeId));
  const templateIds = uniq(compact(chunk.rows.map(({ plannedTask }) => plannedTask.templateId)));
  const [members, templates, pendingCounts] = await Promise.all([
    lockMembers(write, [creatorId, ...assigneeIds]),
    templateIds.length > 0 ? selectTemplates(write.db, write.orgId).where(isAnyOf('id', templateIds)).execute() : [],
    findNewAssignees(write, batchId, assigneeIds),
  ]);
  // The tasks belong to the batch's creator, also when an admin resumes it.
  const creator = members.get(creatorId) ?? write.actor;

  const outcomes = chunk.rows.map(({ row, cells, plannedTask }) => ({
    row,
    cells,
    result: buildPlannedTask(plannedTask, {
      now: write.now,
      createId: write.createId,
      actor: creator,
      assignee: members.get(plannedTask.assigneeId),
      template: templates.find(({ id }) => id === plannedTask.templateId),
      origin: { batchId },
    }),
  }));
  const tasks = outcomes.flatMap(({ result }) => (result instanceof RowError ? [] : [result]));
  insertTasks(write, tasks);
  insertOutcomes(write, batchId, outcomes);
  notifyNewAssignees(write, { batchId, creatorName: creator.name, tasks, pendingCounts });
  return chunk.hasMore;
}

/** Generates up to `chunkLimit` chunks, each in its own transaction. Returns the organisation's version after the last. */
export async function generateTasks(
  services: Services,
  actor: Actor,
  batchId: string,
  chunkLimit = Infinity,
): Promise<number> {
  const options = { orgId: actor.orgId, actorId: actor.id, lockName: getBatchLockName(batchId) };
  for (let chunkCount = 1; ; chunkCount++) {
    const { outcome: hasMore, version } = await runMemberWrite(services, options, (write) =>
      generateChunk(write, batchId),
    );
    if (!hasMore || chunkCount === chunkLimit) return version;
  }
}
