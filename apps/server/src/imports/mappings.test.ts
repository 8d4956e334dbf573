import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createShop } from '../../test/shop';

const MAPPING = { name: 'Stock', columns: { title: 'Item' }, defaults: { assignee: 'Maria' } };

test('a replaced mapping keeps its answers and matches', async ({ shop, ana }) => {
  const { id } = await requireSuccess(shop.manager.post('/mappings', MAPPING));
  const answers = { dateOrder: 'dmy', encoding: 'windows-1252', assigneeMatches: [{ text: '17', memberId: ana.id }] };
  await shop.manager.put(`/mappings/${id}`, { ...MAPPING, ...answers });
  expect((await shop.manager.get('/mappings')).body.items).toMatchObject([{ id, ...MAPPING, ...answers }]);
});

test('a match to a member of another organisation is refused', async ({ server, shop }) => {
  const assigneeMatches = [{ text: '17', memberId: (await createShop(server)).manager.id }];
  expect((await shop.manager.post('/mappings', { ...MAPPING, assigneeMatches })).status).toBe(422);
});

test('a batch outlives the mapping that made it', async ({ shop }) => {
  const { id: mappingId } = await requireSuccess(shop.manager.post('/mappings', MAPPING));
  const source = { fileName: 'stock.csv', headers: ['Item'], rows: [{ row: 2, cells: ['Tea'] }], mapping: MAPPING };
  const batch = await requireSuccess(shop.manager.post('/imports', { ...source, mappingId }));

  await shop.manager.delete(`/mappings/${mappingId}`);
  expect((await shop.manager.get(`/imports/${batch.id}`)).body).toMatchObject({ createdCount: 1, mappingId: null });
});
