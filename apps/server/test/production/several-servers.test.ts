import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createTestDatabase } from '../database';
import { openFeed } from '../feed';
import { test as serverTest } from '../fixtures';
import { createHttpClient, requireSuccess } from '../http';
import { uploadPhoto } from '../photos';
import { startServerProcess } from '../server-process';
import { createUniqueEmail } from '../shop';

const test = serverTest.extend({
  otherServer: async ({ server }, use) => use(await startServerProcess(server.environment)),
});

test('a submission on one server reaches a socket on the other, with its photo', async ({ otherServer, shop, ana }) => {
  const template = await shop.createTemplate([{ id: 'shelf', label: 'Shelf', type: 'photo' }]);
  const task = await shop.createTask(ana, { templateId: template.id });
  const { path } = await requireSuccess(uploadPhoto(ana));
  const feed = await openFeed(otherServer.url, shop.manager);
  await ana.post(`/tasks/${task.id}/submit`, { values: { shelf: [path] } });

  expect((await feed.waitForChange(task.id)).record.status).toBe('submitted');
  expect((await createHttpClient(otherServer.url, shop.manager.token).get(path)).status).toBe(200);
});

test('each job runs once', async ({ server, shop }) => {
  await startServerProcess(server.environment);
  const emails = range(12).map(() => createUniqueEmail());
  await Promise.all(emails.map((email) => shop.manager.post('/invites', { email, roles: ['assignee'] })));
  const mailJobs = sql`select from graphile_worker.jobs where task_identifier = 'send-mail'`;
  await expect.poll(async () => (await mailJobs.execute(server.services.db)).rows).toEqual([]);

  const recipients = server.smtp.unreadMails.map(({ to }) => to).filter((to) => emails.includes(to));
  expect(recipients.sort()).toEqual(emails.sort());
});

test('the limit on sign-in codes holds across servers', async ({ server, otherServer }) => {
  const email = createUniqueEmail();
  const urls = range(4).flatMap(() => [server.url, otherServer.url]);
  const responses = await Promise.all(urls.map((url) => createHttpClient(url).post('/auth/code', { email })));
  expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
});

test('two servers that start together on an empty database both migrate and serve', async ({
  server,
  onTestFinished,
}) => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const servers = await Promise.all(
    range(2).map(() => startServerProcess({ ...server.environment, DATABASE_URL: database.url })),
  );
  for (const { url } of servers) {
    expect((await createHttpClient(url).post('/auth/code', { email: createUniqueEmail() })).status).toBe(204);
  }
});
