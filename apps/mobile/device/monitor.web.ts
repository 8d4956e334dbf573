import { DISABLED_MONITOR, type Monitor } from '../src/features/monitoring/monitor';

/** Bugsnag's Expo client does not run in a browser. */
export function createMonitor(): Monitor {
  return DISABLED_MONITOR;
}
