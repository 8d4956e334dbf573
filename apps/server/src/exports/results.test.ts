import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '@trm/domain/durations';
import { taskSummarySchema } from '@trm/domain/tasks/schemas';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { exportRecords, readRows } from '../../test/exports';
import { test as baseTest } from '../../test/fixtures';
import { requireSuccess } from '../../test/http';
import { uploadPhoto } from '../../test/photos';
import { createSchedule, runSchedulesAt, SCHEDULE_TEST_START } from '../../test/schedules';
import { createShop } from '../../test/shop';
import { createSite } from '../../test/sites';
import { insertRows } from '../db/bulk';
import { loadExportSelection, MAX_EXPORT_ROWS } from './queries';
import { buildResultExport } from './results';
import { EXPORT_PAGE_SIZE } from './table';

const FIELDS = [
  { id: 'freezer_1', label: 'Freezer', type: 'number', expectedMax: -18 },
  { id: 'expiry', label: 'Use by', type: 'date' },
  { id: 'seals', label: 'Seals', type: 'yes_no' },
  { id: 'faults', label: 'Faults', type: 'multi_choice', options: ['Ice', 'Noise'] },
  { id: 'photo', label: 'Display', type: 'photo' },
  { id: 'status', label: 'Status', type: 'text' },
];

const test = baseTest.extend({
  templateId: async ({ shop }, use) => use((await shop.createTemplate(FIELDS)).id),
});

const exportResults = (member, query) => exportRecords(member, '/responses/export', query);

test('a workbook has a typed cell for each answer, and times in the organisation’s zone', async ({ server }) => {
  server.clock.setNow('2031-07-01T12:00:00Z');
  const { manager, createTemplate, createTask } = await createShop(server, { timezone: 'America/Los_Angeles' });
  const { id: templateId } = await createTemplate(FIELDS);
  const { id } = await createTask(manager, { templateId, dueAt: '2031-07-03T01:00:00Z' });
  const { path } = await requireSuccess(uploadPhoto(manager));
  await manager.post(`/tasks/${id}/submit`, {
    values: {
      freezer_1: -9.5,
      expiry: '2031-07-04',
      seals: false,
      faults: ['Ice', 'Noise'],
      photo: [path],
      status: '=1+1',
    },
    notes: { freezer_1: 'Door was ajar' },
  });

  expect(await exportResults(manager, { templateId })).toEqual([
    {
      Task: 'Count oat milk',
      Assignee: 'Maria',
      Status: 'Submitted',
      'Due (America/Los_Angeles)': new Date('2031-07-02T18:00Z'),
      'Submitted (America/Los_Angeles)': expect.any(Date),
      Flagged: 'Yes',
      Freezer: -9.5,
      'Use by': new Date('2031-07-04Z'),
      Seals: 'No',
      Faults: 'Ice, Noise',
      Display: '1 photo',
      'Status (2)': '=1+1',
      'Flagged answers': 'Freezer: Door was ajar',
      Link: `http://localhost/tasks/${id}`,
    },
  ]);
});

test('the table’s filters apply', async ({ shop, ana, templateId }) => {
  await shop.createTask(ana, { templateId });
  const { id } = await shop.createTask(ana, { templateId });
  await ana.post(`/tasks/${id}/submit`, { values: { freezer_1: 0 } });

  expect(await exportResults(shop.manager, { templateId, flagged: true, format: 'csv' })).toMatchObject([
    { Freezer: '0' },
  ]);
});

test('a site’s lead exports only that site’s tasks', async ({ shop, ana, templateId }) => {
  const lead = await shop.addMember('Lena');
  await createSite(shop, 'Leeds', lead, [ana]);
  await shop.createTask(ana, { templateId });
  await shop.createTask(shop.manager, { templateId });

  expect(await exportResults(lead, { templateId })).toMatchObject([{ Site: 'Leeds', Assignee: 'Ana' }]);
});

test('a template without tasks exports only the header row', async ({ shop, templateId }) => {
  const { body } = await shop.manager.get(`/responses/export?templateId=${templateId}&format=xlsx`);
  expect(await readRows(body)).toEqual([expect.arrayContaining(['Task', 'Status'])]);
});

test.for(['templateId', 'batchId', 'groupId'])('an unknown %s is a 404', async (parameter, { shop }) => {
  expect((await shop.manager.get(`/responses/export?${parameter}=${randomUUID()}`)).status).toBe(404);
});

test('the file name holds only letters, digits and hyphens', async ({ shop }) => {
  const { id } = await shop.createTemplate(FIELDS, '../Café "№ 2";\r\n冷蔵');
  const { headers } = await shop.manager.get(`/responses/export?templateId=${id}&format=csv`);
  expect(headers.get('content-disposition')).toBe('attachment; filename="results-cafe-2.csv"');
});

test('each task appears once, in due order, although a due time changes between pages', async ({
  server,
  shop,
  ana,
  templateId,
}) => {
  const task = taskSummarySchema.parse(await shop.createTask(ana, { templateId, title: '0' }));
  const copies = range(1, EXPORT_PAGE_SIZE + 10).map((index) => ({
    ...task,
    id: randomUUID(),
    title: String(index),
    dueAt: addMilliseconds(task.dueAt, index * MINUTE_MS),
  }));
  const { db } = server.services;
  await insertRows(db, 'tasks', copies.toReversed());
  const context = { db, actor: { ...ana, roles: ['assignee'] }, now: server.clock.getNow(), appUrl: server.url };

  const titles = [];
  for await (const rows of (await buildResultExport(context, { templateId })).pages) {
    titles.push(...rows.map(([title]) => title));
    await requireSuccess(shop.manager.patch(`/tasks/${task.id}`, { dueAt: copies.at(-1).dueAt }));
  }
  expect(titles).toEqual([task, ...copies].map(({ title }) => title));
});

test('a schedule’s export holds only its own tasks', async ({ server, shop, ana }) => {
  await shop.createTask(ana);
  server.clock.setNow(SCHEDULE_TEST_START);
  const { id: scheduleId } = await createSchedule(shop.manager, { assigneeId: ana.id });
  await runSchedulesAt(server, '2026-03-02T09:00:00Z');

  expect(await exportResults(shop.manager, { scheduleId })).toMatchObject([{ Task: 'Check the fridges' }]);
});

test('more than MAX_EXPORT_ROWS rows are refused rather than truncated', async ({ server }) => {
  const records = sql`(
    select id, null as template_id, null as template_version from generate_series(0, ${MAX_EXPORT_ROWS}::integer) as id
  )`;
  await expect(loadExportSelection(server.services, records)).rejects.toMatchObject({ code: 'too-many-rows' });
});
