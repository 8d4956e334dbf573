import { describe, expect, test } from 'vitest';
import { createLimitedStorage } from '../test/limited-storage';
import { createMemoryStorage } from '../test/memory-storage';
import { buildTaskChanges, MANAGER, REFERENCE_CHANGES, toChange } from '../test/records';
import { RecordCache } from './cache';
import { listShardKeys } from './shards';

const RETAINED_SINCE = '2000-01-01T00:00:00.000Z';

const getPosition = (version) => ({ cursor: `cursor-${version}`, version });
const openCache = ({ openStore }) => new RecordCache(openStore('cache'), MANAGER.id);
const renameTask = ({ record }, title) => toChange('task', { ...record, title });

function fillCache(storage, taskChanges) {
  const cache = openCache(storage);
  cache.replaceAll([...taskChanges, ...REFERENCE_CHANGES], getPosition(1));
  storage.writtenKeys = [];
  return cache;
}

test('5,000 accepted tasks with their history fit in 5 million characters', () => {
  const storage = createLimitedStorage(5_000_000);
  const taskChanges = buildTaskChanges(5000, 'accepted');
  fillCache(storage, taskChanges);

  const { tables, position } = openCache(storage);
  expect(position).toEqual(getPosition(1));
  expect(tables.task.size).toBe(5000);
  expect(tables.task.get(taskChanges[0].id)).toEqual(taskChanges[0].record);
});

test('a change to one task writes one shard and the manifest', () => {
  const storage = createLimitedStorage();
  const taskChanges = buildTaskChanges(200, 'open');
  fillCache(storage, taskChanges);

  openCache(storage).applyChanges([renameTask(taskChanges[0], 'New')], getPosition(2), RETAINED_SINCE);
  expect(storage.writtenKeys).toHaveLength(2);
});

test('a corrupt shard leaves the other records readable and forces a snapshot', () => {
  const storage = createLimitedStorage();
  fillCache(storage, buildTaskChanges(1, 'open'));
  const store = storage.openStore('cache');
  store.set(listShardKeys(store).at(-1), '{"strings":[');

  const { tables, position } = openCache(storage);
  expect(tables.member.size).toBe(2);
  expect(position).toBeUndefined();
});

test('a crash at any write of a snapshot leaves every task readable, and no cursor that skips a change', () => {
  const taskChanges = buildTaskChanges(10, 'open');
  const reopenedCaches = [];
  let isRecording = false;
  const storage = { openStore: createMemoryStorage(() => isRecording && reopenedCaches.push(openCache(storage))) };
  const cache = fillCache(storage, taskChanges);
  const oldTables = cache.tables;

  isRecording = true;
  cache.replaceAll([...taskChanges.map((change) => renameTask(change, 'New')), ...REFERENCE_CHANGES], getPosition(2));

  expect(reopenedCaches.length).toBeGreaterThan(2);
  for (const { tables, position } of reopenedCaches) {
    expect([tables.member.size, tables.templateVersion.size, tables.task.size]).toEqual([2, 1, 10]);
    if (position) expect({ position, tables }).toEqual({ position: getPosition(1), tables: oldTables });
  }
});

test('a tab that lags does not overwrite what another has stored', () => {
  const storage = createLimitedStorage();
  const [taskChange] = buildTaskChanges(1, 'open');
  const leadingTab = fillCache(storage, [taskChange]);
  const laggingTab = openCache(storage);

  leadingTab.applyChanges([renameTask(taskChange, 'Third')], getPosition(3), RETAINED_SINCE);
  laggingTab.applyChanges([renameTask(taskChange, 'Second')], getPosition(2), RETAINED_SINCE);
  expect(openCache(storage).tables.task.get(taskChange.id).title).toBe('Third');
});

describe('when not every record fits', () => {
  const ownChanges = buildTaskChanges(20, 'open', MANAGER);
  const taskChanges = [...buildTaskChanges(100, 'accepted'), ...buildTaskChanges(300, 'open'), ...ownChanges];

  function createFullStorage() {
    const storage = createLimitedStorage(60_000);
    return { storage, cache: fillCache(storage, taskChanges) };
  }

  test('the member’s own open tasks and their forms are stored', () => {
    const { tables } = openCache(createFullStorage().storage);

    expect(tables.task.size).toBeLessThan(320);
    expect(ownChanges.filter(({ id }) => !tables.task.has(id))).toEqual([]);
    expect(tables.templateVersion.size).toBe(1);
  });

  test('the omitted tasks are counted', () => {
    const { tables, omittedCounts } = openCache(createFullStorage().storage);
    expect(omittedCounts).toMatchObject({ assignedTasks: 0, createdTasks: 320 - tables.task.size });
  });

  test('the next start takes a snapshot', () => {
    expect(openCache(createFullStorage().storage).position).toBeUndefined();
  });

  test('a change does not rewrite the store', () => {
    const { storage, cache } = createFullStorage();
    const storedKeys = listShardKeys(storage.openStore('cache'));

    cache.applyChanges([renameTask(ownChanges[0], 'New')], getPosition(2), RETAINED_SINCE);
    expect(storedKeys.filter((key) => storage.writtenKeys.includes(key))).toHaveLength(1);
  });
});
