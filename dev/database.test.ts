import { createTestDatabase } from '@trm/server/test/database';
import { test } from '@trm/server/test/fixtures';
import pg from 'pg';
import { expect } from 'vitest';
import { prepareDevDatabase } from './database';

test('a missing database is created, and accepted again once it has tables', async ({ onTestFinished }) => {
  const database = await createTestDatabase();
  await database.drop();
  onTestFinished(database.drop);
  await prepareDevDatabase(database.url);

  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('create table tasks ()');
  await client.end();
  await expect(prepareDevDatabase(database.url)).resolves.toBeUndefined();
});

test('a database that was set up elsewhere is refused', async ({ server }) => {
  await expect(prepareDevDatabase(server.environment.DATABASE_URL)).rejects.toThrow('did not set up');
});
