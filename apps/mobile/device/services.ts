import type { AppServices } from '../src/services';
import { runExclusive } from './locks';
import { createMonitor } from './monitor';
import { createNotifier } from './notifier';
import { photoStore } from './photo-store';
import { getServerUrl } from './server-url';
import { createStoreOpener } from './storage';

export async function createDeviceServices({
  serverUrl = getServerUrl(),
  monitor = createMonitor(),
}: Partial<Pick<AppServices, 'serverUrl' | 'monitor'>> = {}): Promise<AppServices> {
  try {
    const openStore = await createStoreOpener();
    return { serverUrl, openStore, runExclusive, photoStore, notifier: createNotifier(), monitor };
  } catch (error) {
    monitor.reportError(error);
    throw error;
  }
}
