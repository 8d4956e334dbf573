import type { Demo } from './demo';

export const seedChain: (demo: Demo) => Promise<void> = () => Promise.resolve();
