import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { createShop } from '../../test/shop';
import { authenticateToken } from './sessions';

test('tokens that are looked up together each get their own session and membership', async ({ server, shop, ana }) => {
  const otherShop = await createShop(server);
  const results = await Promise.allSettled([
    authenticateToken(server.services, 'unknown', shop.id),
    authenticateToken(server.services, ana.token, shop.id),
    authenticateToken(server.services, ana.token, otherShop.id),
    authenticateToken(server.services, otherShop.manager.token, otherShop.id),
  ]);
  expect(results).toMatchObject([
    { reason: { status: 401 } },
    { value: { actor: { id: ana.id, orgId: shop.id, name: 'Ana', roles: ['assignee'] } } },
    { value: { accountId: ana.id, actor: null } },
    { value: { actor: { id: otherShop.manager.id, orgId: otherShop.id } } },
  ]);
});
