import type { Demo } from './demo';

export const seedSchedules: (demo: Demo) => Promise<void> = () => Promise.resolve();
