import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { getRequestType } from '../../test/requests';

const revision = { name: 'Check', fields: [{ id: 'note', label: 'Note', type: 'text' }] };

test('an earlier version stays as it was', async ({ shop }) => {
  const template = await shop.createTemplate();
  expect((await shop.manager.put(`/templates/${template.id}`, revision)).body.version).toBe(2);
  expect((await shop.manager.get(`/templates/${template.id}/versions/1`)).body.fields).toEqual(template.fields);
});

test('of two edits of the same version, the second is refused', async ({ shop }) => {
  const { id } = await shop.createTemplate();
  const responses = await Promise.all(
    [1, 2].map(() => shop.manager.put(`/templates/${id}`, { ...revision, baseVersion: 1 })),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a creator cannot change the form of a request type', async ({ shop }) => {
  const creator = await shop.addMember('Priya', ['creator']);
  const { templateId } = await getRequestType(creator, 'Petty cash');
  expect((await creator.put(`/templates/${templateId}`, revision)).status).toBe(403);
  expect((await creator.patch(`/templates/${templateId}`, { archived: true })).status).toBe(403);
});

test('an archived template is refused for a new task', async ({ shop, ana }) => {
  const { id: templateId } = await shop.createTemplate();
  await shop.manager.patch(`/templates/${templateId}`, { archived: true });
  await expect(shop.createTask(ana, { templateId })).rejects.toThrow('This form is archived');
});
