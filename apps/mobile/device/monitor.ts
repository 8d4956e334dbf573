import { z } from 'zod';
import { DISABLED_MONITOR, type Monitor } from '../src/features/monitoring/monitor';
import { createBugsnagMonitor } from './monitor-bugsnag';

export function createMonitor(): Monitor {
  const apiKey = z.string().optional().parse(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY);
  return apiKey ? createBugsnagMonitor({ apiKey }) : DISABLED_MONITOR;
}
