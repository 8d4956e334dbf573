import { readJson } from '@trm/sync/storage';
import { atom, type WritableAtom } from 'jotai';
import type { z } from 'zod';
import { servicesAtom } from '../../services';
import { actorAtom } from '../sync/records';

const storeIdAtom = atom((get) => `notifications.${get(actorAtom).id}.${get(actorAtom).orgId}`);
const storeAtom = atom((get) => get(servicesAtom).openStore(get(storeIdAtom)));

/** An atom that is stored on the device under `key`, per member and organisation. `schema` supplies its default. */
export function createStoredAtom<Value>(
  key: string,
  schema: z.ZodType<Value>,
): WritableAtom<Value, [(value: Value) => Value], void> {
  const valueAtomAtom = atom((get) => atom(schema.parse(readJson(get(storeAtom), key))));
  return atom(
    (get) => get(get(valueAtomAtom)),
    (get, set, updateValue) => {
      const valueAtom = get(valueAtomAtom);
      set(valueAtom, updateValue);
      try {
        get(storeAtom).set(key, JSON.stringify(get(valueAtom)));
      } catch (error) {
        // Storage is full. The value in memory still applies, and still reaches the server.
        get(servicesAtom).monitor.reportError(error);
      }
    },
  );
}
