import type { Endpoint } from '@tidebell/shared';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Config } from '../config';
import { ApiError } from '../lib/errors';
import { MINUTE } from '../lib/time';
import { viewerOf } from './access.middleware';

/** Counts per user, or per address for guests. A limit of 0 is no limit. */
function perMinute(limit: number): RequestHandler[] {
  if (limit === 0) return [];
  return [
    rateLimit({
      limit,
      windowMs: MINUTE,
      standardHeaders: true,
      legacyHeaders: false,
      keyGenerator: (request, response) => viewerOf(response).user?.id ?? ipKeyGenerator(request.ip ?? ''),
      handler: (_request, _response, next) =>
        next(new ApiError('RATE_LIMITED', `More than ${limit} requests in a minute. Try again shortly.`)),
    }),
  ];
}

export function createRateLimits(config: Config): (route: Pick<Endpoint, 'access' | 'rate'>) => RequestHandler[] {
  const general = perMinute(config.RATE_LIMIT_GENERAL);
  const classes = {
    credentials: perMinute(config.RATE_LIMIT_CREDENTIALS),
    compute: perMinute(config.RATE_LIMIT_COMPUTE),
  };
  return ({ access, rate }) => (access === 'feed' ? [] : [...general, ...(rate ? classes[rate] : [])]);
}
