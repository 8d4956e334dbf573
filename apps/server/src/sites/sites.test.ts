import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';
import { createShop } from '../../test/shop';
import { createSite } from '../../test/sites';

const test = serverTest.extend({
  lead: async ({ shop }, use) => use(await shop.addMember('Leo')),
  site: async ({ shop, lead, ana }, use) => use(await createSite(shop, 'Évora', lead, [ana])),
});

const SITE_DETAILS = { name: 'Leeds', code: 'LDS', timezone: 'Europe/London', memberIds: [] };

test('the lead is a member of the site', async ({ ana, lead, site }) => {
  expect(site.memberIds).toEqual([ana.id, lead.id].sort());
  expect((await ana.get('/sites')).body.items).toEqual([site]);
});

test('only an admin creates or edits a site', async ({ shop, site }) => {
  const creator = await shop.addMember('Priya', ['creator']);
  expect((await creator.post('/sites', { ...SITE_DETAILS, leadId: creator.id })).status).toBe(403);
  expect((await creator.patch(`/sites/${site.id}`, { leadId: creator.id })).status).toBe(403);
});

test.for([
  { field: 'name', value: 'évora' },
  { field: 'code', value: 's-ÉVORA' },
  { field: 'code', value: 'Évora' },
  { field: 'timezone', value: 'Mars/Olympus' },
  { field: 'leadId', value: '' },
])('creation refuses the $field "$value"', async ({ field, value }, { shop, site }) => {
  const { body } = await shop.manager.post('/sites', { ...SITE_DETAILS, leadId: site.leadId, [field]: value });
  expect(body).toMatchObject({ status: 422, errors: { [field]: expect.any(String) } });
});

test('members of another organisation are refused', async ({ server, shop, site }) => {
  const { manager: outsider } = await createShop(server);
  for (const changes of [{ leadId: outsider.id }, { memberIds: [outsider.id] }]) {
    const { body } = await shop.manager.patch(`/sites/${site.id}`, changes);
    expect(Object.keys(body.errors)).toEqual(Object.keys(changes));
  }
});

test('an edit logs the site and each member who joined or left', async ({ shop, ana, site }) => {
  const ben = await shop.addMember('Ben');
  const { body: snapshot } = await ana.get('/changes');
  await shop.manager.patch(`/sites/${site.id}`, { memberIds: [ben.id] });

  const { body: page } = await ana.get(`/changes?cursor=${snapshot.nextCursor}`);
  expect(Object.fromEntries(page.items.map(({ id, record }) => [id, record.siteIds ?? record.memberIds]))).toEqual({
    [ana.id]: [],
    [ben.id]: [site.id],
    [site.id]: [ben.id, site.leadId].sort(),
  });
});

test('a lead sees a member’s tasks for their own site only', async ({ shop, ana, lead, site }) => {
  const otherSite = await createSite(shop, 'York', shop.manager, [ana]);
  const siteTask = await shop.createTask(ana, { siteId: site.id });
  await shop.createTask(ana, { siteId: otherSite.id });
  expect((await lead.get('/tasks')).body.items).toMatchObject([{ id: siteTask.id }]);
});

test('a lead cannot cancel another creator’s task', async ({ shop, ana, lead, site }) => {
  const task = await shop.createTask(ana, { siteId: site.id });
  expect((await lead.post(`/tasks/${task.id}/cancel`)).status).toBe(403);
});

test('a replaced lead no longer sees the site’s tasks', async ({ shop, ana, lead, site }) => {
  const task = await shop.createTask(ana);
  await shop.manager.patch(`/sites/${site.id}`, { leadId: ana.id });
  expect((await lead.get(`/tasks/${task.id}`)).status).toBe(404);
});

test('a closed site keeps its tasks and receives no new ones', async ({ shop, ana, site }) => {
  const earlierTask = await shop.createTask(ana);
  await shop.manager.patch(`/sites/${site.id}`, { closed: true });
  await shop.createTask(ana);
  expect((await shop.manager.get(`/tasks?siteId=${site.id}`)).body.items).toMatchObject([{ id: earlierTask.id }]);
});

test('a reopened site has its lead again', async ({ shop, lead, site }) => {
  await shop.manager.patch(`/sites/${site.id}`, { closed: true });
  await shop.manager.patch(`/sites/${site.id}`, { closed: false });
  expect((await lead.get(`/sites/${site.id}`)).body).toMatchObject({ closed: false, memberIds: [lead.id] });
});
