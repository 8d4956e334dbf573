import { randomUUID } from 'node:crypto';
import { templateSchema } from '@trm/domain/forms/schemas';
import type { Role } from '@trm/domain/members/schemas';
import { runWrite } from '@trm/server/db/write';
import { addMember } from '@trm/server/members/commands';
import { createOrganisation } from '@trm/server/organisations/commands';
import { createSession } from '@trm/server/sign-in/sessions';
import { ApiClient } from '@trm/sync/api-client';
import { Device, type DeviceIdentity } from './device';
import { FaultyNetwork } from './network';
import { Random } from './random';
import type { SimulationServer } from './server';

const STAFF: { name: string; roles: Role[] }[] = [
  { name: 'Creator', roles: ['creator', 'assignee', 'approver'] },
  { name: 'Assignee1', roles: ['assignee'] },
  { name: 'Assignee2', roles: ['assignee'] },
];

export const TEMPLATE_FIELDS = [
  { id: 'note', label: 'Note', type: 'text', mandatory: true },
  { id: 'photos', label: 'Photos', type: 'photo' },
];

/** One organisation and its devices. */
export interface Scenario {
  server: SimulationServer;
  random: Random;
  devices: Device[];
  admin: DeviceIdentity;
  /** Everybody but the admin. */
  staffIds: string[];
  templateId: string;
  /** The admin's connection, without faults. */
  adminApi: ApiClient;
}

export function createReliableApi(server: SimulationServer, { orgId, token }: DeviceIdentity): ApiClient {
  return new ApiClient({
    baseUrl: `${server.url}/orgs/${orgId}`,
    token,
    fetch: (url, options) => fetch(server.resolveUrl(url), options),
  });
}

export async function createScenario(server: SimulationServer, seed: number): Promise<Scenario> {
  const orgId = randomUUID();
  const createIdentity = async (name: string): Promise<DeviceIdentity> => ({
    ...(await createSession(server.services, `${randomUUID()}@example.com`)),
    name,
    orgId,
    serverUrl: server.url,
  });
  const admin = await createIdentity('Admin');
  const staff = await Promise.all(STAFF.map(async ({ name, roles }) => ({ ...(await createIdentity(name)), roles })));

  await runWrite(server.services, { orgId }, async (write) => {
    const organisation = { name: `Seed ${seed}`, memberName: admin.name, timezone: 'UTC', currency: 'GBP' };
    await createOrganisation(write, admin.memberId, organisation);
    for (const { memberId, name, roles } of staff) await addMember(write, { id: memberId, name, roles });
  });
  const adminApi = createReliableApi(server, admin);
  const body = { name: 'Check', fields: TEMPLATE_FIELDS };
  const template = await adminApi.request({ method: 'POST', path: '/templates', body, schema: templateSchema });

  const secondDevices = staff.slice(-1).map((identity) => ({ ...identity, name: `${identity.name}, second device` }));
  const devices = [admin, ...staff, ...secondDevices].map(
    (identity) => new Device(identity, new FaultyNetwork(server, new Random(`${seed}/${identity.name}`))),
  );
  const staffIds = staff.map(({ memberId }) => memberId);
  return { server, random: new Random(String(seed)), devices, admin, staffIds, templateId: template.id, adminApi };
}
