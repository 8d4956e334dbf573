import type { CommandRecord } from '@trm/domain/sync/commands';
import { loadRequests } from '@trm/server/requests/queries';
import { authenticateToken, requireActor } from '@trm/server/sign-in/sessions';
import { loadTasks } from '@trm/server/tasks/queries';
import type { Scenario } from './scenario';

export type ServerRecords = ReadonlyMap<string, CommandRecord>;

/** Reads every record that commands act on from the database, as the admin. */
export async function loadServerRecords({ server: { services }, admin }: Scenario): Promise<ServerRecords> {
  const actor = requireActor(await authenticateToken(services, admin.token, admin.orgId));
  const context = { db: services.db, actor, now: services.clock.getNow() };
  const selection = { afterId: null, limit: Number.MAX_SAFE_INTEGER };
  const records = [...(await loadTasks(context, selection)), ...(await loadRequests(context, selection))];
  return new Map(records.map((record) => [record.id, record]));
}
