import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { openFeed } from '../feed';
import { test } from '../fixtures';
import { createHttpClient, requireSuccess } from '../http';
import { uploadPhoto } from '../photos';
import { startServerProcess } from '../server-process';
import { createUniqueEmail } from '../shop';

const WAIT_OPTIONS = { timeout: 40_000, interval: 20 };
const WRITER_COUNT = 8;
const WRITES_PER_WRITER = 20;
const APPLICATION_NAME = 'faulty-server';

function postTask(serverUrl: string, { manager }, title: string) {
  const input = { title, assigneeId: manager.id, dueAt: '2999-01-01T00:00:00Z' };
  return createHttpClient(serverUrl, manager.token).post(`/orgs/${manager.orgId}/tasks`, input, {
    'Idempotency-Key': title,
  });
}

/** Creates tasks concurrently, each retried under its key until acknowledged, and calls `injectFault` midway. */
async function writeThroughFault(getServerUrl: () => string, shop, injectFault: () => Promise<unknown>) {
  const acknowledgedIds: string[] = [];
  await Promise.all(
    range(WRITER_COUNT).map(async () => {
      for (const title of range(WRITES_PER_WRITER).map(() => randomUUID())) {
        const task = await vi.waitFor(() => requireSuccess(postTask(getServerUrl(), shop, title)), WAIT_OPTIONS);
        if (acknowledgedIds.push(task.id) === (WRITER_COUNT * WRITES_PER_WRITER) / 2) await injectFault();
      }
    }),
  );
  return acknowledgedIds.sort();
}

async function listStoredIds({ manager }) {
  const { items } = await requireSuccess(manager.get('/tasks?limit=200'));
  return items.map(({ id }) => id).sort();
}

function terminateConnections({ services }) {
  return sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME}
  `.execute(services.db);
}

test('SIGKILL under load loses and doubles no write', async ({ server, shop }) => {
  let serverProcess = await startServerProcess(server.environment);
  const acknowledgedIds = await writeThroughFault(
    () => serverProcess.url,
    shop,
    async () => {
      serverProcess.sendSignal('SIGKILL');
      serverProcess = await startServerProcess(server.environment);
    },
  );
  expect(await listStoredIds(shop)).toEqual(acknowledgedIds);
});

test('cut database connections under load lose and double no write', async ({ server, shop }) => {
  const serverProcess = await startServerProcess({ ...server.environment, PGAPPNAME: APPLICATION_NAME });
  const acknowledgedIds = await writeThroughFault(
    () => serverProcess.url,
    shop,
    () => terminateConnections(server),
  );
  expect(await listStoredIds(shop)).toEqual(acknowledgedIds);
});

test('a socket receives what another server wrote while the connections were cut', async ({ server, shop, ana }) => {
  const serverProcess = await startServerProcess({ ...server.environment, PGAPPNAME: APPLICATION_NAME });
  const feed = await openFeed(serverProcess.url, ana);
  await terminateConnections(server);
  const task = await shop.createTask(ana);
  expect((await feed.waitForChange(task.id)).record).toEqual(task);
});

test('SIGTERM lets a request in progress finish', async ({ server, shop }) => {
  const { db } = server.services;
  const serverProcess = await startServerProcess(server.environment);
  const feed = await openFeed(serverProcess.url, shop.manager);

  // Holding the version counter's lock keeps the request in progress until the server is closing.
  const { response } = await db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('organisationVersions').selectAll().where('orgId', '=', shop.id).forUpdate().execute();
    const response = postTask(serverProcess.url, shop, 'Count');
    const lockWaits = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitUntil(async () => (await lockWaits.execute(db)).rows.length, WAIT_OPTIONS);
    serverProcess.sendSignal('SIGTERM');
    await feed.closeCode;
    return { response };
  });

  expect((await response).status).toBe(201);
  expect(await serverProcess.exitCode).toBe(0);
});

test('with SMTP down, sign-in says so', async ({ server, onTestFinished }) => {
  server.smtp.setAvailable(false);
  onTestFinished(() => void server.smtp.setAvailable(true));
  const { body } = await createHttpClient(server.url).post('/auth/code', { email: createUniqueEmail() });
  expect(body).toMatchObject({ status: 503, code: 'mail-unavailable' });
});

test('with SMTP down, an invite succeeds and its mail waits', async ({ server, shop }) => {
  server.smtp.setAvailable(false);
  const invite = await requireSuccess(
    shop.manager.post('/invites', { email: createUniqueEmail(), roles: ['assignee'] }),
  );
  const failedJobs = sql`select from graphile_worker.jobs where task_identifier = 'send-mail' and last_error is not null`;
  await vi.waitUntil(async () => (await failedJobs.execute(server.services.db)).rows.length, WAIT_OPTIONS);

  server.smtp.setAvailable(true);
  expect((await server.smtp.takeMail(invite.email)).text).toContain(invite.code);
});

test('a file store that cannot be written gives a clear error and records no photo', async ({ server, shop, ana }) => {
  // A file in place of the organisation's directory fails the write as a full disk does.
  const directoryPath = join(server.environment.FILES_DIR, shop.id);
  await writeFile(directoryPath, '');
  const id = randomUUID();
  expect((await uploadPhoto(ana, undefined, { id })).body).toMatchObject({
    status: 507,
    code: 'file-store-unavailable',
  });
  expect((await ana.root.get(`/files/${shop.id}/${id}`)).status).toBe(404);

  await rm(directoryPath);
  const { path } = await requireSuccess(uploadPhoto(ana, undefined, { id }));
  expect((await ana.root.get(path)).status).toBe(200);
});

test('a write that fails after its bytes are on disk leaves no partial file', async ({ server }) => {
  const directory = join(server.environment.FILES_DIR, 'partial');
  await mkdir(join(directory, 'photo.jpg'), { recursive: true });
  await expect(server.services.fileStore.writeFile('partial/photo.jpg', Buffer.from('bytes'))).rejects.toThrow();
  expect(await readdir(directory)).toEqual(['photo.jpg']);
});
