import type { KeyValueStore } from '../src/storage';

/** Returns an `openStore` whose stores live in memory. `beforeWrite` may throw, as a full or failing device would. */
export function createMemoryStorage(beforeWrite: (storeId: string, key?: string, value?: string) => void = () => {}) {
  const entriesByStoreId = new Map<string, Map<string, string>>();
  return (storeId: string): KeyValueStore => {
    const entries = entriesByStoreId.get(storeId) ?? new Map();
    entriesByStoreId.set(storeId, entries);
    return {
      getString: (key) => entries.get(key),
      getAllKeys: () => [...entries.keys()],
      set: (key, value) => {
        beforeWrite(storeId, key, value);
        entries.set(key, value);
      },
      remove: (key) => {
        beforeWrite(storeId, key);
        entries.delete(key);
      },
      clearAll: () => {
        beforeWrite(storeId);
        entries.clear();
      },
    };
  };
}
