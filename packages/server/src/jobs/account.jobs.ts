import { appleTokenService, revocationQueue } from '../services/account/apple-token.service';
import { identityService } from '../services/account/identity.service';
import { idempotencyService } from '../services/idempotency.service';
import { sessionService } from '../services/session.service';
import { defineJob } from './job';

export const accountJobs = [
  defineJob({
    queue: revocationQueue,
    run: (context, { refreshToken }) => appleTokenService(context).revoke(refreshToken),
  }),
  defineJob({
    queue: { name: 'prune-sessions' },
    schedule: '17 * * * *',
    run: (context) =>
      Promise.all([
        sessionService(context).prune(),
        idempotencyService(context).prune(),
        identityService(context).prune(),
        appleTokenService(context).prune(),
      ]),
  }),
];
