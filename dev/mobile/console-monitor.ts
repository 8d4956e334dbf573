import type { Monitor } from '@trm/mobile/src/features/monitoring/monitor';

export const consoleMonitor: Monitor = {
  reportError: (error) => console.error('[monitor]', error),
  leaveBreadcrumb: (breadcrumb) => console.debug('[monitor]', breadcrumb),
};
