import { expect } from 'vitest';
import { test as baseTest } from '../../test/fixtures';
import { COUNT_FIELD } from '../../test/shop';

const test = baseTest.extend({
  templateId: async ({ shop }, use) => use((await shop.createTemplate([{ ...COUNT_FIELD, expectedMax: 5 }])).id),
});

test('a row holds the answers of the latest attempt', async ({ shop, ana, templateId }) => {
  const { id } = await shop.createTask(ana, { templateId });
  await ana.post(`/tasks/${id}/submit`, { values: { count: 9 } });
  await shop.manager.post(`/tasks/${id}/return`, { attempt: 1, comment: 'Count again' });
  await ana.post(`/tasks/${id}/submit`, { values: { count: 0 } });

  const { body } = await shop.manager.get(`/results?templateId=${templateId}`);
  expect(body.items).toMatchObject([{ id, attempt: 2, response: { values: { count: 0 }, flaggedFieldIds: [] } }]);
});

test('the summary covers every template version in use', async ({ shop, ana, templateId }) => {
  const { id } = await shop.createTask(ana, { templateId });
  await ana.post(`/tasks/${id}/submit`, { values: { count: 9 } });
  await shop.manager.put(`/templates/${templateId}`, {
    name: 'Stock count',
    fields: [{ id: 'tidy', label: 'Tidy', type: 'yes_no' }],
  });
  await shop.createTask(ana, { templateId });

  expect((await shop.manager.get(`/results/summary?templateId=${templateId}`)).body).toMatchObject({
    columns: [{ label: 'Tidy' }, { label: 'Units on shelf (until version 1)' }],
    taskCount: 2,
    submittedCount: 1,
    flaggedCount: 1,
  });
});

test('an assignee’s rows and counts exclude a colleague’s task', async ({ shop, ana, templateId }) => {
  const { id } = await shop.createTask(ana, { templateId });
  await shop.createTask(shop.manager, { templateId });

  expect((await ana.get(`/results?templateId=${templateId}`)).body.items).toMatchObject([{ id }]);
  expect((await ana.get(`/results/summary?templateId=${templateId}`)).body.taskCount).toBe(1);
});

test.for(['/results', '/results/summary', '/responses/export'])('%s requires a scope', async (path, { shop }) => {
  expect(await shop.manager.get(path)).toMatchObject({
    status: 422,
    body: { errors: { templateId: expect.any(String) } },
  });
});
