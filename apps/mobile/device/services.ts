import type { AppServices } from '../src/services';
import { runExclusive } from './locks';
import { photoStore } from './photo-store';
import { getServerUrl } from './server-url';
import { createStoreOpener } from './storage';

export async function createDeviceServices(serverUrl = getServerUrl()): Promise<AppServices> {
  return { serverUrl, openStore: await createStoreOpener(), runExclusive, photoStore };
}
