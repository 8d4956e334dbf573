import { DAY_MS } from '@trm/domain/durations';
import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createAccount } from '../../test/shop';

const test = serverTest.extend({
  invitee: async ({ server }, use) => use(await createAccount(server)),
  invite: async ({ shop, invitee }, use) =>
    use(await requireSuccess(shop.manager.post('/invites', { email: invitee.email, roles: ['approver'] }))),
});

const redeemInvite = (account, code: string) => account.post(`/invites/${code}`, { memberName: 'Ben' });

test('the code is e-mailed to the invited address', async ({ server, invite }) => {
  expect((await server.smtp.takeMail(invite.email)).text).toContain(invite.code);
});

test('redeeming the code in any case gives the invited roles', async ({ invitee, invite }) => {
  const { body } = await redeemInvite(invitee, invite.code.toLowerCase());
  expect(body).toMatchObject({ id: invitee.id, name: 'Ben', roles: ['approver'], active: true });
});

test('a used invite says so', async ({ invitee, invite }) => {
  await redeemInvite(invitee, invite.code);
  expect((await redeemInvite(invitee, invite.code)).body.code).toBe('invite-used');
});

test('an invite expires after 7 days', async ({ server, invitee, invite }) => {
  server.clock.advanceBy(7 * DAY_MS);
  expect((await redeemInvite(invitee, invite.code)).body.code).toBe('invite-expired');
});

test('a revoked invite says so', async ({ shop, invitee, invite }) => {
  await shop.manager.delete(`/invites/${invite.id}`);
  expect((await redeemInvite(invitee, invite.code)).body.code).toBe('invite-revoked');
});

test('another address cannot redeem it', async ({ server, invite }) => {
  expect((await redeemInvite(await createAccount(server), invite.code)).body.code).toBe('invite-wrong-address');
});

test('a member cannot be invited again', async ({ shop, ana }) => {
  const { body } = await shop.manager.post('/invites', { email: ana.email, roles: ['admin'] });
  expect(body.code).toBe('already-a-member');
});
