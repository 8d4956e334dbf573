import { describe, expect } from 'vitest';
import { dispatchAction, getShownStatus, listDeliveryStates, submitAnswers } from '../test/device';
import { fetchTask, test } from '../test/fixtures';
import { formatTaskDraftId } from './drafts';

describe.each([
  {
    event: 'cancelled',
    changeTask: (shop, task) => shop.manager.post(`/tasks/${task.id}/cancel`),
    expectedStatus: 'cancelled',
    expectedReason: 'This task is cancelled',
  },
  {
    event: 'reassigned',
    changeTask: (shop, task) => shop.manager.patch(`/tasks/${task.id}`, { assigneeId: shop.manager.id }),
    expectedStatus: undefined,
    expectedReason: 'This task was reassigned',
  },
])('a task was $event while its submission waited', ({ changeTask, expectedStatus, expectedReason }) => {
  async function sendStaleSubmission({ shop, ana, device, countTask }) {
    const otherTask = await shop.createTask(ana);
    const client = await device.openOfflineClient();
    submitAnswers(client, countTask, { count: 5 }, ['/photo']);
    dispatchAction(client, otherTask, { type: 'start' });
    await changeTask(shop, countTask);
    await device.reconnectAndSync(client);
    return { client, otherTask };
  }

  test('the status rolls back, with the reason', async ({ shop, ana, device, countTask }) => {
    const { client } = await sendStaleSubmission({ shop, ana, device, countTask });

    expect(getShownStatus(client, countTask)).toBe(expectedStatus);
    expect(client.getState().queue[0].delivery.reason).toContain(expectedReason);
  });

  test('the answers, their labels and the photos are kept', async ({ shop, ana, device, countTask }) => {
    await sendStaleSubmission({ shop, ana, device, countTask });
    const restartedClient = device.openClient();

    expect(restartedClient.getState().queue).toMatchObject([
      { command: { action: { values: { count: 5 } } }, fields: [{ label: 'Units on shelf' }] },
    ]);
    expect(restartedClient.drafts.getDraft(formatTaskDraftId(countTask)).values).toEqual({ count: 5 });
    expect(device.photos.deletePhoto).not.toHaveBeenCalled();
  });

  test('the rest of the queue is sent', async ({ shop, ana, device, countTask }) => {
    const { otherTask } = await sendStaleSubmission({ shop, ana, device, countTask });
    expect((await fetchTask(shop, otherTask)).status).toBe('in_progress');
  });
});

describe('Start was refused with Submit queued after it', () => {
  /** Removes Ana's role while her commands arrive, then restores it. */
  async function parkStartAndSubmit({ shop, ana, device, countTask }) {
    const client = await device.openOfflineClient();
    dispatchAction(client, countTask, { type: 'start' });
    submitAnswers(client, countTask, { count: 5 });
    await shop.manager.patch(`/members/${ana.id}`, { roles: ['approver'] });
    await device.reconnectAndSync(client);
    await shop.manager.patch(`/members/${ana.id}`, { roles: ['assignee'] });
    await client.syncNow();
    expect(client.getState().queue.map(({ delivery }) => delivery.code)).toEqual(['forbidden', 'blocked']);
    return { client, startEntryId: client.getState().queue[0].id };
  }

  test('retrying Start sends both', async ({ shop, ana, device, countTask }) => {
    const { client, startEntryId } = await parkStartAndSubmit({ shop, ana, device, countTask });
    client.retryEntry(startEntryId);

    await client.syncNow();
    expect((await fetchTask(shop, countTask)).attempts).toMatchObject([{ values: { count: 5 } }]);
  });

  test('discarding Start removes both and keeps the draft', async ({ shop, ana, device, countTask }) => {
    const { client, startEntryId } = await parkStartAndSubmit({ shop, ana, device, countTask });
    client.discardEntry(startEntryId);

    expect(listDeliveryStates(client)).toEqual([]);
    expect(client.drafts.getDraft(formatTaskDraftId(countTask)).values).toEqual({ count: 5 });
  });

  test('submitting again supersedes both', async ({ shop, ana, device, countTask }) => {
    const { client } = await parkStartAndSubmit({ shop, ana, device, countTask });
    submitAnswers(client, countTask, { count: 7 });

    await client.syncNow();
    expect(listDeliveryStates(client)).toEqual([]);
    expect((await fetchTask(shop, countTask)).attempts).toMatchObject([{ values: { count: 7 } }]);
  });

  test('starting again is sent, and keeps the parked answers', async ({ shop, ana, device, countTask }) => {
    const { client } = await parkStartAndSubmit({ shop, ana, device, countTask });
    dispatchAction(client, countTask, { type: 'start' });

    await client.syncNow();
    expect((await fetchTask(shop, countTask)).status).toBe('in_progress');
    expect(client.getState().queue).toMatchObject([{ command: { action: { type: 'submit' } } }]);
  });
});
