import type { RunExclusive } from '@trm/sync/client-types';
import type { KeyValueStore } from '@trm/sync/storage';
import { useAtomValue } from 'jotai';
import { atomWithDefault } from 'jotai/utils';
import type { Monitor } from './features/monitoring/monitor';
import type { Notifier } from './features/notifications/notifier';
import type { PhotoStore } from './features/photos/photo-store';

/** What an entry point hands in. */
export interface AppServices {
  serverUrl: string;
  openStore: (storeId: string) => KeyValueStore;
  runExclusive: RunExclusive;
  photoStore: PhotoStore;
  notifier: Notifier;
  monitor: Monitor;
}

export const servicesAtom = atomWithDefault<AppServices>(() => {
  throw new Error('servicesAtom was read outside AppProviders');
});

export function useServices(): AppServices {
  return useAtomValue(servicesAtom);
}
