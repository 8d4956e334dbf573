import { expect } from 'vitest';
import { test } from '../../test/fixtures';
import { createBatchLoader } from './batch-loader';
import { createDatabase } from './database';

/** Gives each key the keys of its whole batch. */
const loadBatchKeys = async (_, keys) => keys.map(() => keys.join());

test('concurrent look-ups share one batch', async ({ server }) => {
  const loadValue = createBatchLoader(server.services.db, loadBatchKeys);
  expect(await Promise.all([loadValue('a'), loadValue('b')])).toEqual(['a,b', 'a,b']);
});

test('a look-up does not join a batch whose query has started', async ({ server }) => {
  let laterValue;
  const loadValue = createBatchLoader(server.services.db, (connection, keys) => {
    laterValue ??= loadValue('b');
    return loadBatchKeys(connection, keys);
  });
  expect([await loadValue('a'), await laterValue]).toEqual(['a', 'b']);
});

test('a batch that gets no connection does not fail later look-ups', async ({ server }) => {
  let connectCount = 0;
  const connect = () => (connectCount++ === 0 ? Promise.reject(new Error('Refused')) : server.services.pool.connect());
  const loadValue = createBatchLoader(createDatabase({ connect }), loadBatchKeys);
  await expect(loadValue('a')).rejects.toThrow('Refused');
  expect(await loadValue('b')).toBe('b');
});
