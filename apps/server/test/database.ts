import { randomUUID } from 'node:crypto';
import pg from 'pg';

const serverUrl = process.env.DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres';

function getDatabaseUrl(name: string) {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `trm_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${name} encoding 'UTF8' template template0`);
  return { url: getDatabaseUrl(name), drop: () => runAdminStatement(`drop database ${name} with (force)`) };
}
