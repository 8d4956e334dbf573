import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';

const test = serverTest.extend({
  task: async ({ shop, ana }, use) => use(await shop.createTask(ana, { templateId: (await shop.createTemplate()).id })),
});

test('a returned and resubmitted task keeps each attempt and step', async ({ shop, ana, task }) => {
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } });
  await shop.manager.post(`/tasks/${task.id}/return`, { attempt: 1, comment: 'Photo missing' });
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 0 } });
  const { body: acceptedTask } = await shop.manager.post(`/tasks/${task.id}/accept`, { attempt: 2 });

  const { body: storedTask } = await ana.get(`/tasks/${task.id}`);
  expect(storedTask).toEqual(acceptedTask);
  expect(storedTask.attempts).toMatchObject([
    { values: { count: 5 }, returnComment: 'Photo missing' },
    { values: { count: 0 }, returnComment: null },
  ]);
  expect(storedTask.history.map(({ to }) => to).join(' ')).toBe(
    'open in_progress submitted returned in_progress submitted accepted',
  );
});

test('a blank mandatory field is refused by name', async ({ ana, task }) => {
  const { body } = await ana.post(`/tasks/${task.id}/submit`, { values: {} });
  expect(body).toMatchObject({ status: 422, errors: { 'values.count': 'This field is required' } });
});

test('a submission is checked against the pinned template version', async ({ shop, ana, task }) => {
  const fields = [{ id: 'note', label: 'Note', type: 'text', mandatory: true }];
  await shop.manager.put(`/templates/${task.templateId}`, { name: 'Stock count', fields });
  expect((await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } })).body.status).toBe('submitted');
});

test('of a racing accept and return, exactly one wins', async ({ shop, ana, task }) => {
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } });
  const responses = await Promise.all([
    shop.manager.post(`/tasks/${task.id}/accept`, { attempt: 1 }),
    shop.manager.post(`/tasks/${task.id}/return`, { attempt: 1, comment: 'Again' }),
  ]);
  expect(responses.map(({ body }) => body.code).sort()).toEqual(['wrong-state', undefined]);
});

test('another creator sees neither the task nor its events and responses', async ({ shop, ana, task }) => {
  await ana.post(`/tasks/${task.id}/submit`, { values: { count: 5 } });
  const ben = await shop.addMember('Ben', ['creator', 'assignee']);

  expect((await ben.post(`/tasks/${task.id}/cancel`)).status).toBe(404);
  for (const path of ['/tasks', '/events', '/responses']) {
    expect((await ana.get(path)).body.items).not.toEqual([]);
    expect((await ben.get(path)).body.items).toEqual([]);
  }
});

test.for([
  { field: 'title', value: ' ' },
  { field: 'title', value: 'x'.repeat(121) },
  { field: 'dueAt', value: '2020-01-01T00:00:00Z' },
  { field: 'assigneeId', value: '00000000-0000-4000-8000-000000000000' },
])('creation refuses an invalid $field', async ({ field, value }, { shop, ana }) => {
  const input = { title: 'Count', assigneeId: ana.id, dueAt: '2999-01-01T00:00:00Z', [field]: value };
  const { body } = await shop.manager.post('/tasks', input);
  expect(body).toMatchObject({ status: 422, errors: { [field]: expect.any(String) } });
});

test('the list pages by due time without gaps among equal times', async ({ shop, ana }) => {
  for (const day of [3, 1, 2, 2, 2]) await shop.createTask(ana, { dueAt: `2999-01-0${day}T00:00:00Z` });
  const { body: firstPage } = await ana.get('/tasks?limit=3');
  const { body: secondPage } = await ana.get(`/tasks?limit=3&cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ dueAt }) => dueAt[9]).join('')).toBe('12223');
  expect(secondPage.nextCursor).toBeNull();
});

test('search treats wildcards as text', async ({ shop, ana }) => {
  await shop.createTask(ana, { title: 'Mark 50% OFF' });
  await shop.createTask(ana, { title: 'Take 500 off' });
  const { body } = await ana.get(`/tasks?search=${encodeURIComponent('50% off')}`);
  expect(body.items).toMatchObject([{ title: 'Mark 50% OFF' }]);
});

test.for([
  { title: 'Clean the Café', search: 'cafe' },
  { title: 'Clean the cafe', search: 'CAFÉ' },
  { title: 'Clean the Cafe\u0301 bar', search: 'café bar' },
  { title: 'Φρέσκος καφές', search: 'καφεσ' },
])('search for $search finds $title', async ({ title, search }, { shop, ana }) => {
  await shop.createTask(ana, { title });
  await shop.createTask(ana, { title: 'Sweep' });
  expect((await ana.get(`/tasks?search=${encodeURIComponent(search)}`)).body.items).toMatchObject([{ title }]);
});

test('an action takes a JSON content type without a body', async ({ ana, task }) => {
  const { body } = await ana.post(`/tasks/${task.id}/start`, undefined, { 'content-type': 'application/json' });
  expect(body.status).toBe('in_progress');
});
