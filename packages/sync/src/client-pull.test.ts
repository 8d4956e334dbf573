import { DAY_MS } from '@trm/domain/durations';
import { createAccount } from '@trm/server/test/shop';
import { describe, expect } from 'vitest';
import { dispatchAction, dropRequest, getShownStatus, listDeliveryStates, submitAnswers } from '../test/device';
import { fetchTask, test } from '../test/fixtures';
import { RecordCache } from './cache';
import { formatCacheStoreId } from './storage';

test('the feed alone brings a new task', async ({ shop, ana, device }) => {
  const client = await device.openOfflineClient();
  client.start();
  const task = await shop.createTask(ana);
  await expect.poll(() => getShownStatus(client, task)).toBe('open');
});

test('finished tasks and notifications leave the cache after 30 days', async ({
  server,
  shop,
  ana,
  device,
  countTask,
}) => {
  await shop.manager.post(`/tasks/${(await shop.createTask(ana)).id}/cancel`);
  const oldTables = (await device.openOfflineClient()).getState().tables;
  expect([oldTables.task.size, oldTables.notification.size]).toEqual([2, 2]);

  server.clock.advanceBy(31 * DAY_MS);
  const { token } = await createAccount(server, ana.email);
  await device.reconnectAndSync(device.openClient({ ...ana, token }));

  const { tables } = device.openClient().getState();
  expect([...tables.task.keys()]).toEqual([countTask.id]);
  expect([...oldTables.notification.keys()].filter((id) => tables.notification.has(id))).toEqual([]);
});

test('a failed pull keeps the identity of the shown tables', async ({ device, countTask }) => {
  const client = await device.openOfflineClient();
  submitAnswers(client, countTask, { count: 5 });
  const { tables } = client.getState();

  await client.syncNow();

  expect(client.getState().tables).toBe(tables);
});

test('deactivation clears the cache and keeps unsent work', async ({ shop, ana, device, countTask }) => {
  const client = await device.openOfflineClient();
  submitAnswers(client, countTask, { count: 5 });
  await shop.manager.patch(`/members/${ana.id}`, { active: false });

  await device.reconnectAndSync(client);
  expect(device.openStore(formatCacheStoreId(ana.id, ana.orgId)).getAllKeys()).toEqual([]);
  expect(listDeliveryStates(client)).toEqual(['waiting']);
});

test('a cursor that the server cannot read leads to a snapshot', async ({ ana, device, countTask }) => {
  const cache = new RecordCache(device.openStore(formatCacheStoreId(ana.id, ana.orgId)));
  cache.replaceAll([], { cursor: 'from-another-release', version: 1 });

  const client = device.openClient();
  await client.syncNow();
  expect(getShownStatus(client, countTask)).toBe('open');
});

describe('the database is restored to before a command that was marked as sent', () => {
  async function sendStartAndUndoIt({ server, shop, device, countTask }) {
    const { db } = server.services;
    const client = await device.openOfflineClient();
    const head = await db
      .selectFrom('organisationVersions')
      .selectAll()
      .where('orgId', '=', shop.id)
      .executeTakeFirst();
    device.fetch = (url, options) => (url.includes('/changes') ? dropRequest() : fetch(url, options));
    dispatchAction(client, countTask, { type: 'start' });
    await client.syncNow();
    expect(listDeliveryStates(client)).toEqual(['sent']);

    await db.updateTable('tasks').set({ status: 'open' }).where('orgId', '=', shop.id).execute();
    await db.updateTable('organisationVersions').set(head).where('orgId', '=', shop.id).execute();
    await db.deleteFrom('statusEvents').where('orgId', '=', shop.id).where('to', '=', 'in_progress').execute();
    await db.deleteFrom('changes').where('orgId', '=', shop.id).where('version', '>', head.version).execute();
    await db.deleteFrom('receipts').where('orgId', '=', shop.id).execute();
    return client;
  }

  test.for([0, 2])(
    'it is sent again after %i other writes',
    async (writeCount, { server, shop, ana, device, countTask }) => {
      const client = await sendStartAndUndoIt({ server, shop, device, countTask });
      for (let index = 0; index < writeCount; index++) await shop.createTask(ana);

      await device.reconnectAndSync(client);
      await expect.poll(() => listDeliveryStates(client)).toEqual([]);
      expect((await fetchTask(shop, countTask)).status).toBe('in_progress');
    },
  );
});
