import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';

const test = serverTest.extend({
  decideRequest: async ({ server, shop, ana }, use) => {
    const { id: typeId } = await requireSuccess(
      shop.manager.post('/requestTypes', {
        name: 'Expenses',
        templateId: (await shop.createTemplate()).id,
        approverIds: [shop.manager.id],
        hasAmount: true,
        hasDateRange: false,
      }),
    );
    await use(async (amount, decidedAt, decision = 'approve') => {
      server.clock.setNow(decidedAt);
      const { id } = await requireSuccess(ana.post('/requests', { typeId, amount, values: { count: 1 } }));
      await requireSuccess(shop.manager.post(`/requests/${id}/${decision}`, { comment: 'Checked' }));
    });
  },
});

const listTotals = async (member) => (await requireSuccess(member.get('/overview/pettyCash'))).totals;

test('approved amounts are summed exactly, by local month', async ({ shop, decideRequest }) => {
  await decideRequest('0.10', '2024-05-10T12:00:00Z');
  await decideRequest('99.00', '2024-05-11T12:00:00Z', 'reject');
  await decideRequest('0.20', '2024-05-31T22:30:00Z');
  await decideRequest('12.50', '2024-05-31T23:30:00Z');
  expect(await listTotals(shop.manager)).toMatchObject([
    { month: '2024-06', amount: '12.50', requestCount: 1 },
    { month: '2024-05', amount: '0.30', requestCount: 2 },
  ]);
});

test('currencies are summed separately', async ({ shop, decideRequest }) => {
  await decideRequest('5.00', '2024-05-10T12:00:00Z');
  await shop.manager.patch('', { currency: 'EUR' });
  await decideRequest('7.00', '2024-05-11T12:00:00Z');
  expect(await listTotals(shop.manager)).toMatchObject([
    { currency: 'EUR', amount: '7.00' },
    { currency: 'GBP', amount: '5.00' },
  ]);
});

test('a creator sees no total of other people’s requests', async ({ shop, decideRequest }) => {
  const creator = await shop.addMember('Priya', ['creator']);
  await decideRequest('5.00', '2024-05-10T12:00:00Z');
  expect(await listTotals(creator)).toEqual([]);
});
