import { listRequestMessages, type RequestNames } from '@trm/domain/requests/notifications';
import type { ApprovalRequest, RequestSummary } from '@trm/domain/requests/schemas';
import { compact, omit } from 'es-toolkit';
import { insertRows, updateRows } from '../db/bulk';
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
  await insertRows(write.db, 'requests', [toRow(revision)]);
  await insertResponse(write, revision.current.id, revision.current.response);
  await insertNewEvents(write, [revision]);
  publishRevision(write, revision);
}

/** The requests' rows must be locked. */
export async function updateRequests(write: Write, revisions: readonly RequestRevision[]): Promise<void> {
  await updateRows(write.db, 'requests', write.orgId, revisions.map(toRow));
  await insertNewEvents(write, revisions);
  for (const revision of revisions) publishRevision(write, revision);
}
