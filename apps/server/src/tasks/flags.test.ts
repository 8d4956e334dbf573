import { expect } from 'vitest';
import { test as serverTest } from '../../test/fixtures';

const FIELDS = [
  { id: 'fridge', label: 'Fridge', type: 'number', mandatory: true, max: 40, expectedMin: 0, expectedMax: 5 },
  { id: 'seals', label: 'Seals intact', type: 'yes_no', expectedAnswer: true },
  { id: 'stock', label: 'Stock', type: 'single_choice', options: ['Good', 'Damaged'], expectedOptions: ['Good'] },
];
const EXPECTED_VALUES = { fridge: 5, seals: true, stock: 'Good' };

const test = serverTest.extend({
  taskPath: async ({ shop, ana }, use) => {
    const task = await shop.createTask(ana, { templateId: (await shop.createTemplate(FIELDS)).id, autoAccept: true });
    await use(`/tasks/${task.id}`);
  },
});

const listNotificationKinds = async (member) =>
  (await member.get('/notifications')).body.items.map(({ data }) => data.kind);

test('routine work with expected answers is accepted without notifying the creator', async ({
  shop,
  ana,
  taskPath,
}) => {
  const { body } = await ana.post(`${taskPath}/submit`, { values: EXPECTED_VALUES });
  expect(body).toMatchObject({ status: 'accepted', flagged: false });
  expect(await listNotificationKinds(shop.manager)).toEqual([]);
});

test.for([
  { fieldId: 'fridge', answer: 5.1 },
  { fieldId: 'fridge', answer: -1 },
  { fieldId: 'seals', answer: false },
  { fieldId: 'stock', answer: 'Damaged' },
])('$answer for $fieldId is stored with its note and awaits review', async ({ fieldId, answer }, { ana, taskPath }) => {
  const notes = { [fieldId]: 'Reported to the engineer' };
  await ana.post(`${taskPath}/submit`, { values: { ...EXPECTED_VALUES, [fieldId]: answer }, notes });
  expect((await ana.get(taskPath)).body).toMatchObject({
    status: 'submitted',
    flagged: true,
    attempts: [{ values: { [fieldId]: answer }, flaggedFieldIds: [fieldId], notes }],
  });
});

test('a flag notifies the creator', async ({ shop, ana, taskPath }) => {
  await ana.post(`${taskPath}/submit`, { values: { fridge: 9 } });
  expect(await listNotificationKinds(shop.manager)).toEqual(['task_flagged']);
});

test('a number above the maximum is still refused', async ({ ana, taskPath }) => {
  expect((await ana.post(`${taskPath}/submit`, { values: { fridge: 41 } })).status).toBe(422);
});

test('an expected resubmission clears the flag', async ({ shop, ana, taskPath }) => {
  await ana.post(`${taskPath}/submit`, { values: { fridge: 9 } });
  await shop.manager.post(`${taskPath}/return`, { attempt: 1, comment: 'Measure again in an hour' });
  const { body } = await ana.post(`${taskPath}/submit`, { values: { fridge: 4 } });
  expect(body).toMatchObject({ status: 'accepted', flagged: false });
});
