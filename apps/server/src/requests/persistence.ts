import { listRequestMessages, type RequestNames } from '@trm/domain/requests/notifications';
import type { ApprovalRequest, RequestSummary } from '@trm/domain/requests/schemas';
import { compact, omit } from 'es-toolkit';
import type { Write } from '../db/write';
import { insertNewEvents, insertResponse, type Revision } from '../history/commands';

/** A change to a request, with the names that its notifications use. */
export type RequestRevision = Revision<ApprovalRequest> & RequestNames;

function toRow({ current }: RequestRevision): RequestSummary {
  return omit(current, ['response', 'history']);
}

function publishRevision(write: Write, { previous, current, ...names }: RequestRevision): void {
  write.recordChange('request', current.id, compact([current.requesterId, previous?.approverId, current.approverId]));
  for (const { memberId, message } of listRequestMessages(current, names)) write.queueNotification(memberId, message);
}

export async function insertRequest(write: Write, revision: RequestRevision): Promise<void> {
  write.buffer.insertRows('requests', [toRow(revision)]);
  await insertResponse(write, revision.current.id, revision.current.response);
  insertNewEvents(write, [revision]);
  publishRevision(write, revision);
}

/** The requests' rows must be locked. */
export function updateRequests(write: Write, revisions: readonly RequestRevision[]): void {
  write.buffer.updateRows('requests', write.orgId, revisions.map(toRow));
  insertNewEvents(write, revisions);
  for (const revision of revisions) publishRevision(write, revision);
}
