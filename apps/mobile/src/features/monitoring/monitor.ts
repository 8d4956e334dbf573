import { noop } from 'es-toolkit';

/** A closed union without free text, so that nothing a person typed can reach a report. */
export type Breadcrumb =
  { type: 'import-step'; step: 'file' | 'mapping' | 'preview' | 'generate' } | { type: 'queue-size'; size: number };

/** Crash reporting. An implementation reports unhandled errors by itself, and never throws. */
export interface Monitor {
  reportError: (error: unknown) => void;
  leaveBreadcrumb: (breadcrumb: Breadcrumb) => void;
}

/** For a build without crash reporting. */
export const DISABLED_MONITOR: Monitor = { reportError: noop, leaveBreadcrumb: noop };
