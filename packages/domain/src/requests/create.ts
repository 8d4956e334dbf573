import { ValidationError } from '../errors';
import { buildResponseContent } from '../forms/answers';
import type { TemplateVersion } from '../forms/schemas';
import { clampPerformedAt, createEvent, type ActionContext } from '../history/events';
import type { Organisation } from '../organisations/schemas';
import { getDateRange } from './date-ranges';
import { assertNoOverlappingLeave } from './leave';
import type { RequestType } from './request-types';
import { selectRoute, type Roster } from './routing';
import type { ApprovalRequest, CreateRequestInput, RequestSummary } from './schemas';
import { assertValidTerms } from './terms';

export interface BuildRequestContext extends ActionContext {
  organisation: Pick<Organisation, 'currency' | 'createdAt'>;
  requestType: RequestType;
  /** Version `input.templateVersion` of the type's template, or else its newest. Undefined if there is no such version. */
  form: Pick<TemplateVersion, 'version' | 'fields'> | undefined;
  roster: Roster;
  /** The actor's other requests: at least the leave that could overlap this one. */
  ownRequests: readonly RequestSummary[];
}

export function assertRequestable(requestType: RequestType | undefined): asserts requestType is RequestType {
  if (!requestType || requestType.archived) {
    throw new ValidationError({ typeId: 'This request type is archived or does not exist.' });
  }
}

/** Builds a pending request from `context.actor`, routed and pinned to the form version that they filled in. */
export function buildRequest(input: CreateRequestInput, context: BuildRequestContext): ApprovalRequest {
  const { actor, organisation, requestType, form, now } = context;
  if (!form || (input.templateId ?? requestType.templateId) !== requestType.templateId) {
    throw new ValidationError({ templateId: 'This request type has a different form now. Fill it in again.' });
  }
  assertValidTerms(requestType, input);
  if (requestType.hasAmount && input.currency && input.currency !== organisation.currency) {
    throw new ValidationError({
      currency: `Amounts are now in ${organisation.currency}, not ${input.currency}. Check the amount and submit it again.`,
    });
  }
  const responseContent = buildResponseContent(form.fields, input.values, input.notes);
  const dateRange = getDateRange(input);
  if (requestType.isLeave && dateRange) assertNoOverlappingLeave(dateRange, context.ownRequests);

  const id = input.id ?? context.createId();
  const at = clampPerformedAt(input.performedAt, organisation.createdAt, now);
  const { approverId, note } = selectRoute({ requesterId: actor.id, approverId: null }, requestType, context.roster);
  return {
    id,
    orgId: actor.orgId,
    typeId: requestType.id,
    requesterId: actor.id,
    approverId,
    templateId: requestType.templateId,
    templateVersion: form.version,
    amount: input.amount,
    currency: organisation.currency,
    startDate: input.startDate,
    endDate: input.endDate,
    isLeave: requestType.isLeave,
    status: 'pending',
    comment: null,
    createdAt: now,
    decidedAt: null,
    decidedById: null,
    response: {
      ...responseContent,
      id: context.createId(),
      taskId: null,
      requestId: id,
      attempt: 1,
      submittedById: actor.id,
      submittedAt: at,
      returnComment: null,
    },
    history: [
      createEvent({ parentId: id, type: 'created', from: null, to: 'pending', byId: actor.id, at, note }, context),
    ],
  };
}
