import type { Database } from './database';

interface Batch<Key, Value> {
  keys: Key[];
  values: Promise<Value[]>;
}

/**
 * Joins the look-ups that are waiting for a connection into one call of `loadValues`, which returns a value for each key
 * in order. A batch closes before its query starts, so no caller gets a value that was read before it asked.
 */
export function createBatchLoader<Key, Value>(
  db: Database,
  loadValues: (connection: Database, keys: readonly Key[]) => Promise<Value[]>,
): (key: Key) => Promise<Value | undefined> {
  let openBatch: Batch<Key, Value> | undefined;

  function startBatch(): Batch<Key, Value> {
    const keys: Key[] = [];
    const closeBatch = (): void => {
      if (openBatch?.keys === keys) openBatch = undefined;
    };
    const values = db.connection().execute((connection) => {
      closeBatch();
      return loadValues(connection, keys);
    });
    // The batch also closes if it gets no connection.
    return { keys, values: values.finally(closeBatch) };
  }

  return async (key) => {
    openBatch ??= startBatch();
    const index = openBatch.keys.push(key) - 1;
    return (await openBatch.values)[index];
  };
}
