import type { Job } from '../jobs/job';

export const SCHEDULE_JOBS: Job[] = [];
