import type { z } from 'zod';

/** The part of MMKV that the sync core uses: synchronous, and without transactions. `set` throws when full. */
export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  getAllKeys: () => string[];
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  clearAll: () => void;
  /** Calls `listener` after another browser tab writes to the store. Returns the function that unsubscribes. */
  subscribeToExternalWrites?: (listener: () => void) => () => void;
}

export function formatCacheStoreId(memberId: string, orgId: string): string {
  return `cache.${memberId}.${orgId}`;
}

/** The store of the queue and the drafts, which outlives sign-out. */
export function formatWorkStoreId(memberId: string, orgId: string): string {
  return `work.${memberId}.${orgId}`;
}

export function listKeys(store: KeyValueStore, prefix: string): string[] {
  return store.getAllKeys().filter((key) => key.startsWith(prefix));
}

/** Returns undefined if the value of `key` is absent or is not JSON. */
export function readJson(store: KeyValueStore, key: string): unknown {
  const json = store.getString(key);
  try {
    return json === undefined ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

/** Returns undefined if the value of `key` is absent or does not match `schema`. */
export function readValue<Value>(store: KeyValueStore, key: string, schema: z.ZodType<Value>): Value | undefined {
  return schema.safeParse(readJson(store, key)).data;
}

export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('This device’s storage is full, so this could not be saved. Free some space and try again.', options);
  }
}

/** Wraps `store` so that a failed write is tried again for as long as `evictCache` frees something. */
export function createEvictingStore(store: KeyValueStore, evictCache: () => boolean): KeyValueStore {
  return {
    getString: (key) => store.getString(key),
    getAllKeys: () => store.getAllKeys(),
    remove: (key) => store.remove(key),
    clearAll: () => store.clearAll(),
    subscribeToExternalWrites: store.subscribeToExternalWrites,
    set: (key, value) => {
      for (;;) {
        try {
          store.set(key, value);
          return;
        } catch (cause) {
          if (!evictCache()) throw new StorageFullError({ cause });
        }
      }
    },
  };
}
