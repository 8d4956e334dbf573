import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@trm/domain/durations';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';

/** One row for each of `assignees`, due tomorrow by default. */
function buildImport(assignees: string[], overrides: object = {}) {
  return {
    id: randomUUID(),
    fileName: 'stock.csv',
    headers: ['Item', 'Staff', 'Price'],
    rows: assignees.map((assignee, index) => ({ row: index + 2, cells: [`Item ${index + 1}`, assignee, '£98.76'] })),
    mapping: { columns: { title: 'Item', assignee: 'Staff' } },
    ...overrides,
  };
}

const runImport = (member, body) => requireSuccess(member.post('/imports', body));
const previewImport = (member, body) => requireSuccess(member.post('/imports/preview', body));
const listTasks = async (member) => (await member.get('/tasks?limit=200')).body.items;
const selectRows = (server, table, shop) =>
  server.services.db.selectFrom(table).selectAll().where('orgId', '=', shop.id).execute();

test('generation makes the tasks and errors that the preview showed', async ({ shop, ana }) => {
  const template = await shop.createTemplate();
  const body = buildImport([ana.email, 'nobody@example.com']);
  body.mapping.defaults = { template: template.name, priority: 'high', dueDate: '2099-03-04' };
  const { tasks, errorRows } = await previewImport(shop.manager, body);

  expect(await runImport(shop.manager, body)).toMatchObject({ rowCount: 2, createdCount: 1, errorRows });
  const [task] = await listTasks(ana);
  expect({ ...task, row: 2 }).toMatchObject({
    ...tasks[0],
    templateId: template.id,
    priority: 'high',
    batchId: body.id,
  });
});

test('the same id resumes an interrupted import', async ({ server, shop, ana }) => {
  const body = buildImport(Array(300).fill(ana.email));
  expect(await runImport(shop.manager, { ...body, chunkLimit: 1 })).toMatchObject({
    rowCount: 300,
    createdCount: 100,
    pendingCount: 200,
  });
  expect(await runImport(shop.manager, body)).toMatchObject({ createdCount: 300, pendingCount: 0 });
  expect(await selectRows(server, 'tasks', shop)).toHaveLength(300);
});

test('concurrent attempts generate each row once', async ({ server, shop, ana }) => {
  const body = buildImport(Array(250).fill(ana.email));
  await Promise.all([1, 2, 3].map(() => runImport(shop.manager, body)));
  expect(await selectRows(server, 'tasks', shop)).toHaveLength(250);
});

test('a replayed Idempotency-Key answers with the same batch', async ({ shop, ana }) => {
  const postImport = () =>
    shop.manager.post('/imports', buildImport([ana.email], { id: undefined }), { 'idempotency-key': 'k' });
  expect((await postImport()).body).toEqual((await postImport()).body);
  expect(await listTasks(ana)).toHaveLength(1);
});

test('an id cannot be reused for other rows', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport([ana.email]));
  const { body } = await shop.manager.post('/imports', buildImport(['Maria'], { id }));
  expect(body).toMatchObject({ status: 409, code: 'import-id-reused' });
});

test('an id cannot be reused for other cells in a pending row', async ({ shop, ana }) => {
  const assignees = Array(100).fill(ana.email);
  const { id } = await runImport(shop.manager, buildImport([...assignees, ana.email], { chunkLimit: 1 }));
  const { body } = await shop.manager.post('/imports', buildImport([...assignees, 'Maria'], { id }));
  expect(body).toMatchObject({ status: 409, code: 'import-id-reused' });
});

test('rows added to an interrupted import are generated with its pending ones', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport(Array(101).fill(ana.email), { chunkLimit: 1 }));
  const batch = await runImport(shop.manager, buildImport(Array(103).fill(ana.email), { id }));
  expect(batch).toMatchObject({ rowCount: 103, pendingCount: 0, statusCounts: { open: 103 } });
});

test('each assignee is notified once, also across a resume', async ({ server, shop, ana }) => {
  const ben = await shop.addMember('Ben');
  const { id } = await runImport(shop.manager, buildImport([...Array(150).fill('Ana'), 'Ben'], { chunkLimit: 1 }));
  await shop.manager.post(`/imports/${id}/resume`);

  const notifications = await selectRows(server, 'notifications', shop);
  const data = { kind: 'task_assigned', batchId: id };
  expect(notifications.sort((left, right) => left.title.localeCompare(right.title))).toMatchObject([
    { memberId: ana.id, title: '150 new tasks from Maria', body: 'Item 1 and 149 more', data },
    { memberId: ben.id, title: 'New task from Maria', body: 'Item 151', data },
  ]);
});

test('a row whose due time passes before the resume becomes an error', async ({ server, shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport(Array(101).fill(ana.email), { chunkLimit: 1 }));
  server.clock.advanceBy(3 * DAY_MS);
  const { body } = await shop.manager.post(`/imports/${id}/resume`);
  expect(body).toMatchObject({ createdCount: 100, pendingCount: 0, errorRows: [{ row: 102, code: 'past-date' }] });
});

test('a row whose assignee is deactivated before the resume becomes an error', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport([...Array(101).fill('Ana'), 'Maria'], { chunkLimit: 1 }));
  await shop.manager.patch(`/members/${ana.id}`, { active: false });
  const { body } = await shop.manager.post(`/imports/${id}/resume`);
  expect(body).toMatchObject({ createdCount: 101, errorRows: [{ row: 102, code: 'unknown-assignee' }] });
});

