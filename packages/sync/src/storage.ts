/** The part of MMKV that the sync core uses: synchronous, and without transactions. `set` throws when full. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  getAllKeys: () => string[];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  clearAll: () => void;
}

export function formatCacheStoreId(memberId: string, orgId: string): string {
  return `cache.${memberId}.${orgId}`;
}

export function readJson(store: KeyValueStore, key: string): unknown {
  const json = store.getString(key);
  return json === undefined ? undefined : JSON.parse(json);
}

export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('This device’s storage is full, so this could not be saved. Free some space and try again.', options);
  }
}

/** Wraps `store` so that a write that fails calls `evictCache` and is tried once more. */
export function createEvictingStore(store: KeyValueStore, evictCache: () => void): KeyValueStore {
  return {
    getString: (key) => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    remove: (key) => store.remove(key),
    clearAll: () => store.clearAll(),
    set: (key, value) => {
      try {
        store.set(key, value);
        return;
      } catch {
        evictCache();
      }
      try {
        store.set(key, value);
      } catch (cause) {
        throw new StorageFullError({ cause });
      }
    },
  };
}
