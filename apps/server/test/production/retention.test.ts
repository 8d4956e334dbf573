import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@trm/domain/durations';
import { expect } from 'vitest';
import { createDevice, dropRequest, listDeliveryStates, submitAnswers } from '../../../../packages/sync/test/device';
import { cleanupJob } from '../../src/jobs/cleanup';
import { test } from '../fixtures';
import { requireSuccess } from '../http';
import { uploadPhoto } from '../photos';
import { createAccount } from '../shop';

async function runCleanupAfter(server, dayCount: number) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await cleanupJob.run(server.services);
}

test.for([
  { table: 'signInCodes', retentionDays: 0 },
  { table: 'sessions', retentionDays: 29 },
  { table: 'changes', retentionDays: 29 },
  { table: 'receipts', retentionDays: 89 },
])(
  'rows of $table last $retentionDays days and are gone two days later',
  async ({ table, retentionDays }, { server, shop }) => {
    const countRows = async () => (await server.services.db.selectFrom(table).selectAll().execute()).length;
    await shop.manager.root.post('/auth/code', { email: shop.manager.email });
    await shop.manager.patch('', { name: 'South Shop' }, { 'Idempotency-Key': 'key' });

    await runCleanupAfter(server, retentionDays);
    expect(await countRows()).toBeGreaterThan(0);
    await runCleanupAfter(server, 2);
    expect(await countRows()).toBe(0);
  },
);

test('only photos that were never attached are deleted', async ({ server, shop, ana }) => {
  const template = await shop.createTemplate([{ id: 'shelf', label: 'Shelf', type: 'photo' }]);
  const task = await shop.createTask(ana, { templateId: template.id });
  const [attached, unattached] = [await requireSuccess(uploadPhoto(ana)), await requireSuccess(uploadPhoto(ana))];
  await ana.post(`/tasks/${task.id}/submit`, { values: { shelf: [attached.path] } });
  await runCleanupAfter(server, 8);

  expect((await ana.root.get(attached.path)).status).toBe(200);
  expect((await ana.root.get(unattached.path)).status).toBe(404);
  expect(await readdir(join(server.environment.FILES_DIR, shop.id))).toHaveLength(1);
});

test('a device that returns after the clean-up loses and doubles nothing', async ({ server, shop, ana }) => {
  const { id: templateId } = await shop.createTemplate();
  const tasks = [await shop.createTask(ana, { templateId }), await shop.createTask(ana, { templateId })];
  const device = createDevice(server, ana);
  const client = await device.openOfflineClient();
  // The first submission commits but its response is lost, so the second is never sent.
  device.fetch = (url, options) => fetch(url, options).then(dropRequest);
  for (const task of tasks) submitAnswers(client, task, { count: 5 });
  await client.syncNow();
  client.stop();
  const missedTask = await shop.createTask(ana);

  await runCleanupAfter(server, 100);
  const returningClient = device.openClient({ ...ana, token: (await createAccount(server, ana.email)).token });
  await device.reconnectAndSync(returningClient);

  const cachedTasks = returningClient.getState().cachedTables.task;
  for (const { id } of tasks) expect(cachedTasks.get(id).attempts).toMatchObject([{ values: { count: 5 } }]);
  expect(cachedTasks.has(missedTask.id)).toBe(true);
  expect(listDeliveryStates(returningClient)).toEqual(['parked']);
});
