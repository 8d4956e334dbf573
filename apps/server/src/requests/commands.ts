import { assertRequestable, buildRequest, type BuildRequestContext } from '@trm/domain/requests/create';
import { getDateRange } from '@trm/domain/requests/date-ranges';
import type { ApprovalRequest, CreateRequestInput, RequestAction } from '@trm/domain/requests/schemas';
import { applyRequestAction } from '@trm/domain/requests/transitions';
import { requireRecord } from '../db/selection';
import type { MemberWrite, Write } from '../db/write';
import { findTemplate, loadPinnedVersions } from '../forms/queries';
import { getOrganisation } from '../organisations/queries';
import { insertAbsence, lockOwnLeave } from './leave';
import { insertRequest, updateRequests } from './persistence';
import { loadRequests, loadRequestTypes, selectVisibleRequests } from './queries';
import { reroutePendingRequests } from './rerouting';
import { loadRoster, lockRouting } from './roster';

async function findForm(
  { db, orgId }: Write,
  templateId: string,
  templateVersion: number | undefined,
): Promise<BuildRequestContext['form']> {
  if (templateVersion === undefined) return findTemplate(db, orgId, templateId);
  const [form] = (await loadPinnedVersions(db, orgId, [{ templateId, templateVersion }])).values();
  return form;
}

export async function createRequest(write: MemberWrite, input: CreateRequestInput): Promise<ApprovalRequest> {
  await lockRouting(write, 'shared');
  const [requestType] = await loadRequestTypes(write, { ids: [input.typeId] });
  assertRequestable(requestType);
  const organisation = await getOrganisation(write.db, write.orgId);
  const current = buildRequest(input, {
    ...write,
    organisation,
    requestType,
    form: await findForm(write, requestType.templateId, input.templateVersion),
    roster: await loadRoster(write, organisation.timezone),
    ownRequests: requestType.isLeave && input.startDate ? await lockOwnLeave(write, input.startDate) : [],
  });
  await insertRequest(write, { previous: null, current, typeName: requestType.name, senderName: write.actor.name });
  return current;
}

export async function performRequestAction(
  write: MemberWrite,
  requestId: string,
  action: RequestAction,
): Promise<ApprovalRequest> {
  const requestRow = selectVisibleRequests(write).select(['isLeave', 'typeId']).where('id', '=', requestId);
  const { isLeave, typeId } = requireRecord(await requestRow.execute(), 'request');
  const { name: typeName } = requireRecord(await loadRequestTypes(write, { ids: [typeId] }), 'request type');
  const createsAbsence = isLeave && action.type === 'approve';

  // An absence reroutes other requests, and the routing lock must precede this request's row lock.
  if (createsAbsence) await lockRouting(write, 'exclusive');
  await requestRow.forNoKeyUpdate().execute();
  const previous = requireRecord(await loadRequests(write, { ids: [requestId] }), 'request');
  const current = applyRequestAction(previous, action, write);
  updateRequests(write, [{ previous, current, typeName, senderName: write.actor.name }]);

  const dateRange = getDateRange(current);
  if (createsAbsence && dateRange) {
    await insertAbsence(write, current.requesterId, dateRange);
    await reroutePendingRequests(write);
  }
  return current;
}
