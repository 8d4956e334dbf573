import type { KeyValueStore } from '@trm/sync/storage';
import { sumBy } from 'es-toolkit';

/** A device's storage, which can fill up, and whose app can be killed between any two writes. */
export class DeviceStorage {
  /** The number of characters that fit. */
  capacity = Infinity;
  /** The number of further writes that the running app completes. */
  writesUntilCrash = Infinity;

  private readonly valuesByStoreId = new Map<string, Map<string, string>>();

  get hasCrashed(): boolean {
    return this.writesUntilCrash < 0;
  }

  /** Writes are ignored once `isAppRunning` returns false: a killed app cannot handle an error either. */
  openStore(storeId: string, isAppRunning: () => boolean): KeyValueStore {
    const values = this.valuesByStoreId.get(storeId) ?? new Map<string, string>();
    this.valuesByStoreId.set(storeId, values);
    const runWrite = (write: () => void): void => {
      if (!isAppRunning()) return;
      this.writesUntilCrash--;
      if (!this.hasCrashed) write();
    };
    const removeKey = (key: string): void => runWrite(() => values.delete(key));

    return {
      getString: (key) => values.get(key),
      getAllKeys: () => [...values.keys()],
      set: (key, value) =>
        runWrite(() => {
          this.assertFreeSpace(value.length - (values.get(key)?.length ?? 0));
          values.set(key, value);
        }),
      remove: removeKey,
      // Key by key, as in a browser.
      clearAll: () => [...values.keys()].forEach(removeKey),
    };
  }

  private assertFreeSpace(addedLength: number): void {
    if (addedLength <= 0 || this.capacity === Infinity) return;
    const storedValues = [...this.valuesByStoreId.values()].flatMap((values) => [...values.values()]);
    if (sumBy(storedValues, ({ length }) => length) + addedLength > this.capacity) {
      throw new Error(`The write exceeds the capacity of ${this.capacity} characters`);
    }
  }
}
