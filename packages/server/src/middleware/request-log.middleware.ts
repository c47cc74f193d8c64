import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Context } from '../context';

export const REQUEST_ID_HEADER = 'X-Request-Id';

export function logRequests({ log }: Context): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    response.set(REQUEST_ID_HEADER, requestId);
    if (log.isLevelEnabled('http')) {
      const { method, path } = request;
      const started = performance.now();
      response.on('finish', () => {
        const ms = Math.round(performance.now() - started);
        log.http('Request', { requestId, method, path, status: response.statusCode, ms });
      });
    }
    next();
  };
}
