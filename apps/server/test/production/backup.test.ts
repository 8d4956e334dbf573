import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished } from 'vitest';
import { createDevice, submitAnswers } from '../../../../packages/sync/test/device';
import { createTestDatabase } from '../database';
import { test } from '../fixtures';
import { createHttpClient, requireSuccess } from '../http';
import { uploadPhoto } from '../photos';
import { startServerProcess } from '../server-process';

const runCommand = promisify(execFile);

/** Takes a backup with the commands in docs/server.md, and starts a second server on its restored copy. */
async function restoreBackup({ environment }) {
  const directory = await mkdtemp(join(tmpdir(), 'trm-backup-'));
  const database = await createTestDatabase();
  onTestFinished(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));
  const [dumpPath, filesPath] = [join(directory, 'database.dump'), join(directory, 'files')];

  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, environment.DATABASE_URL]);
  await cp(environment.FILES_DIR, filesPath, { recursive: true });
  await runCommand('pg_restore', ['--no-owner', `--dbname=${database.url}`, dumpPath]);
  return startServerProcess({ ...environment, DATABASE_URL: database.url, FILES_DIR: filesPath });
}

test('a restored backup serves the same answers and photos', async ({ server, shop, ana }) => {
  const template = await shop.createTemplate([{ id: 'shelf', label: 'Shelf', type: 'photo' }]);
  const { id } = await shop.createTask(ana, { templateId: template.id });
  const { path } = await requireSuccess(uploadPhoto(ana));
  const task = await requireSuccess(ana.post(`/tasks/${id}/submit`, { values: { shelf: [path] } }));

  const restoredApi = createHttpClient((await restoreBackup(server)).url, ana.token);
  expect((await restoredApi.get(`/orgs/${shop.id}/tasks/${id}`)).body).toEqual(task);
  expect((await restoredApi.get(path)).body).toEqual((await ana.root.get(path)).body);
});

test('a client that was ahead of the backup adopts the restored data and sends its queue', async ({
  server,
  shop,
  ana,
}) => {
  const savedTask = await shop.createTask(ana, { title: 'Before the backup' });
  const restoredServer = await restoreBackup(server);
  await shop.createTask(ana, { title: 'After the backup' });
  const device = createDevice(server, ana);
  const client = await device.openOfflineClient();
  submitAnswers(client, savedTask, {});
  client.stop();

  // This write reuses the version that the client's cursor holds.
  const input = { title: 'After the restore', assigneeId: ana.id, dueAt: savedTask.dueAt };
  await requireSuccess(createHttpClient(restoredServer.url, shop.manager.token).post(`/orgs/${shop.id}/tasks`, input));
  const restartedClient = createDevice(restoredServer, ana, device.openStore).openClient();
  await restartedClient.syncNow();

  const tasks = [...restartedClient.getState().cachedTables.task.values()];
  expect(tasks.map(({ title, status }) => `${title}: ${status}`).sort()).toEqual([
    'After the restore: open',
    'Before the backup: submitted',
  ]);
});
