import { createEvent, type ActionContext } from '../history/events';
import { hasPermission } from '../members/permissions';
import type { Member } from '../members/schemas';
import type { RequestType } from './request-types';
import type { ApprovalRequest, RequestSummary } from './schemas';

export interface Roster {
  /** At least every active approver and admin. */
  members: readonly Member[];
  /** The members who are on approved leave today. */
  absentMemberIds: ReadonlySet<string>;
}

export interface Route {
  approverId: string | null;
  /** The explanation for the request's history. */
  note: string;
}

type RequestParties = Pick<RequestSummary, 'requesterId' | 'approverId'>;
type ApproverList = Pick<RequestType, 'approverIds'>;

export function isEligibleApprover(member: Pick<Member, 'active' | 'roles'>): boolean {
  return member.active && member.roles.includes('approver');
}

/** The listed approvers in order, then the admins. */
function listCandidates(request: RequestParties, { approverIds }: ApproverList, { members }: Roster): Member[] {
  const colleagues = members.filter(({ id, active }) => active && id !== request.requesterId);
  const approvers = approverIds.flatMap((id) => colleagues.find((member) => member.id === id) ?? []);
  // The admin who already has the request comes first, so that appointing another admin does not move it.
  const getRank = ({ id }: Member): number => (id === request.approverId ? 0 : 1);
  const admins = colleagues
    .filter((member) => hasPermission(member, 'administer'))
    .sort((left, right) => getRank(left) - getRank(right) || left.id.localeCompare(right.id));
  return [...new Set([...approvers.filter(isEligibleApprover), ...admins])];
}

/** Selects the first candidate who is not on leave or, if all are, the first candidate. */
export function selectRoute(request: RequestParties, requestType: ApproverList, roster: Roster): Route {
  const candidates = listCandidates(request, requestType, roster);
  const approver = candidates.find(({ id }) => !roster.absentMemberIds.has(id)) ?? candidates[0];
  if (!approver) return { approverId: null, note: 'Nobody else can decide this yet' };

  const absentNames = candidates.slice(0, candidates.indexOf(approver)).map(({ name }) => name);
  const verb = absentNames.length === 1 ? 'is' : 'are';
  const reason = absentNames.length === 0 ? '' : ` because ${absentNames.join(' and ')} ${verb} on leave`;
  return { approverId: approver.id, note: `Sent to ${approver.name}${reason}` };
}

export function rerouteRequest(
  request: ApprovalRequest,
  { approverId, note }: Route,
  context: Omit<ActionContext, 'actor'>,
): ApprovalRequest {
  const { id: parentId, status } = request;
  const event = createEvent({ parentId, type: 'routed', from: status, to: status, byId: null, note }, context);
  return { ...request, approverId, history: [...request.history, event] };
}
