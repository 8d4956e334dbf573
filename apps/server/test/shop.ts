import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import type { Role } from '@trm/domain/members/schemas';
import { kebabCase } from 'es-toolkit';
import { createSession } from '../src/sign-in/sessions';
import { createHttpClient, requireSuccess } from './http';
import type { TestServer } from './server';

export type Shop = Awaited<ReturnType<typeof createShop>>;
export type ShopMember = Shop['manager'];

export const COUNT_FIELD = { id: 'count', label: 'Units on shelf', type: 'number', mandatory: true, min: 0 };

export function createUniqueEmail(name = 'user') {
  return `${kebabCase(name)}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Creates a session without the e-mailed code, which the sign-in tests cover. Paths are relative to the server. */
export async function createAccount(server: TestServer, email = createUniqueEmail()) {
  const { token, memberId } = await createSession(server.services, email);
  return { id: memberId, email, token, ...createHttpClient(server.url, token) };
}

/** Creates an organisation whose `manager` holds every role. Its members' paths are relative to `/orgs/{orgId}`. */
export async function createShop(server: TestServer, settings: object = {}) {
  const founder = await createAccount(server, createUniqueEmail('Maria'));
  const { id: orgId }: { id: string } = await requireSuccess(
    founder.post('/orgs', {
      name: 'North Shop',
      memberName: 'Maria',
      timezone: 'Europe/London',
      currency: 'GBP',
      ...settings,
    }),
  );

  const toMember = ({ id, email, token }: typeof founder, name: string) => ({
    id,
    orgId,
    name,
    email,
    token,
    root: createHttpClient(server.url, token),
    ...createHttpClient(`${server.url}/orgs/${orgId}`, token),
  });
  const manager = toMember(founder, 'Maria');

  async function addMember(name: string, roles: Role[] = ['assignee'], email = createUniqueEmail(name)) {
    const { code } = await requireSuccess(manager.post('/invites', { email, roles }));
    const account = await createAccount(server, email);
    await requireSuccess(account.post(`/invites/${code}`, { memberName: name }));
    return toMember(account, name);
  }

  function createTemplate(fields: object[] = [COUNT_FIELD], name = 'Stock count') {
    return requireSuccess(manager.post('/templates', { name, fields }));
  }

  function createTask(assignee: { id: string }, overrides: object = {}) {
    const dueAt = addMilliseconds(server.clock.getNow(), 3 * DAY_MS);
    return requireSuccess(
      manager.post('/tasks', { title: 'Count oat milk', assigneeId: assignee.id, dueAt, ...overrides }),
    );
  }

  return { id: orgId, manager, addMember, createTemplate, createTask };
}
