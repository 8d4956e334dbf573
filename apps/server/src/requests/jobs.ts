import type { Job } from '../jobs/job';

export const REQUEST_JOBS: Job[] = [];
