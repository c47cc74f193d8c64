import { alertPlanService } from '../services/alerts/plan.service';
import { pushQueue, pushService } from '../services/alerts/push.service';
import { defineJob } from './job';

export const alertJobs = [
  defineJob({
    queue: pushQueue,
    concurrency: 100,
    run: (context, { eventId }) => pushService(context).deliver(eventId),
  }),
  defineJob({
    queue: { name: 'tend-alerts' },
    schedule: '* * * * *',
    run: (context) => Promise.all([alertPlanService(context).enforceLapses(), pushService(context).giveUpOverdue()]),
  }),
];
