import { addMilliseconds, DAY_MS } from '@trm/domain/durations';
import { describe, expect, test, vi } from 'vitest';
import { createMemoryStorage } from '../test/memory-storage';
import { buildTaskChanges, toChange } from '../test/records';
import { formatTaskDraftId } from './drafts';
import { LocalWork } from './local-work';
import { applyChanges, EMPTY_TABLES } from './tables';

const TASK_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const DRAFT_ID = `task/${TASK_ID}/1`;
const PHOTO_PATH = '/files/00000000-0000-4000-8000-000000000001/3f2504e0-4f89-41d3-9a0c-0305e82c3301';
const DRAFT = { values: { count: '12,5', shelf: [PHOTO_PATH] }, notes: {} };

// Devices hold exactly this text. If these tests fail, add a migration instead of editing the samples.
const STORED_DRAFT = `{"formatVersion":1,"savedAt":"2030-01-01T09:00:00.000Z","draft":{"values":{"count":"12,5","shelf":["${PHOTO_PATH}"]},"notes":{}}}`;
const STORED_COMMAND = `{"formatVersion":1,"id":"key-1","queuedAt":"2030-01-01T09:01:00.000Z","command":{"kind":"task","recordId":"${TASK_ID}","action":{"performedAt":"2030-01-01T09:01:00.000Z","values":{"count":12.5},"notes":{},"attempt":1,"type":"submit"}},"title":"Count oat milk","fields":[{"id":"count","label":"Units","type":"number","mandatory":true,"options":[],"min":0,"max":null,"expectedMin":null,"expectedMax":null,"expectedAnswer":null,"expectedOptions":[],"order":0}],"photoPaths":[],"draftId":"${DRAFT_ID}","sequence":1,"delivery":{"state":"waiting"}}`;

function openWork(jsonByKey = {}) {
  const store = createMemoryStorage()('work');
  for (const [key, json] of Object.entries(jsonByKey)) store.set(key, json);
  const photos = { deletePhoto: vi.fn(async () => {}) };
  return { store, photos, work: new LocalWork(store, photos) };
}

const getInstantInDays = (dayCount) => addMilliseconds(new Date().toISOString(), dayCount * DAY_MS);

test('a command in stored format 1 is read', () => {
  const { work } = openWork({ 'command/key-1': STORED_COMMAND });
  expect(work.queue.listEntries()).toEqual([JSON.parse(STORED_COMMAND)]);
});

test('a draft in stored format 1 is read', () => {
  const { work } = openWork({ [`draft/${DRAFT_ID}`]: STORED_DRAFT });
  expect(work.drafts.getDraft(DRAFT_ID)).toEqual(DRAFT);
});

describe.each([
  ['corrupt text', `{"values":["${PHOTO_PATH}"`],
  ['a newer format', `{"formatVersion":2,"photos":["${PHOTO_PATH}"]}`],
])('with %s', (_name, json) => {
  test('a command is counted and kept, and the others are read', () => {
    const { work, store } = openWork({ 'command/key-0': json, 'command/key-1': STORED_COMMAND });

    expect(work.queue.listEntries()).toHaveLength(1);
    expect(work.queue.countUnreadableEntries()).toBe(1);
    expect(store.getString('command/key-0')).toBe(json);
  });

  test('a draft is backed up before a new one replaces it', () => {
    const { work, store } = openWork({ [`draft/${DRAFT_ID}`]: json });
    expect(work.drafts.getDraft(DRAFT_ID)).toBeUndefined();

    work.drafts.saveDraft(DRAFT_ID, DRAFT);
    expect(store.getAllKeys().map(store.getString)).toContain(json);
  });

  test('a draft keeps its photos', async () => {
    const { work, photos } = openWork({ [`draft/${DRAFT_ID}`]: json });
    work.registerPhoto(PHOTO_PATH);

    await work.deleteUnusedPhotos(getInstantInDays(2));
    expect(photos.deletePhoto).not.toHaveBeenCalled();
  });
});

test('retiring a command keeps a draft that was saved after it', () => {
  const newerDraft = STORED_DRAFT.replace('09:00', '09:02');
  const { work } = openWork({ 'command/key-1': STORED_COMMAND, [`draft/${DRAFT_ID}`]: newerDraft });

  work.retireEntry(work.queue.listEntries()[0]);
  expect(work.drafts.getDraft(DRAFT_ID)).toEqual(DRAFT);
});

test.each([
  { status: 'open', ageInDays: 400, isKept: true },
  { status: 'accepted', ageInDays: 29, isKept: true },
  { status: 'accepted', ageInDays: 31, isKept: false },
])('the draft of an $status task after $ageInDays days is kept: $isKept', ({ status, ageInDays, isKept }) => {
  const { work } = openWork();
  const taskChanges = buildTaskChanges(1, status);
  work.drafts.saveDraft(formatTaskDraftId(taskChanges[0].record), DRAFT);

  work.deleteUnusedDrafts(applyChanges(EMPTY_TABLES, taskChanges), getInstantInDays(ageInDays));
  expect(work.drafts.listDraftIds()).toHaveLength(isKept ? 1 : 0);
});

test('an old request draft is kept only if its request type exists', () => {
  const { work } = openWork({
    'draft/request/type-id/answers': STORED_DRAFT,
    'draft/request/other-id/answers': STORED_DRAFT,
  });
  const tables = applyChanges(EMPTY_TABLES, [toChange('requestType', { id: 'type-id' })]);

  work.deleteUnusedDrafts(tables, '2040-01-01T00:00:00.000Z');
  expect(work.drafts.listDraftIds()).toEqual(['request/type-id/answers']);
});

test('a queued command keeps its draft at any age', () => {
  const { work } = openWork({ 'command/key-1': STORED_COMMAND, [`draft/${DRAFT_ID}`]: STORED_DRAFT });

  work.deleteUnusedDrafts(EMPTY_TABLES, '2040-01-01T00:00:00.000Z');
  expect(work.drafts.getDraft(DRAFT_ID)).toEqual(DRAFT);
});

test.each([
  { ageInDays: 0, deletionCount: 0 },
  { ageInDays: 2, deletionCount: 1 },
])('an uncited photo is deleted $deletionCount times after $ageInDays days', async ({ ageInDays, deletionCount }) => {
  const { work, photos } = openWork();
  work.registerPhoto(PHOTO_PATH);

  await work.deleteUnusedPhotos(getInstantInDays(ageInDays));
  await work.deleteUnusedPhotos(getInstantInDays(ageInDays));
  expect(photos.deletePhoto).toHaveBeenCalledTimes(deletionCount);
});
