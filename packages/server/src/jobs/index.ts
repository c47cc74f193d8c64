import { accountJobs } from './account.jobs';
import { alertJobs } from './alert.jobs';
import { diagnosisJobs } from './diagnosis.jobs';
import { marketJobs } from './market.jobs';

export const jobs = [...accountJobs, ...marketJobs, ...alertJobs, ...diagnosisJobs];
