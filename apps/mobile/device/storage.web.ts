import type { KeyValueStore } from '@trm/sync/storage';
import { createMMKV } from 'react-native-mmkv';
import type { AppServices } from '../src/services';

function subscribeToOtherTabs(storeId: string, listener: () => void): () => void {
  // MMKV prefixes each key with the id of its store. A null key means that localStorage was cleared.
  const handleStorageEvent = ({ key }: StorageEvent): void => {
    if (key === null || key.startsWith(storeId)) listener();
  };
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

function openStore(id: string): KeyValueStore {
  return Object.assign(createMMKV({ id }), {
    subscribeToExternalWrites: (listener: () => void) => subscribeToOtherTabs(id, listener),
  });
}

/** In a browser MMKV is localStorage, which cannot be encrypted. */
export function createStoreOpener(): Promise<AppServices['openStore']> {
  return Promise.resolve(openStore);
}
