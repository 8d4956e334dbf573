import type { RequestNames } from '@trm/domain/requests/notifications';
import { rerouteRequest, selectRoute, type Route } from '@trm/domain/requests/routing';
import { isAnyOf } from '../db/expressions';
import type { Write } from '../db/write';
import { getOrganisation } from '../organisations/queries';
import { updateRequests } from './persistence';
import { selectRequestDetails } from './queries';
import { loadRoster, lockRouting } from './roster';

type RouteChange = RequestNames & { route: Route };

/** Returns the new route of each pending request whose approver should change, keyed by request id. */
async function findRouteChanges(write: Write): Promise<Map<string, RouteChange>> {
  const { db, orgId } = write;
  const pendingRequests = await db
    .selectFrom('requests')
    .innerJoin('requestTypes', 'requestTypes.id', 'requests.typeId')
    .innerJoin('members', 'members.id', 'requests.requesterId')
    .select(['requests.id', 'requesterId', 'approverId', 'approverIds'])
    .select(['requestTypes.name as typeName', 'members.name as senderName'])
    .where((eb) => eb.and({ 'requests.orgId': orgId, 'requestTypes.orgId': orgId, 'members.orgId': orgId }))
    .where('status', '=', 'pending')
    .execute();
  const routeChanges = new Map<string, RouteChange>();
  if (pendingRequests.length === 0) return routeChanges;

  const roster = await loadRoster(write, (await getOrganisation(db, orgId)).timezone);
  for (const { approverIds, typeName, senderName, ...request } of pendingRequests) {
    const route = selectRoute(request, { approverIds }, roster);
    if (route.approverId !== request.approverId) routeChanges.set(request.id, { route, typeName, senderName });
  }
  return routeChanges;
}

/** Routes every pending request as if it were new. Call it after changing members, approvers or absences. */
export async function reroutePendingRequests(write: Write): Promise<void> {
  await lockRouting(write, 'exclusive');
  const routeChanges = await findRouteChanges(write);
  if (routeChanges.size === 0) return;

  const misroutedRequests = write.db
    .selectFrom('requests')
    .where('orgId', '=', write.orgId)
    .where(isAnyOf('id', [...routeChanges.keys()]))
    .where('status', '=', 'pending');
  // Locked before they are read, so that one decided in the meantime drops out.
  await misroutedRequests.select('id').orderBy('id').forNoKeyUpdate().execute();
  const revisions = (await selectRequestDetails(misroutedRequests).execute()).flatMap((previous) => {
    const change = routeChanges.get(previous.id);
    return change ? [{ ...change, previous, current: rerouteRequest(previous, change.route, write) }] : [];
  });
  updateRequests(write, revisions);
}
