import type { Write } from '../db/write';

export const reroutePendingRequests: (write: Write) => Promise<void> = () => Promise.resolve();
