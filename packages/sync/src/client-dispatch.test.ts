import { replayCommand } from '@trm/domain/sync/commands';
import { expect, test, vi } from 'vitest';
import { dispatchAction, dropRequest, getShownStatus } from '../test/device';
import { createLimitedStorage } from '../test/limited-storage';
import { buildTaskChanges, MANAGER, REFERENCE_CHANGES } from '../test/records';
import { RecordCache } from './cache';
import { SyncClient } from './client';
import { formatCacheStoreId, formatWorkStoreId, StorageFullError } from './storage';

vi.mock('@trm/domain/sync/commands', { spy: true });

const createDraft = (length) => ({ values: { note: 'x'.repeat(length) }, notes: {} });

/** Opens a client on a stored cache of `taskCount` tasks. It never gets the lock, so nothing is sent. */
function openClient(taskCount, status) {
  const storage = createLimitedStorage();
  const taskChanges = buildTaskChanges(taskCount, status);
  const cache = new RecordCache(storage.openStore(formatCacheStoreId(MANAGER.id, MANAGER.orgId)));
  cache.replaceAll([...REFERENCE_CHANGES, ...taskChanges], { cursor: 'cursor', version: 1 });
  const client = new SyncClient({
    orgId: MANAGER.orgId,
    memberId: MANAGER.id,
    openStore: storage.openStore,
    runExclusive: () => new Promise(() => {}),
    fetch: dropRequest,
  });
  return { client, storage, tasks: taskChanges.map(({ record }) => record) };
}

test('a batch of commands replays each once and notifies subscribers once', async () => {
  const { client, tasks } = openClient(300, 'submitted');
  const listener = vi.fn(() => client.getState());
  client.subscribe(listener);
  vi.mocked(replayCommand).mockClear();

  for (const task of tasks) dispatchAction(client, task, { type: 'accept', attempt: 1 });
  await vi.waitUntil(() => listener.mock.calls.length > 0);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(replayCommand).toHaveBeenCalledTimes(300);
  expect(getShownStatus(client, tasks[299])).toBe('accepted');
});

test('a command does not change a state that was read before it', () => {
  const { client, tasks } = openClient(2, 'open');
  dispatchAction(client, tasks[0], { type: 'cancel' });
  const { tables } = client.getState();

  dispatchAction(client, tasks[1], { type: 'cancel' });
  expect(tables.task.get(tasks[1].id).status).toBe('open');
});

test('a command that the domain refuses is not queued', () => {
  const { client, tasks } = openClient(1, 'accepted');

  expect(() => dispatchAction(client, tasks[0], { type: 'cancel' })).toThrow('This task is accepted');
  expect(client.getState().queue).toEqual([]);
});

test('full storage evicts only as much cache as a draft needs', () => {
  const { client, storage } = openClient(200, 'open');
  storage.capacity = storage.getUsedSize();

  client.drafts.saveDraft('draft', createDraft(5000));
  expect(client.drafts.getDraft('draft')).toEqual(createDraft(5000));
  expect(storage.getUsedSize()).toBeGreaterThan(storage.capacity * 0.8);
});

test('a draft that cannot fit is reported, and evicts neither drafts nor commands', () => {
  const { client, storage, tasks } = openClient(5, 'open');
  client.drafts.saveDraft('first', createDraft(10));
  dispatchAction(client, tasks[0], { type: 'cancel' });
  const workStore = storage.openStore(formatWorkStoreId(MANAGER.id, MANAGER.orgId));
  storage.capacity = storage.getUsedSize();

  expect(() => client.drafts.saveDraft('second', createDraft(storage.capacity))).toThrow(StorageFullError);
  expect(workStore.getAllKeys()).toEqual(['draft/first', expect.stringMatching(/^command\//)]);
});
