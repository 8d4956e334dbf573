import NetInfo from '@react-native-community/netinfo';
import type { AppServices } from '../src/services';
import { runExclusive } from './locks';
import { createMonitor } from './monitor';
import { createNotifier } from './notifier';
import { photoStore } from './photo-store';
import { getServerUrl } from './server-url';
import { createStoreOpener } from './storage';

// NetInfo would otherwise poll a third-party host. Our own requests show whether the server is reachable.
// This drops existing listeners, so it must precede Bugsnag's start.
NetInfo.configure({ reachabilityShouldRun: () => false });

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