test('tasks that an admin resumes belong to the batch’s creator', async ({ shop, ana }) => {
  const creator = await shop.addMember('Cleo', ['creator']);
  const { id } = await runImport(creator, buildImport(Array(101).fill(ana.email), { chunkLimit: 1 }));
  await shop.manager.post(`/imports/${id}/resume`);
  expect(await listTasks(creator)).toHaveLength(101);
});

test('a site’s code gives the task to its lead, for that site', async ({ shop, ana }) => {
  const createSite = (code) =>
    requireSuccess(
      shop.manager.post('/sites', {
        name: `Shop ${code}`,
        code,
        timezone: 'Asia/Tokyo',
        leadId: ana.id,
        memberIds: [ana.id],
      }),
    );
  await createSite('T1');
  const site = await createSite('T2');
  await runImport(shop.manager, buildImport(['t2']));
  expect(await listTasks(ana)).toMatchObject([{ assigneeId: ana.id, siteId: site.id }]);
});

test('an unanswered date order generates nothing', async ({ shop, ana }) => {
  const mapping = { columns: { dueDate: 'Staff' }, defaults: { title: 'Count', assignee: ana.id } };
  const { body } = await shop.manager.post('/imports', buildImport(['03/04/2099'], { mapping }));
  expect(body).toMatchObject({ status: 422, code: 'date-order' });
  expect((await shop.manager.get('/imports')).body.items).toEqual([]);
});

test('1,000 rows of a 5 MB file are accepted', async ({ shop, ana }) => {
  const body = buildImport(Array(1000).fill(ana.email));
  for (const { cells } of body.rows) cells[2] = 'é'.repeat(5000);
  expect(await runImport(shop.manager, body)).toMatchObject({ createdCount: 1000 });
});

test('characters that PostgreSQL cannot store are dropped from cells', async ({ shop, ana }) => {
  await runImport(shop.manager, buildImport([], { rows: [{ row: 2, cells: ['T\0e\uD800a', ana.email] }] }));
  expect(await listTasks(ana)).toMatchObject([{ title: 'Tea' }]);
});

test('the preview names the batch that already made tasks of some rows', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport([ana.email, 'Ben']));
  await shop.addMember('Ben');
  const preview = await previewImport(shop.manager, buildImport([ana.email, 'Ben']));
  expect(preview.duplicates).toMatchObject({ rows: [2], batch: { id, fileName: 'stock.csv' } });
});

test('skipDuplicates generates only the new rows', async ({ shop, ana }) => {
  await runImport(shop.manager, buildImport([ana.email]));
  await runImport(shop.manager, buildImport([ana.email, ana.email], { skipDuplicates: true }));
  expect((await listTasks(ana)).map(({ title }) => title)).toEqual(['Item 1', 'Item 2']);
});

test('rows whose tasks were cancelled are no duplicates', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport([ana.email]));
  await shop.manager.post(`/imports/${id}/cancel`);
  expect((await previewImport(shop.manager, buildImport([ana.email]))).duplicates).toBeNull();
});

test('cancelling leaves accepted tasks and other batches alone', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport([ana.email, ana.email]));
  const [task] = await listTasks(ana);
  await ana.post(`/tasks/${task.id}/submit`);
  await shop.manager.post(`/tasks/${task.id}/accept`, { attempt: 1 });
  await runImport(shop.manager, buildImport([ana.email]));

  await shop.manager.post(`/imports/${id}/cancel`);
  expect((await listTasks(ana)).map(({ status }) => status)).toEqual(['accepted', 'cancelled', 'open']);
});

test('a cancelled import does not resume', async ({ shop, ana }) => {
  const { id } = await runImport(shop.manager, buildImport(Array(101).fill(ana.email), { chunkLimit: 1 }));
  await shop.manager.post(`/imports/${id}/cancel`);
  const { body } = await shop.manager.post(`/imports/${id}/resume`);
  expect(body.statusCounts).toEqual({ cancelled: 100 });
  expect(body.errorRows).toMatchObject([{ row: 102, code: 'cancelled' }]);
});

test('another creator can neither see nor change a batch', async ({ shop, ana }) => {
  const body = buildImport([ana.email]);
  await runImport(shop.manager, body);
  const creator = await shop.addMember('Cleo', ['creator']);
  const path = `/imports/${body.id}`;
  const responses = await Promise.all([
    creator.get(path),
    creator.post(`${path}/resume`),
    creator.post(`${path}/cancel`),
    creator.post('/imports', body),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('an assignee receives no unmapped cell', async ({ shop, ana }) => {
  await runImport(shop.manager, buildImport([ana.email]));
  const [{ id }] = await listTasks(ana);
  const taskJson = JSON.stringify(await requireSuccess(ana.get(`/tasks/${id}`)));
  expect(taskJson).not.toContain('£98.76');
});

test('batches are paged newest first', async ({ shop, ana }) => {
  for (const fileName of ['a', 'b', 'c']) await runImport(shop.manager, buildImport([ana.email], { fileName }));
  const { body: firstPage } = await shop.manager.get('/imports?limit=2');
  const { body: secondPage } = await shop.manager.get(`/imports?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...secondPage.items].map(({ fileName }) => fileName)).toEqual(['c', 'b', 'a']);
});
