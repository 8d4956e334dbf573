import { DAY_MS } from '@trm/domain/durations';
import { toProblem } from '@trm/server/http/problems';
import { createAccount } from '@trm/server/test/shop';
import { describe, expect } from 'vitest';
import { dispatchAction, dropRequest, getShownStatus, listDeliveryStates, submitAnswers } from '../test/device';
import { fetchTask, test } from '../test/fixtures';
import { MAX_SERVER_ERROR_COUNT } from './sender';

const respondWithServerError = async () => Response.json(toProblem(new Error()), { status: 500 });

test('a submission queued offline survives a restart, is sent and is cleaned up', async ({
  shop,
  device,
  countTask,
}) => {
  submitAnswers(await device.openOfflineClient(), countTask, { count: 5 }, ['/photo']);
  const client = device.openClient();
  expect(getShownStatus(client, countTask)).toBe('submitted');

  await device.reconnectAndSync(client);
  expect((await fetchTask(shop, countTask)).attempts).toMatchObject([{ values: { count: 5 } }]);
  await expect.poll(() => device.workStore.getAllKeys()).toEqual([]);
  expect(device.photos.deletePhoto).toHaveBeenCalledWith('/photo');
});

test('work finished on time offline counts as on time', async ({ server, shop, device, countTask }) => {
  const client = await device.openOfflineClient();
  submitAnswers(client, countTask, { count: 5 });
  server.clock.advanceBy(5 * DAY_MS);
  await device.reconnectAndSync(client);

  const { submittedAt, dueAt, history } = await fetchTask(shop, countTask);
  expect(Date.parse(submittedAt)).toBeLessThan(Date.parse(dueAt));
  expect(Date.parse(history.at(-1).receivedAt)).toBeGreaterThan(Date.parse(dueAt));
});

test('a lost response gives one attempt, one event and one notification', async ({ shop, device, countTask }) => {
  const client = await device.openOfflineClient();
  device.fetch = (url, options) => fetch(url, options).then(dropRequest);
  submitAnswers(client, countTask, { count: 5 });
  await client.syncNow();
  expect((await fetchTask(shop, countTask)).status).toBe('submitted');
  expect(listDeliveryStates(client)).toEqual(['waiting']);

  await device.reconnectAndSync(client);
  const { attempts, history } = await fetchTask(shop, countTask);
  const { items: changes } = (await shop.manager.get('/changes')).body;
  expect(listDeliveryStates(client)).toEqual([]);
  expect(attempts).toHaveLength(1);
  expect(history.filter(({ to }) => to === 'submitted')).toHaveLength(1);
  expect(changes.filter(({ kind }) => kind === 'notification')).toHaveLength(1);
});

test.for([
  ['a 500', respondWithServerError],
  ['a 429', async () => Response.json({ ...toProblem(new Error()), status: 429 }, { status: 429 })],
  ['a Wi-Fi login page', async () => new Response('<!doctype html><title>Log in</title>')],
  ['a proxy’s JSON', async () => Response.json({ success: true })],
  ['a proxy’s 403 page', async () => new Response('Forbidden', { status: 403 })],
])('%s drops nothing', async ([, respond], { shop, device, countTask }) => {
  const client = await device.openOfflineClient();
  device.fetch = respond;
  submitAnswers(client, countTask, { count: 5 });
  await client.syncNow();
  expect(listDeliveryStates(client)).toEqual(['waiting']);

  await device.reconnectAndSync(client);
  expect((await fetchTask(shop, countTask)).status).toBe('submitted');
});

test('a command that keeps getting a 500 is parked, and the next one is sent', async ({
  shop,
  ana,
  device,
  countTask,
}) => {
  const otherTask = await shop.createTask(ana);
  const client = await device.openOfflineClient();
  submitAnswers(client, countTask, { count: 5 });
  dispatchAction(client, otherTask, { type: 'start' });

  device.fetch = (url, options) => (url.endsWith('/submit') ? respondWithServerError() : fetch(url, options));
  for (let index = 0; index < MAX_SERVER_ERROR_COUNT; index++) await client.syncNow();
  expect(listDeliveryStates(client)).toEqual(['parked']);
  expect((await fetchTask(shop, otherTask)).status).toBe('in_progress');
});

test('an unreadable photo parks its submission', async ({ device, countTask }) => {
  const client = await device.openOfflineClient();
  device.photos.uploadPhoto.mockRejectedValue(new Error('NotReadableError'));
  submitAnswers(client, countTask, { count: 5 }, ['/photo']);

  await device.reconnectAndSync(client);
  expect(client.getState().queue).toMatchObject([{ delivery: { state: 'parked', code: 'photo-unreadable' } }]);
});

describe('when the token expires with work queued', () => {
  async function queueWorkAndExpireToken({ server, device, countTask }) {
    const client = await device.openOfflineClient();
    submitAnswers(client, countTask, { count: 5 });
    server.clock.advanceBy(31 * DAY_MS);
    await device.reconnectAndSync(client);
    expect(client.getState().connection).toBe('unauthenticated');
    client.stop();
  }

  test('it is sent after the member signs in again', async ({ server, ana, device, countTask }) => {
    await queueWorkAndExpireToken({ server, device, countTask });
    const { token } = await createAccount(server, ana.email);
    const client = device.openClient({ ...ana, token });

    await client.syncNow();
    expect(client.getState().cachedTables.task.get(countTask.id).status).toBe('submitted');
  });

  test('somebody else neither sees nor sends it', async ({ server, shop, device, countTask }) => {
    await queueWorkAndExpireToken({ server, device, countTask });
    const { token } = await createAccount(server, shop.manager.email);
    const client = device.openClient({ ...shop.manager, token });
    expect([client.getState().queue, client.drafts.listDraftIds()]).toEqual([[], []]);

    await client.syncNow();
    expect(getShownStatus(client, countTask)).toBe('open');
  });
});

test('one tab sends the commands of a tab that was closed', async ({ shop, ana, device, countTask }) => {
  const otherTask = await shop.createTask(ana);
  const openTab = await device.openOfflineClient();
  const closedTab = device.openClient();
  dispatchAction(openTab, otherTask, { type: 'start' });
  submitAnswers(closedTab, countTask, { count: 5 });
  closedTab.stop();

  await device.reconnectAndSync(openTab);
  expect((await fetchTask(shop, otherTask)).status).toBe('in_progress');
  expect((await fetchTask(shop, countTask)).status).toBe('submitted');
});
