import { z } from 'zod';
import { NotAMemberError, NotFoundError } from '../errors';
import { formatTemplateVersionId } from '../forms/schemas';
import type { ActionContext } from '../history/events';
import { idSchema } from '../primitives';
import type { CommandRequest } from '../sync/commands';
import type { RecordTables } from '../sync/records';
import { assertRequestable, buildRequest } from './create';
import { getDatePart, includesDate } from './date-ranges';
import { createRequestSchema, requestActionSchema, type ApprovalRequest, type CreateRequestInput } from './schemas';
import { applyRequestAction } from './transitions';

export const requestCommandSchema = z.object({
  kind: z.literal('request'),
  recordId: idSchema,
  action: z.discriminatedUnion('type', [
    createRequestSchema.omit({ id: true }).extend({ type: z.literal('create') }),
    requestActionSchema,
  ]),
});
export type RequestCommand = z.infer<typeof requestCommandSchema>;

export function describeRequestCommand({ recordId, action }: RequestCommand): CommandRequest {
  const { type, ...body } = action;
  if (type === 'create') return { method: 'POST', path: '/requests', body: { ...body, id: recordId } };
  return { method: 'POST', path: `/requests/${recordId}/${type}`, body };
}

function replayCreation(input: CreateRequestInput, tables: RecordTables, context: ActionContext): ApprovalRequest {
  const { actor, now } = context;
  const organisation = tables.organisation.get(actor.orgId);
  if (!organisation) throw new NotAMemberError();
  const requestType = tables.requestType.get(input.typeId);
  assertRequestable(requestType);
  const form = input.templateVersion
    ? tables.templateVersion.get(formatTemplateVersionId(requestType.templateId, input.templateVersion))
    : tables.template.get(requestType.templateId);

  // The route is provisional: most devices hold no absences, and only the server knows the organisation's date.
  const absences = [...tables.absence.values()].filter((absence) => includesDate(absence, getDatePart(now)));
  const roster = {
    members: [...tables.member.values()],
    absentMemberIds: new Set(absences.map(({ memberId }) => memberId)),
  };
  const ownRequests = [...tables.request.values()].filter(({ requesterId }) => requesterId === actor.id);
  return buildRequest(input, { ...context, organisation, requestType, form, roster, ownRequests });
}

export function replayRequestCommand(
  { recordId, action }: RequestCommand,
  tables: RecordTables,
  context: ActionContext,
): ApprovalRequest {
  const request = tables.request.get(recordId);
  if (action.type === 'create') return request ?? replayCreation({ ...action, id: recordId }, tables, context);
  if (!request) throw new NotFoundError('request');
  return applyRequestAction(request, action, context);
}
