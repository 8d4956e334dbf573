import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { postPettyCash, setApprovers } from '../../test/requests';
import { createSite } from '../../test/sites';

/** Follows the cursors of `path` with pages of two, so that a page can end inside one record's history. */
async function listAllItems(member, path: string, cursor = '') {
  const { items, nextCursor } = await requireSuccess(member.get(`${path}?limit=2&cursor=${cursor}`));
  return nextCursor ? [...items, ...(await listAllItems(member, path, nextCursor))] : items;
}

async function createSubmittedTask(creator, assignee, year: number) {
  const input = { title: 'Sweep', assigneeId: assignee.id, dueAt: `${year}-01-01T00:00:00Z` };
  const { id } = await requireSuccess(creator.post('/tasks', input));
  return requireSuccess(assignee.post(`/tasks/${id}/submit`, { values: {} }));
}

test('a site lead’s pages hold each visible event once, in the order of the records', async ({ shop, ana }) => {
  const { manager } = shop;
  const lead = await shop.addMember('Lena', ['creator', 'assignee', 'approver']);
  await createSite(shop, 'North', lead, [lead, ana]);
  await setApprovers(shop, 'Petty cash', [lead]);

  const siteTask = await createSubmittedTask(manager, ana, 2993);
  const assignedSiteTask = await createSubmittedTask(manager, lead, 2992);
  const createdTask = await createSubmittedTask(lead, manager, 2991);
  await createSubmittedTask(manager, manager, 2990);
  const routedRequest = await requireSuccess(postPettyCash(ana));
  const ownRequest = await requireSuccess(postPettyCash(lead));

  const visibleRecords = [routedRequest, ownRequest, createdTask, assignedSiteTask, siteTask];
  expect(await listAllItems(lead, '/events')).toEqual(visibleRecords.flatMap(({ history }) => history));
});

test('a member’s pages of responses skip the tasks that have none', async ({ shop, ana }) => {
  for (const year of [2990, 2991, 2992]) await shop.createTask(ana, { dueAt: `${year}-01-01T00:00:00Z` });
  const task = await createSubmittedTask(shop.manager, ana, 2993);
  const request = await requireSuccess(postPettyCash(ana));
  expect(await listAllItems(ana, '/responses')).toEqual([request.response, ...task.attempts]);
});

test('an admin’s pages hold every event, oldest first', async ({ shop, ana }) => {
  const task = await createSubmittedTask(shop.manager, ana, 2990);
  const request = await requireSuccess(postPettyCash(ana));
  expect(await listAllItems(shop.manager, '/events')).toEqual([...task.history, ...request.history]);
});

test('parentId selects the events of one record', async ({ shop, ana }) => {
  const task = await createSubmittedTask(shop.manager, ana, 2990);
  await shop.createTask(ana);
  expect((await ana.get(`/events?parentId=${task.id}`)).body.items).toEqual(task.history);
});
