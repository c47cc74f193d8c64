import { identityService } from '../services/account/identity.service';
import { idempotencyService } from '../services/idempotency.service';
import { sessionService } from '../services/session.service';
import { defineJob } from './job';

export const sessionJobs = [
  defineJob({
    queue: { name: 'prune-sessions' },
    schedule: '17 * * * *',
    run: (context) =>
      Promise.all([
        sessionService(context).prune(),
        idempotencyService(context).prune(),
        identityService(context).prune(),
      ]),
  }),
];
