import type { Job } from './job';

export const diagnosisJobs: Job[] = [];
