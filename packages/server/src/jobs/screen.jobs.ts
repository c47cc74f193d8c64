import type { Job } from './job';

export const screenJobs: Job[] = [];
