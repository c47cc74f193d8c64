import type { Reply } from '@tidebell/shared';
import type { z } from 'zod';
import type { Context } from '../context';
import { ApiError, validate } from '../lib/errors';
import type { SocketServer } from './socket-server';

/** One feature's part of the socket. It hears the bus and emits through `io.local`, as every server does the same. */
export type Gateway = (context: Context, io: SocketServer) => void;

/** A listener for a client's event: it validates the payload, and acknowledges in the API's envelope if asked to. */
export function answering<Schema extends z.ZodType>(
  { log }: Context,
  schema: Schema,
  handle: (payload: z.output<Schema>) => unknown,
) {
  return async (...args: unknown[]): Promise<void> => {
    let reply: Reply<unknown>;
    try {
      reply = { ok: true, data: await handle(validate(schema, args[0])) };
    } catch (error) {
      if (!(error instanceof ApiError)) log.error('A socket event failed', { error });
      reply = (error instanceof ApiError ? error : new ApiError('INTERNAL_ERROR', 'Please try again')).toFailure();
    }
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(reply);
  };
}
