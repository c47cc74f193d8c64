import type { Response } from 'express';
import type { Context } from '../context';
import { idempotencyService } from '../services/idempotency.service';
import { viewerOf } from './access.middleware';

/** A user's write that carries an `Idempotency-Key` is done once, however often the same request arrives. */
export function oncePerKey(
  context: Context,
  response: Response,
  validBody: unknown,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { method, originalUrl } = response.req;
  const key = response.req.get('Idempotency-Key');
  const { user } = viewerOf(response);
  if (!key || !user || method === 'GET') return write();
  return idempotencyService(context).once(user.id, JSON.stringify([key, method, originalUrl, validBody]), write);
}
