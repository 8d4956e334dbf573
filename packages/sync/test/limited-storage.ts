import { sumBy } from 'es-toolkit';
import { createMemoryStorage } from './memory-storage';

/** Memory storage whose stores share `capacity` characters, as in localStorage. It logs each key that is set. */
export function createLimitedStorage(capacity = Infinity) {
  const storeIds = new Set<string>();
  const getEntrySize = (storeId, key) => {
    const value = storage.openStore(storeId).getString(key);
    return value === undefined ? 0 : key.length + value.length;
  };
  const storage = {
    capacity,
    writtenKeys: [],
    getUsedSize: () =>
      sumBy([...storeIds], (storeId) =>
        sumBy(storage.openStore(storeId).getAllKeys(), (key) => getEntrySize(storeId, key)),
      ),
    openStore: createMemoryStorage((storeId, key, value) => {
      if (value === undefined) return;
      storeIds.add(storeId);
      storage.writtenKeys.push(key);
      const newSize = storage.getUsedSize() - getEntrySize(storeId, key) + key.length + value.length;
      if (newSize > storage.capacity) throw new Error('QuotaExceededError');
    }),
  };
  return storage;
}
