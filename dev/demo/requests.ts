import type { Demo } from './demo';

export const seedRequests: (demo: Demo) => Promise<void> = () => Promise.resolve();
