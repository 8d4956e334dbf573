import type { RunExclusive } from '@trm/sync/client-types';

/** A device runs one instance of the app, so there is nobody to exclude. */
export const runExclusive: RunExclusive = (_name, operation) => operation();
