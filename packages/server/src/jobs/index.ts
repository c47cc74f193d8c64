import { alertJobs } from './alert.jobs';
import { diagnosisJobs } from './diagnosis.jobs';
import { marketJobs } from './market.jobs';
import { sessionJobs } from './session.jobs';

export const jobs = [...sessionJobs, ...marketJobs, ...alertJobs, ...diagnosisJobs];
