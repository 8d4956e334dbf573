import { expect } from 'vitest';
import { test } from '../../test/fixtures';

test('the founder holds all four roles', async ({ shop }) => {
  const { body } = await shop.manager.get(`/members/${shop.manager.id}`);
  expect(body.roles).toEqual(['admin', 'creator', 'assignee', 'approver']);
});

test('an assignee sees colleagues’ names but not their addresses', async ({ shop, ana }) => {
  const { body } = await ana.get(`/members/${shop.manager.id}`);
  expect(body).toMatchObject({ name: 'Maria', email: null });
});

test('members can rename themselves', async ({ ana }) => {
  expect((await ana.patch(`/members/${ana.id}`, { name: 'Ana B' })).body.name).toBe('Ana B');
});

test('members cannot change their own roles', async ({ ana }) => {
  expect((await ana.patch(`/members/${ana.id}`, { name: 'Ana', roles: ['admin'] })).status).toBe(403);
});

test('a deactivated member is refused on the next request', async ({ shop, ana }) => {
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  expect((await ana.get('/tasks')).body).toMatchObject({ status: 403, code: 'not-a-member' });
});

test.for([{ active: false }, { roles: ['creator'] }])(
  'the last admin cannot be changed to %o',
  async (change, { shop }) => {
    const { body } = await shop.manager.patch(`/members/${shop.manager.id}`, change);
    expect(body).toMatchObject({ status: 409, code: 'last-admin' });
  },
);

test('of two admins who demote each other at once, one remains', async ({ shop }) => {
  const ben = await shop.addMember('Ben', ['admin']);
  const responses = await Promise.all([
    ben.patch(`/members/${shop.manager.id}`, { roles: ['assignee'] }),
    shop.manager.patch(`/members/${ben.id}`, { roles: ['assignee'] }),
  ]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});
