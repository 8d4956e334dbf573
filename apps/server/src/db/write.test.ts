import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { createAccount } from '../../test/shop';

const headers = { 'Idempotency-Key': 'key-1' };
const createTaskInput = (assignee, title = 'Count') => ({
  title,
  assigneeId: assignee.id,
  dueAt: '2999-01-01T00:00:00Z',
});

test('concurrent requests with one key take effect once and get the same response', async ({ shop, ana }) => {
  const responses = await Promise.all([1, 2, 3].map(() => shop.manager.post('/tasks', createTaskInput(ana), headers)));

  expect((await ana.get('/tasks')).body.items).toHaveLength(1);
  for (const response of responses) {
    expect(response.body).toEqual(responses[0].body);
    expect(response.headers.get('change-version')).toBe(responses[0].headers.get('change-version'));
  }
});

test('a key cannot be reused for a different request', async ({ shop, ana }) => {
  await shop.manager.post('/tasks', createTaskInput(ana), headers);
  const { body } = await shop.manager.post('/tasks', createTaskInput(ana, 'Sweep'), headers);
  expect(body.code).toBe('idempotency-key-reused');
});

test('a refusal leaves no receipt', async ({ shop, ana }) => {
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  const refusal = await shop.manager.post('/tasks', createTaskInput(ana), headers);
  await shop.manager.patch(`/members/${ana.id}`, { active: true });
  const retry = await shop.manager.post('/tasks', createTaskInput(ana), headers);
  expect([refusal.status, retry.status]).toEqual([422, 201]);
});

test('a repeated request creates one organisation', async ({ server }) => {
  const account = await createAccount(server);
  const input = { name: 'North Shop', memberName: 'Maria', timezone: 'UTC', currency: 'EUR' };
  await account.post('/orgs', input, headers);
  await account.post('/orgs', input, headers);
  expect((await account.get('/me')).body.organisations).toHaveLength(1);
});
