import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createSite } from '../../test/sites';

test('a site lead’s pages hold their assigned, created and site tasks once each, by due time', async ({
  shop,
  ana,
}) => {
  const lead = await shop.addMember('Lena', ['creator', 'assignee']);
  await createSite(shop, 'North', lead, [lead, ana]);

  const expectedIds = [];
  for (const year of [2991, 2992]) {
    expectedIds.push((await shop.createTask(ana, { dueAt: `${year}-01-01T00:00:00Z` })).id);
    expectedIds.push((await shop.createTask(lead, { dueAt: `${year}-02-01T00:00:00Z` })).id);
    await shop.createTask(shop.manager, { dueAt: `${year}-03-01T00:00:00Z` });
    const input = { title: 'Sweep', assigneeId: shop.manager.id, dueAt: `${year}-04-01T00:00:00Z` };
    expectedIds.push((await requireSuccess(lead.post('/tasks', input))).id);
  }

  const firstPage = await requireSuccess(lead.get('/tasks?limit=4'));
  const secondPage = await requireSuccess(lead.get(`/tasks?limit=4&cursor=${firstPage.nextCursor}`));
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});
