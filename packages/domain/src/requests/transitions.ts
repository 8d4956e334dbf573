import { match } from 'ts-pattern';
import { ConflictError, ForbiddenError } from '../errors';
import { clampPerformedAt, createEvent, type ActionContext } from '../history/events';
import { hasPermission, type Actor } from '../members/permissions';
import type { ApprovalRequest, RequestAction, RequestActionType, RequestStatus, RequestSummary } from './schemas';

function isAuthorised(actor: Actor, request: RequestSummary, actionType: RequestActionType): boolean {
  const isRequester = request.requesterId === actor.id;
  const isRoutedApprover = request.approverId === actor.id && hasPermission(actor, 'decideRequests');
  return match(actionType)
    .with('withdraw', () => isRequester)
    .with('approve', 'reject', () => !isRequester && (isRoutedApprover || hasPermission(actor, 'administer')))
    .exhaustive();
}

export function isPending({ status }: Pick<RequestSummary, 'status'>): boolean {
  return status === 'pending';
}

export function canPerformRequestAction(actor: Actor, request: RequestSummary, actionType: RequestActionType): boolean {
  return isPending(request) && isAuthorised(actor, request, actionType);
}

/** Returns `request` after `action`, or throws the `ProblemError` that refuses it. Runs on the server and in the app. */
export function applyRequestAction(
  request: ApprovalRequest,
  action: RequestAction,
  context: ActionContext,
): ApprovalRequest {
  const { actor, now } = context;
  if (!isAuthorised(actor, request, action.type)) {
    throw new ForbiddenError(`This request is not yours to ${action.type}.`);
  }
  if (!isPending(request)) {
    throw new ConflictError(
      'wrong-state',
      `This request is already ${request.status}, so you can’t ${action.type} it.`,
    );
  }

  const status = match(action.type)
    .returnType<RequestStatus>()
    .with('approve', () => 'approved')
    .with('reject', () => 'rejected')
    .with('withdraw', () => 'withdrawn')
    .exhaustive();
  const note = action.comment === '' ? null : action.comment;
  const at = clampPerformedAt(action.performedAt, request.createdAt, now);
  const event = createEvent(
    { parentId: request.id, type: 'transitioned', from: request.status, to: status, byId: actor.id, at, note },
    context,
  );
  const history = [...request.history, event];
  return { ...request, status, comment: event.note, decidedAt: now, decidedById: actor.id, history };
}
