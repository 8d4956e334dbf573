import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { createShop } from '../../test/shop';
import { createSite } from '../../test/sites';

const DUE_AT = '2999-01-01T09:00:00.000Z';
const LATER_DUE_AT = '2999-01-02T09:00:00.000Z';

const sendTask = (shop, audience, headers = {}) =>
  shop.manager.post('/taskGroups', { title: 'Fridge check', dueAt: DUE_AT, audience }, headers);
const listTasks = async (member) => (await member.get(`/tasks?assigneeId=${member.id}`)).body.items;
const getCopy = async (member) => (await listTasks(member))[0];

const test = serverTest.extend({
  ben: async ({ shop }, use) => use(await shop.addMember('Ben')),
  leo: async ({ shop }, use) => use(await shop.addMember('Leo')),
  // Ana's copy is accepted, Ben's is submitted and Leo's is open.
  groupPath: async ({ shop, ana, ben, leo }, use) => {
    const { id } = await requireSuccess(sendTask(shop, { type: 'members', memberIds: [ana.id, ben.id, leo.id] }));
    for (const member of [ana, ben]) await member.post(`/tasks/${(await getCopy(member)).id}/submit`);
    await shop.manager.post(`/tasks/${(await getCopy(ana)).id}/accept`, { attempt: 1 });
    await use(`/taskGroups/${id}`);
  },
});

test('a task for site leads goes to the lead alone', async ({ shop, ana, leo }) => {
  const site = await createSite(shop, 'York', leo, [ana]);
  const { body: group } = await sendTask(shop, { type: 'site_leads', siteIds: [site.id] });
  expect((await shop.manager.get('/tasks')).body.items).toMatchObject([
    { assigneeId: leo.id, siteId: site.id, groupId: group.id },
  ]);
});

test('a task for everyone at a site goes to its lead and its members', async ({ shop, ana, leo }) => {
  const site = await createSite(shop, 'York', leo, [ana]);
  await sendTask(shop, { type: 'site_members', siteIds: [site.id] });
  const { items } = (await shop.manager.get(`/tasks?siteId=${site.id}`)).body;
  expect(items.map(({ assigneeId }) => assigneeId).sort()).toEqual([ana.id, leo.id].sort());
});

test('a site whose lead is deactivated is refused by name', async ({ shop, ana, leo }) => {
  const sites = [await createSite(shop, 'York', leo), await createSite(shop, 'Leeds', ana)];
  await shop.manager.patch(`/members/${leo.id}`, { active: false });
  const { body } = await sendTask(shop, { type: 'site_leads', siteIds: sites.map(({ id }) => id) });
  expect(body).toMatchObject({ status: 422, errors: { audience: expect.stringContaining('at York.') } });
});

test('a site of another organisation is refused', async ({ server, shop }) => {
  const otherShop = await createShop(server);
  const site = await createSite(otherShop, 'York', otherShop.manager);
  expect((await sendTask(shop, { type: 'site_members', siteIds: [site.id] })).status).toBe(422);
});

test('a repeated request creates the copies once', async ({ shop, ana }) => {
  const sendWithKey = () => sendTask(shop, { type: 'members', memberIds: [ana.id] }, { 'idempotency-key': 'send-1' });
  await Promise.all([sendWithKey(), sendWithKey()]);
  expect(await listTasks(ana)).toHaveLength(1);
});

test('progress counts accepted copies as submitted', async ({ shop, groupPath }) => {
  const { body } = await shop.manager.get(groupPath);
  expect(body).toMatchObject({ taskCount: 3, submittedCount: 2, awaitingReviewCount: 1, activeCount: 1 });
});

test('an assignee sees only their own copy in the progress', async ({ leo, groupPath }) => {
  expect((await leo.get(groupPath)).body).toMatchObject({ taskCount: 1, submittedCount: 0 });
});

test('moving the due time changes only the copies still to do', async ({ shop, ana, ben, leo, groupPath }) => {
  await shop.manager.patch(groupPath, { dueAt: LATER_DUE_AT });
  const copies = await Promise.all([ana, ben, leo].map(getCopy));
  expect(copies.map(({ dueAt }) => dueAt)).toEqual([DUE_AT, DUE_AT, LATER_DUE_AT]);
});

test('a due time in the past is refused', async ({ shop, groupPath }) => {
  const { body } = await shop.manager.patch(groupPath, { dueAt: '2020-01-01T00:00:00Z' });
  expect(body).toMatchObject({ status: 422, errors: { dueAt: expect.any(String) } });
});

test('cancelling for all leaves accepted copies accepted', async ({ shop, ana, ben, leo, groupPath }) => {
  await shop.manager.post(`${groupPath}/cancel`);
  const copies = await Promise.all([ana, ben, leo].map(getCopy));
  expect(copies.map(({ status }) => status)).toEqual(['accepted', 'cancelled', 'cancelled']);
});

test('a cancelled group cannot be moved', async ({ shop, groupPath }) => {
  await shop.manager.post(`${groupPath}/cancel`);
  expect((await shop.manager.patch(groupPath, { dueAt: LATER_DUE_AT })).status).toBe(409);
});

test('neither an assignee nor another creator can cancel for all', async ({ shop, leo, groupPath }) => {
  const otherCreator = await shop.addMember('Priya', ['creator']);
  expect((await leo.post(`${groupPath}/cancel`)).status).toBe(403);
  expect((await otherCreator.post(`${groupPath}/cancel`)).status).toBe(404);
});
