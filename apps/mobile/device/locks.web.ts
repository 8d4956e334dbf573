import type { RunExclusive } from '@trm/sync/client-types';

export const runExclusive: RunExclusive = async (name, operation) => {
  await navigator.locks.request(name, operation);
};
