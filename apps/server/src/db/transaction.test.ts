import { randomUUID } from 'node:crypto';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { fixedSql, withCustomPlan } from './expressions';
import { runTransaction } from './transaction';

const buildAccount = () => ({ id: randomUUID(), email: randomUUID(), createdAt: '2027-01-01T00:00:00.000Z' });
const findAccount = (db, { id }) => db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();

test('a statement sees the rows buffered before it', async ({ server }) => {
  const account = buildAccount();
  const storedAccount = await runTransaction(server.services.pool, ({ db, buffer }) => {
    buffer.insertRows('accounts', [account]);
    return findAccount(db, account);
  });
  expect(storedAccount).toEqual(account);
});

test('many buffered rows keep both their shared and their own values', async ({ server }) => {
  const accounts = sortBy(range(20).map(buildAccount), ['id']);
  const ids = accounts.map(({ id }) => id);
  const storedAccounts = await runTransaction(server.services.pool, ({ db, buffer }) => {
    buffer.insertRows('accounts', accounts);
    return db.selectFrom('accounts').selectAll().where('id', 'in', ids).orderBy('id').execute();
  });
  expect(storedAccounts).toEqual(accounts);
});

test('buffered updates of one row apply in order', async ({ server, shop, ana }) => {
  await runTransaction(server.services.pool, (transaction) => {
    for (const name of ['First', 'Second']) transaction.buffer.updateRows('members', shop.id, [{ id: ana.id, name }]);
    return transaction.commitWith(fixedSql`select`);
  });
  expect((await ana.get(`/members/${ana.id}`)).body.name).toBe('Second');
});

test('a refused buffered row fails the commit with its own error and stores nothing', async ({ server }) => {
  const account = buildAccount();
  const commit = runTransaction(server.services.pool, (transaction) => {
    transaction.buffer.insertRows('accounts', [account]);
    transaction.buffer.insertRows('accounts', [account]);
    return transaction.commitWith(fixedSql`select`);
  });
  await expect(commit).rejects.toMatchObject({ code: '23505' });
  expect(await findAccount(server.services.db, account)).toBeUndefined();
});

test('a transaction that has ended refuses statements', async ({ server }) => {
  const { db } = await runTransaction(server.services.pool, async (transaction) => transaction);
  await expect(sql`select`.execute(db)).rejects.toThrow('after its transaction ended');
});

test('a commit returns only after its write-ahead log is flushed', async ({ server }) => {
  const { pool, db } = server.services;
  for (let commitCount = 0; commitCount < 20; commitCount++) {
    const [{ position }] = await runTransaction(pool, (transaction) => {
      transaction.buffer.insertRows('accounts', [buildAccount()]);
      return transaction.commitWith(fixedSql`select pg_current_wal_insert_lsn() as position`);
    });
    const { rows } = await sql`select pg_current_wal_flush_lsn() > ${position} as is_flushed`.execute(db);
    expect(rows).toEqual([{ isFlushed: true }]);
  }
});

test('only statements without a custom plan are prepared', async ({ server }) => {
  const { rows } = await runTransaction(server.services.pool, async ({ db }) => {
    await sql`select 'sample' where true`.execute(db);
    await sql`select 'sample' where ${withCustomPlan(sql`true`)}`.execute(db);
    return sql`select statement from pg_prepared_statements where statement like ${"%'sample'%"}`.execute(db);
  });
  expect(rows).toEqual([{ statement: "select 'sample' where true" }]);
});

test('an instant is read back as the ISO text that was written', async ({ server }) => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: new Date('2999-12-31'), noInvalidDate: true });
  await fc.assert(
    fc.asyncProperty(dates, fc.constantFrom(0, 1, 50, 500, 999), async (date, milliseconds) => {
      const instant = new Date(date.setUTCMilliseconds(milliseconds)).toISOString();
      const { rows } = await sql`select ${instant}::timestamptz as instant`.execute(server.services.db);
      expect(rows).toEqual([{ instant }]);
    }),
  );
});
