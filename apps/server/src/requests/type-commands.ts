import { ValidationError } from '@trm/domain/errors';
import { templateInputSchema } from '@trm/domain/forms/schemas';
import { DEFAULT_REQUEST_TYPES } from '@trm/domain/requests/defaults';
import {
  assertLeaveHasDates,
  createRequestTypeSchema,
  type CreateRequestTypeInput,
  type RequestType,
  type UpdateRequestTypeInput,
} from '@trm/domain/requests/request-types';
import { updateRows } from '../db/bulk';
import { isAnyOf } from '../db/expressions';
import { requireRecord } from '../db/selection';
import type { Write } from '../db/write';
import { createTemplate } from '../forms/commands';
import { findTemplate } from '../forms/queries';
import { selectMembers } from '../members/queries';
import { selectRequestTypes } from './queries';
import { reroutePendingRequests } from './rerouting';

/** A type may keep an archived template, `previousTemplateId`, but may not change to one. */
async function assertValidType(
  { db, orgId }: Write,
  requestType: RequestType,
  previousTemplateId?: string,
): Promise<void> {
  const { templateId, approverIds } = requestType;
  assertLeaveHasDates(requestType);
  const template = await findTemplate(db, orgId, templateId);
  if (!template || (template.archived && templateId !== previousTemplateId)) {
    throw new ValidationError({ templateId: 'This form is archived or does not exist. Choose another.' });
  }
  const approvers = await selectMembers(db, orgId).where(isAnyOf('id', approverIds)).execute();
  if (approvers.length < approverIds.length) {
    throw new ValidationError({ approverIds: 'Choose approvers from this organisation’s members' });
  }
}

export async function createRequestType(write: Write, input: CreateRequestTypeInput): Promise<RequestType> {
  const requestType = { ...input, id: input.id ?? write.createId(), orgId: write.orgId, archived: false };
  await assertValidType(write, requestType);
  await write.db.insertInto('requestTypes').values(requestType).execute();
  write.recordChange('requestType', requestType.id, [write.orgId]);
  return requestType;
}

export async function updateRequestType(
  write: Write,
  typeId: string,
  input: UpdateRequestTypeInput,
): Promise<RequestType> {
  const { db, orgId } = write;
  const storedTypes = await selectRequestTypes(db, orgId).where('id', '=', typeId).forNoKeyUpdate().execute();
  const storedType = requireRecord(storedTypes, 'request type');
  const requestType = { ...storedType, ...input };
  await assertValidType(write, requestType, storedType.templateId);
  await updateRows(db, 'requestTypes', orgId, [requestType]);
  write.recordChange('requestType', typeId, [orgId]);
  await reroutePendingRequests(write);
  return requestType;
}

export async function createDefaultRequestTypes(write: Write, approverId: string): Promise<void> {
  for (const { template, ...settings } of DEFAULT_REQUEST_TYPES) {
    const { id: templateId } = await createTemplate(write, templateInputSchema.parse(template));
    await createRequestType(
      write,
      createRequestTypeSchema.parse({ ...settings, templateId, approverIds: [approverId] }),
    );
  }
}
