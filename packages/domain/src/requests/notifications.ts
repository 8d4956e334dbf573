import type { AddressedMessage } from '../tasks/notifications';
import { describeDateRange, getDateRange } from './date-ranges';
import type { RequestSummary } from './schemas';

export interface RequestNames {
  typeName: string;
  /** The requester's name while the request is pending, and the decider's afterwards. */
  senderName: string;
}

function describeRequest(request: RequestSummary, typeName: string): string {
  const dateRange = getDateRange(request);
  const amountText = request.amount && `${request.amount} ${request.currency}`;
  return [typeName, amountText, dateRange && describeDateRange(dateRange)].filter(Boolean).join(', ');
}

/** Lists the messages caused by `request` having just been created, rerouted or decided. */
export function listRequestMessages(
  request: RequestSummary,
  { typeName, senderName }: RequestNames,
): AddressedMessage[] {
  const { id: requestId, status, approverId, requesterId, comment } = request;
  const description = describeRequest(request, typeName);
  if (status === 'pending' && approverId !== null) {
    const title = `New request from ${senderName}`;
    return [
      { memberId: approverId, message: { title, body: description, data: { kind: 'request_submitted', requestId } } },
    ];
  }
  if (status === 'approved' || status === 'rejected') {
    const title = `${senderName} ${status} your request`;
    const body = comment === null ? description : `${description}: ${comment}`;
    return [{ memberId: requesterId, message: { title, body, data: { kind: 'request_decided', requestId } } }];
  }
  return [];
}
